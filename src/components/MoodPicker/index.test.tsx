import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { NavigationBar } from 'expo-navigation-bar';
import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { BackHandler, Platform } from 'react-native';
import { spooky } from '@/mood/records/spooky';
import { renderApp } from '@test/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-navigation-bar', () => ({
  NavigationBar: { setStyle: jest.fn() },
}));
jest.mock('expo-status-bar', () => ({ setStatusBarStyle: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

async function pick(name: string) {
  await renderApp();
  await userEvent.press(screen.getByRole('button', { name: /^Change mood/ }));
  jest.clearAllMocks();
  await userEvent.press(await screen.findByRole('radio', { name }));
  await screen.findByRole('button', { name: `Show ${name} films` });
}

it("gives the mood's haptic, and leaves the sheet open", async () => {
  await pick('Spooky');
  await waitFor(() =>
    expect(jest.mocked(impactAsync).mock.calls).toEqual([
      ['rigid'],
      ['rigid'],
      ['rigid'],
    ]),
  );
  expect(screen.getByRole('radio', { name: 'Spooky' })).toBeChecked();
});

it("carries the mood to the root view and the system's bars, by one mechanism on each phone", async () => {
  await pick('Spooky');
  const isAndroid = Platform.OS === 'android';
  const navigatorStyles = screen.UNSAFE_root.findAll(
    node => node.type === 'RNSScreen',
  ).flatMap(node => node.props.statusBarStyle ?? []);

  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(spooky.background);
  expect(navigatorStyles).toEqual(isAndroid ? [] : ['light']);
  expect(jest.mocked(setStatusBarStyle).mock.calls).toEqual(
    isAndroid ? [['light']] : [],
  );
  expect(jest.mocked(NavigationBar.setStyle).mock.calls).toEqual(
    isAndroid ? [['light']] : [],
  );
});

it("closes on Android's Back", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  await userEvent.press(screen.getByRole('button', { name: /^Change mood/ }));
  await screen.findByRole('radio', { name: 'Cosy' });

  await act(async () => listen.mock.lastCall?.[1]());
  expect(screen.queryByRole('radio')).toBeNull();
});
