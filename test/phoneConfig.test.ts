import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../package.json';
import { MOODS } from '@/mood/moods';

type Attributes = Record<string, string>;

/** The Info.plist and manifest that a native build would get, after every plugin. */
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
  ),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

/** Gradle adds each library's own permissions to the app's. */
const permissionsOfLibraries = Object.keys(dependencies)
  .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter(existsSync)
  .flatMap(
    path => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? [],
  );

it('asks Android only to use the network, vibrate, and add a photo', () => {
  const granted = new Set(permissionsOfLibraries);
  for (const { $ } of manifest['uses-permission'] as { $: Attributes }[]) {
    if ($['tools:node'] === 'remove') granted.delete($['android:name']!);
    else granted.add($['android:name']!);
  }
  expect([...granted].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

it('asks iOS only for the photo library, and says why', () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(reasons)).toEqual({
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('posters'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('posters'),
  });
  expect(ios.entitlements).toEqual({});
});

it('launches through a scene on iOS, and lets each screen set the status bar', () => {
  expect(ios.infoPlist).toMatchObject({
    UIApplicationSceneManifest: expect.any(Object),
    UIViewControllerBasedStatusBarAppearance: true,
  });
});

it("has a splash in no mood's paper, so that the wrong mood never flashes first", () => {
  const [, splash] = config.plugins.find(
    ([name]) => name === 'expo-splash-screen',
  );
  expect(splash.backgroundColor).toMatch(/^#/);
  expect(MOODS.map(mood => mood.background)).not.toContain(
    splash.backgroundColor,
  );
});

it("starts upright, whatever the phone's dark mode", () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
  expect(ios.infoPlist.UISupportedInterfaceOrientations.join()).not.toMatch(
    'Landscape',
  );
  expect(
    manifest.application[0].activity[0].$['android:screenOrientation'],
  ).toBe('portrait');
});

it('keeps Android 15 from dropping the last word of handwriting', () => {
  expect(android.styles.resources.style[0].item).toContainEqual({
    $: expect.objectContaining({ name: 'android:useBoundsForWidth' }),
    _: 'false',
  });
});
