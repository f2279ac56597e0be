import { Directory, File, Paths } from 'expo-file-system';

// Files go by name alone, since iOS moves the documents folder on an update.
const folder = () => new Directory(Paths.document, 'pictures');

export async function writeFile(name: string, bytes: Uint8Array) {
  folder().create({ idempotent: true });
  new File(folder(), name).write(bytes);
}

export const readFile = async (name: string): Promise<Uint8Array> =>
  new File(folder(), name).bytes();

/** An address that an image can show, or null when the file is gone. */
export async function fileUri(name: string) {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

export async function deleteFile(name: string) {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

export async function listFiles() {
  if (!folder().exists) return [];
  return folder()
    .list()
    .map(file => file.name);
}

/** Takes the last exported poster too, which waits in the cache folder. */
export async function deleteAllFiles() {
  for (const each of [folder(), new Directory(Paths.cache, 'exports')]) {
    if (each.exists) each.delete();
  }
}
