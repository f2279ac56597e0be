import { Share } from 'react-native';

export async function shareText(title: string, text: string) {
  await Share.share({ title, message: text });
}
