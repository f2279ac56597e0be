import { aDraft, bytesOf, somePictures } from '@test/notebook';
import { listFiles, readFile } from '@/services/device/files';
import { notebook } from './database';
import { explainFailure } from './failures';
import {
  deletePoster,
  duplicatePoster,
  keepOriginal,
  listPosters,
  loadPoster,
  renamePoster,
  savePoster,
} from './posters';

const OTHER_PICTURE = { path: '/egg.jpg', kind: 'poster' } as const;

const names = async () => (await listPosters(0, 10)).map(({ name }) => name);
const baseOf = async (id: string) =>
  Buffer.from(await readFile((await loadPoster(id)).baseImagePath!)).toString();

describe('saving', () => {
  it('lists the newest first, each under its own name', async () => {
    for (const name of ['Alien', 'Heat', 'alien']) {
      await savePoster(aDraft({ name }), somePictures());
    }
    expect(await names()).toEqual(['alien (2)', 'Heat', 'Alien']);
  });

  it('makes one poster of a double tap', async () => {
    const draft = aDraft();
    await Promise.all([
      savePoster(draft, somePictures()),
      savePoster(draft, somePictures()),
    ]);
    expect(await names()).toEqual(['Alien']);
    expect(await listFiles()).toHaveLength(2);
  });

  it('keeps the id, name and base picture through an edit', async () => {
    const draft = aDraft();
    const first = await savePoster(draft, somePictures());
    await renamePoster(draft.id, 'For Dad');
    const second = await savePoster({ ...draft, layers: [] }, somePictures());
    expect(second).toMatchObject({
      id: draft.id,
      name: 'For Dad',
      layers: [],
      baseImagePath: first.baseImagePath,
      createdAt: first.createdAt,
    });
    expect((await listFiles()).sort()).toEqual(
      [second.baseImagePath, second.thumbnailUri].sort(),
    );
  });

  it('never keeps the copy of a picture that is no longer chosen', async () => {
    const draft = aDraft();
    await savePoster(draft, somePictures());
    await savePoster({ ...draft, picture: OTHER_PICTURE }, somePictures('egg'));
    expect(await baseOf(draft.id)).toBe('egg');
    const plain = await savePoster({ ...draft, picture: null }, somePictures());
    expect(plain.baseImagePath).toBeNull();
    expect(await listFiles()).toEqual([plain.thumbnailUri]);
  });

  it('refuses a poster that could not be opened again', async () => {
    await expect(
      savePoster(aDraft({ crop: NaN }), somePictures()),
    ).rejects.toThrow();
    expect([await names(), await listFiles()]).toEqual([[], []]);
  });
});

describe('the original', () => {
  it('replaces the small copy without counting as an edit', async () => {
    const saved = await savePoster(aDraft(), somePictures('small'));
    const { id, updatedAt } = saved;
    await keepOriginal(saved, bytesOf('original'));
    expect(await loadPoster(id)).toMatchObject({
      hasOriginal: true,
      updatedAt,
    });
    expect(await baseOf(id)).toBe('original');
    expect(await listFiles()).toHaveLength(2);
  });

  it('is never replaced by a small copy', async () => {
    const draft = aDraft();
    await savePoster(draft, somePictures('original'));
    await savePoster(draft, somePictures('small'));
    expect(await baseOf(draft.id)).toBe('original');
  });

  it('is dropped when it arrives for another picture or a deleted poster', async () => {
    const draft = aDraft();
    const first = await savePoster(draft, somePictures('first'));
    const second = await savePoster(
      { ...draft, picture: OTHER_PICTURE },
      somePictures('small'),
    );
    await keepOriginal(first, bytesOf('original'));
    expect(await baseOf(draft.id)).toBe('small');
    await deletePoster(draft.id);
    await keepOriginal(second, bytesOf('original'));
    expect([await names(), await listFiles()]).toEqual([[], []]);
  });
});

it('renames to a free name, and lets a poster change its own case', async () => {
  const { id } = await savePoster(aDraft(), somePictures());
  await savePoster(aDraft({ name: 'Heat' }), somePictures());
  expect(await renamePoster(id, ' ALIEN ')).toBe('ALIEN');
  expect(await renamePoster(id, 'heat')).toBe('heat (2)');
  expect(await renamePoster(id, "'); DROP TABLE posters")).toBe(
    "'); DROP TABLE posters",
  );
  expect(await names()).toHaveLength(2);
});

it('never harms a duplicate when its source is edited or deleted', async () => {
  const draft = aDraft();
  await savePoster(draft, somePictures());
  const copy = await duplicatePoster(draft.id);
  await savePoster({ ...draft, picture: OTHER_PICTURE }, somePictures('egg'));
  await deletePoster(draft.id);
  expect(await loadPoster(copy.id)).toEqual({ ...copy, name: 'Alien (2)' });
  expect(await baseOf(copy.id)).toBe('original');
  expect(await readFile(copy.thumbnailUri)).toEqual(bytesOf('thumbnail'));
  await deletePoster(copy.id);
  expect(await listFiles()).toEqual([]);
});

it.each(['{"layers":[', '{"layers":[{"type":"hologram"}]}', 'null'])(
  'lists and keeps a poster whose design is %s',
  async design => {
    const { id } = await savePoster(aDraft(), somePictures());
    const whole = await savePoster(aDraft({ name: 'Heat' }), somePictures());
    await notebook.write(sql =>
      sql.runAsync('UPDATE posters SET design = ? WHERE id = ?', design, id),
    );
    expect(await loadPoster(id).catch(explainFailure)).toMatch('is damaged');
    expect(await loadPoster(whole.id)).toEqual(whole);
    expect(await names()).toEqual(['Heat', 'Alien']);
    expect(await listFiles()).toHaveLength(4);
  },
);
