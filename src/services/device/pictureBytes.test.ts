import axios from 'axios';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { bytesOf } from '@test/notebook';
import { pictureBytes } from './pictureBytes';

const ADDRESS = 'https://image.tmdb.org/t/p/w500/alien.jpg';

const answerWith = (type: string, body: string) =>
  jest.spyOn(axios, 'get').mockResolvedValue({
    data: bytesOf(body).buffer,
    headers: { 'content-type': type },
  });

it('downloads a picture as it is, within a time limit', async () => {
  const get = answerWith('image/jpeg', 'pixels');
  expect(await pictureBytes(ADDRESS)).toEqual(bytesOf('pixels'));
  expect(get.mock.calls[0]![1]!.timeout).toBeGreaterThan(0);
});

it.each([
  ['text/html', '<h1>Sign in to the Wi-Fi</h1>'],
  ['image/jpeg', ''],
])('refuses %s %j', async (type, body) => {
  answerWith(type, body);
  await expect(pictureBytes(ADDRESS)).rejects.toThrow('not a picture');
});

it('copies a bundled picture out to a file, and reads that', async () => {
  const copy = new File(Paths.cache, 'copy');
  copy.write(bytesOf('pixels'));
  jest
    .spyOn(Asset.prototype, 'downloadAsync')
    .mockResolvedValue({ localUri: copy.uri } as Asset);
  expect(await pictureBytes('src_assets_sample_alien')).toEqual(
    bytesOf('pixels'),
  );
});
