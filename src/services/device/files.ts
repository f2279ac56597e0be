import { Directory, File, Paths } from 'expo-file-system';

// Files go by name alone, since iOS moves the documents folder on an update.
const folder = () => new Directory(Paths.document, 'pictures');

/** Holds the last exported poster, since the app that it is shared to may read it late. */
export const exportFolder = () => new Directory(Paths.cache, 'exports');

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

export async function deleteAllFiles() {
  for (const each of [folder(), exportFolder()]) {
    if (each.exists) each.delete();
  }
}
