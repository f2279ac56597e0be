import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/hooks/catalogue/useFailure';
import { Icon } from '@/mood/look/Icon';
import { sealedStyle } from '@/mood/look/platformStyle';
import { Surface } from '@/mood/look/Surface';
import { BLANK_PICTURE } from '@/mood/palette';

interface Props {
  uri: string | null;
  width: number;
  height: number;
  /** Keeps the mood's light off it, as a poster that the user made requires. */
  isUnlit?: boolean;
  children?: ReactNode;
}

/** A picture in the mood's light, or blank paper where there is none. */
export function Picture({ uri, width, height, isUnlit, children }: Props) {
  // A picture that failed is tried again when the network comes or goes.
  const attempt = `${useIsOnline()} ${uri}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  return (
    <View style={[styles.frame, { width, height }]}>
      {uri && attempt !== failedAttempt ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          onError={() => setFailedAttempt(attempt)}
          style={[StyleSheet.absoluteFill, sealedStyle]}
        />
      ) : (
        <Icon
          name="film-outline"
          size={Math.min(40, width / 2.5)}
          tone="softInk"
        />
      )}
      {!isUnlit && <Surface fill="wash" style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: BLANK_PICTURE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
