import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { failAfter, mendDisk } from '@test/device/disk';
import { fullDesign } from '@test/poster/designs';
import { readPng } from '@test/poster/drawing';
import { openEditor, press, touchCanvas } from '@test/poster/editor';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { listPosters, loadPoster } from '@/services/notebook/posters';
import { editPoster, presentDesign, useOpenPoster } from '@/store/openPoster';

jest.mock('@/services/device/pictureBytes');
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.setTimeout(60_000);

const PATIENT = { timeout: 30_000 };

const layers = () => presentDesign(useOpenPoster.getState()).layers;
const sizeOfPng = (uri: string) => {
  const { width, height } = readPng(readFileSync(fileURLToPath(uri)));
  return [width, height];
};

function answerForPhotos(granted: boolean) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await openEditor();
});

describe('export', () => {
  test('acceptance check 11: Export refused', async () => {
    answerForPhotos(false);
    await press('Export');
    await press('Save to photo library');
    expect(await screen.findByText(/without your permission/)).toBeVisible();
    await press('Share');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1), PATIENT);

    const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
    expect(sizeOfPng(uri)).toEqual([1080, 1620]);
    expect(options).toEqual({ mimeType: 'image/png', UTI: 'public.png' });
    expect(Asset.create).not.toHaveBeenCalled();
  });

  test('asks only to write to the photo library, and only once that is chosen', async () => {
    answerForPhotos(true);
    await press('Export');
    expect(screen.getByLabelText('Share')).toBeVisible();
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
    await press('Save to photo library');
    await screen.findByText('Saved to your photo library.', {}, PATIENT);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
    expect(sizeOfPng(jest.mocked(Asset.create).mock.lastCall![0])).toEqual([
      1080, 1620,
    ]);
  });

  test('says so when the file cannot be written, having asked for no permission to share', async () => {
    await press('Export');
    failAfter(0, 'full disk');
    await press('Share');
    await screen.findByText(/was not exported/, {}, PATIENT);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
    expect(screen.getByLabelText('Export')).toBeEnabled();
  });
});

test('a sticker is placed with a haptic, dragged, pinched as a finger comes and goes, and saved', async () => {
  await press('Stickers');
  await press('Popcorn sticker');
  await waitFor(() => expect(impactAsync).toHaveBeenCalledTimes(1));
  touchCanvas(
    ['down', 0, 180, 270],
    ['move', 0, 100, 270],
    ['down', 1, 140, 270],
    ['move', 1, 180, 270],
    ['up', 0, 100, 270],
    ['move', 1, 180, 300],
    ['up', 1, 180, 300],
  );
  expect(useOpenPoster.getState().history.past).toHaveLength(2);
  await press('Save');
  await screen.findByText(/Saved to My posters/, {}, PATIENT);
  const [{ id }] = (await listPosters(0, 9)) as [{ id: string }];
  expect((await loadPoster(id)).layers).toMatchObject([
    { stickerId: 'popcorn', x: 120, y: 300, scale: 2, rotation: 0 },
  ]);
});

test('a second finger leaves no mark while drawing', async () => {
  await press('Draw');
  touchCanvas(
    ['down', 0, 10, 10],
    ['down', 1, 300, 300],
    ['move', 1, 310, 310],
    ['move', 0, 50, 10],
    ['up', 0, 50, 10],
    ['move', 1, 320, 320],
    ['up', 1, 320, 320],
  );
  expect(layers()).toMatchObject([{ points: [10, 10, 50, 10] }]);
});

test('at a limit it says so and keeps the work, and the eraser still works', async () => {
  const full = fullDesign();
  act(() => editPoster(() => full));
  await press('Stickers');
  await press('Popcorn sticker');
  await screen.findByText(/holds 60 texts and stickers/);
  await press('Draw');
  touchCanvas(['down', 0, 10, 20], ['up', 0, 10, 20]);
  await screen.findByText(/holds 200 strokes/);
  expect(layers()).toBe(full.layers);

  await press('Eraser');
  touchCanvas(['down', 0, 10, 20], ['up', 0, 10, 20]);
  expect(layers().at(-1)).toMatchObject({ color: null });
});

test('text is tidied, and too much of it is refused with nothing lost', async () => {
  await press('Text');
  await press('Add text');
  const field = screen.getByLabelText('Words on the poster');
  fireEvent.changeText(field, '👨‍👩‍👧'.repeat(201));
  expect(screen.getByText(/This is 1 over/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Done')).toBeDisabled();
  fireEvent.changeText(field, '  Ame\u0301lie \r\n2001\n');
  await press('Done');
  expect(layers()).toMatchObject([{ text: 'Amélie\n2001' }]);
});

test('a screen reader can move and delete a layer', async () => {
  const perform = (actionName: string) =>
    fireEvent(screen.getByLabelText('Poster canvas'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  await press('Stickers');
  await press('Popcorn sticker');
  perform('Move up');
  expect(layers()).toMatchObject([{ x: 180, y: 260 }]);
  perform('Delete');
  expect(layers()).toEqual([]);
});

test('after a failed save the changes are still unsaved, so leaving asks', async () => {
  await press('Stickers');
  await press('Popcorn sticker');
  failAfter(0, 'full disk');
  await press('Save');
  await screen.findByText(/out of space/, {}, PATIENT);
  mendDisk();
  await press('Keep editing');
  await press('Back');
  await press('Discard changes');
  expect(screen.queryByLabelText('Poster canvas')).toBeNull();
  expect(await listPosters(0, 9)).toEqual([]);
});

test('leaving asks nothing once every change is undone', async () => {
  await press('Stickers');
  await press('Popcorn sticker');
  await press('Undo');
  await press('Back');
  expect(screen.queryByLabelText('Poster canvas')).toBeNull();
});
