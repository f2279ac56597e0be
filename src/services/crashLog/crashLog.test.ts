import AsyncStorage from '@react-native-async-storage/async-storage';
import { crashReport, eraseCrashLog, logCrash } from './crashLog';
import { describeCrash } from './describeCrash';

beforeEach(eraseCrashLog);

const installId = async () => /^Install (\S+)/.exec((await crashReport())!)![1];

it('keeps the last ten crashes, newest first, under one install id', async () => {
  expect(await crashReport()).toBeNull();
  await logCrash('Home', new Error());
  const id = await installId();
  await Promise.all(
    Array.from({ length: 10 }, (_, n) => logCrash(`Page${n}`, new TypeError())),
  );
  const screens = (await crashReport())!.match(/(?<=Error on )\w+/g)!;
  expect([screens.length, screens[0], screens[9]]).toEqual([
    10,
    'Page9',
    'Page0',
  ]);
  expect(await installId()).toBe(id);
});

it('starts a new install id after it is erased', async () => {
  await logCrash('Home', new Error());
  const id = await installId();
  await eraseCrashLog();
  await logCrash('Home', new Error());
  expect(await installId()).not.toBe(id);
});

it.each([
  new Error('Bearer SECRET'),
  new Error('A note\n    at SECRET (SECRET.js:1:2)'),
  Object.assign(new Error(), { name: 'SECRET note' }),
  { headers: 'SECRET' },
  'SECRET',
])('stores no token or text of the user from %p', async error => {
  await logCrash('Detail', error);
  const stored = await AsyncStorage.getItem('crashLog');
  expect(stored).toMatch('on Detail');
  expect(stored).not.toMatch('SECRET');
});

it.each([
  [
    '    at Card (address at index.android.bundle:1:5012)',
    'Card (index.android.bundle:1:5012)',
  ],
  [
    '    at Card (http://localhost:8081/index.bundle?q=SECRET:80:9)',
    'Card (index.bundle:80:9)',
  ],
  ['    at /Users/SECRET/main.jsbundle:3:4', 'anonymous (main.jsbundle:3:4)'],
  ['Card@https://example.org/js/index-4f.js:7:31', 'Card (index-4f.js:7:31)'],
])('keeps only the place in the code from %j', (stack, frame) => {
  const error = Object.assign(new RangeError('Too far'), { stack });
  expect(describeCrash(error)).toEqual({ kind: 'RangeError', frames: [frame] });
});
