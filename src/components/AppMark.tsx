import { Image } from 'expo-image';

/** The app's own mark. Like any sticker, it keeps its colours in every mood. */
export function AppMark({ size }: { size: number }) {
  return (
    <Image
      source={require('@/assets/brand/splash.png')}
      accessible
      accessibilityLabel="Movie Trailer Browser logo"
      style={{ width: size, height: size }}
    />
  );
}
