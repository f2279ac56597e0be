import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Linking } from 'react-native';
import { setConnected } from '@test/device/network';
import { createFakeCatalogue } from '@test/fakeCatalogue';
import { renderApp } from '@test/renderApp';
import {
  vimeoTrailer,
  youTubeTrailer,
} from '@/services/catalogue/trailerLinks';

jest.mock('expo-keep-awake');
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'app.example' } },
}));

beforeEach(() => jest.clearAllMocks());

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const webView = () => screen.getByLabelText('Trailer player');
const tell = (data: string) =>
  fireEvent(webView(), 'message', { nativeEvent: { data } });

async function watch(links = youTubeTrailer('best', ['spare'])) {
  await renderApp(createFakeCatalogue(undefined, links));
  await press(/^Film 2,/);
  await screen.findByText('First Actor');
  await press('Watch trailer');
}

it("plays in a page of its own, under the app's name, with the screen awake", async () => {
  await watch();
  const { baseUrl, html } = webView().props.source;
  expect(baseUrl).toBe('https://app.example');
  expect(html).toContain('youtube-nocookie.com/embed/best?autoplay=1');
  expect(html).toContain('origin=https%3A%2F%2Fapp.example');
  expect(useKeepAwake).toHaveBeenCalled();
});

it('turns to landscape once it has arrived, and back on leaving', async () => {
  await watch();
  expect(lockAsync).not.toHaveBeenCalled();
  fireEvent(webView(), 'appear');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.LANDSCAPE);

  await press('Back');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
  expect(screen.queryByLabelText('Trailer player')).toBeNull();
});

it("sends the player's links to the browser, and no other kind of address", async () => {
  await watch();
  const loads = (url: string) =>
    webView().props.onShouldStartLoadWithRequest({ url, isTopFrame: true });

  expect(loads('https://app.example/')).toBe(true);
  expect(loads('https://www.youtube.com/watch?v=best')).toBe(false);
  expect(loads('intent://watch')).toBe(false);
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
    ['https://www.youtube.com/watch?v=best'],
  ]);
});

it('tries the next trailer on an error, then offers the video site', async () => {
  await watch();
  tell('failed');
  expect(webView().props.source.html).toContain('/embed/spare?');
  tell('failed');
  await press('Open YouTube');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://www.youtube.com/watch?v=best',
  );
});

it('offers Vimeo without turning the screen', async () => {
  await watch(vimeoTrailer('123'));
  fireEvent(screen.getByText('Trailer'), 'appear');
  await press('Open Vimeo');
  expect(Linking.openURL).toHaveBeenCalledWith('https://vimeo.com/123');
  expect(lockAsync).not.toHaveBeenCalled();
});

it('waits for the network before it starts, but not after', async () => {
  await watch();
  act(() => setConnected(false));
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  act(() => setConnected(true));
  tell('ready');
  act(() => setConnected(false));
  expect(webView()).toBeOnTheScreen();
});
