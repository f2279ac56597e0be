import { truncateSync } from 'node:fs';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { capPictureCache } from './capPictureCache';

jest.mock('expo-image', () => ({
  Image: { configureCache: jest.fn(), clearDiskCache: jest.fn() },
}));

function fillCache(megabytes: number) {
  const folder = new Directory(Paths.cache, 'image_manager_disk_cache');
  folder.create({ idempotent: true });
  const file = new File(folder, 'picture');
  file.write('');
  truncateSync(decodeURI(file.uri.replace('file://', '')), megabytes * 1e6);
}

if (Platform.OS === 'ios') {
  it('gives iOS a limit of 200 MB', async () => {
    await capPictureCache();
    expect(Image.configureCache).toHaveBeenCalledWith({ maxDiskSize: 200e6 });
  });
} else {
  it("empties Android's cache only once it is past 200 MB", async () => {
    await capPictureCache();
    fillCache(200);
    await capPictureCache();
    expect(Image.clearDiskCache).not.toHaveBeenCalled();

    fillCache(201);
    await capPictureCache();
    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
    expect(Image.configureCache).not.toHaveBeenCalled();
  });
}
