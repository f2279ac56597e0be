import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Android ships a picture as a resource, which must be copied out to be read. */
export async function readBundledPicture(uri: string): Promise<Uint8Array> {
  const { localUri } = await Asset.fromURI(uri).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
