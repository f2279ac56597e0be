const objectUrls = new Map<string, string>();

async function folder() {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('pictures', { create: true });
}

const open = async (name: string) =>
  (await (await folder()).getFileHandle(name)).getFile();

function nullIfMissing(error: DOMException) {
  if (error.name !== 'NotFoundError') throw error;
  return null;
}

export async function writeFile(name: string, bytes: Uint8Array) {
  const file = await (await folder()).getFileHandle(name, { create: true });
  const stream = await file.createWritable();
  await stream.write(new Uint8Array(bytes));
  await stream.close();
}

export const readFile = async (name: string): Promise<Uint8Array> =>
  new Uint8Array(await (await open(name)).arrayBuffer());

export async function fileUri(name: string) {
  const file = await open(name).catch(nullIfMissing);
  if (!file) return null;
  const url = objectUrls.get(name) ?? URL.createObjectURL(file);
  objectUrls.set(name, url);
  return url;
}

export async function deleteFile(name: string) {
  await (await folder()).removeEntry(name).catch(nullIfMissing);
  URL.revokeObjectURL(objectUrls.get(name) ?? '');
  objectUrls.delete(name);
}

export async function listFiles() {
  const names: string[] = [];
  for await (const name of (await folder()).keys()) names.push(name);
  return names;
}

export async function deleteAllFiles() {
  await Promise.all((await listFiles()).map(deleteFile));
}
