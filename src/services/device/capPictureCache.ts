import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

const MAX_BYTES = 200 * 1000 * 1000;
const ANDROID_FOLDER = 'image_manager_disk_cache';

/** iOS takes a limit. Android's is fixed, and higher, so there the cache is emptied once past ours. */
export async function capPictureCache() {
  if (Platform.OS === 'ios') {
    Image.configureCache({ maxDiskSize: MAX_BYTES });
    return;
  }
  const { size } = new Directory(Paths.cache, ANDROID_FOLDER);
  if ((size ?? 0) > MAX_BYTES) await Image.clearDiskCache();
}
