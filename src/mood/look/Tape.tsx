import { Image, StyleSheet } from 'react-native';
import gauze from '@/assets/paper/gauze.png';
import gingham from '@/assets/paper/gingham.png';
import hazard from '@/assets/paper/hazard.png';
import iridescent from '@/assets/paper/iridescent.png';
import masking from '@/assets/paper/masking.png';
import polka from '@/assets/paper/polka.png';
import type { Mood, TapeKind } from '../types';
import { PerMood } from './PerMood';

const TAPES: Record<TapeKind, number> = {
  gauze,
  gingham,
  hazard,
  iridescent,
  masking,
  polka,
};

export type TapePlace = 'top' | 'topLeft' | 'topRight' | 'bottomRight';

interface Props {
  at: TapePlace;
  length?: number;
  /** Degrees, added to the angle that its place gives it. */
  tilt?: number;
}

const drawTape = (mood: Mood) => (
  <Image source={TAPES[mood.tape]} resizeMode="stretch" style={styles.strip} />
);

/** A strip of the mood's tape across its parent's edge or corner. */
export function Tape({ at, length = 66, tilt = 0 }: Props) {
  const height = length / 3;
  const corner = { x: -length * 0.3, y: -height * 0.12 };
  const { angle, ...place } = {
    top: {
      angle: 0,
      top: -height * 0.5,
      left: '50%' as const,
      marginLeft: -length / 2,
    },
    topLeft: { angle: -40, top: corner.y, left: corner.x },
    topRight: { angle: 40, top: corner.y, right: corner.x },
    bottomRight: { angle: -40, bottom: corner.y, right: corner.x },
  }[at];

  return (
    <PerMood
      style={[
        styles.tape,
        place,
        {
          width: length,
          height,
          transform: [{ rotate: `${angle + tilt}deg` }],
        },
      ]}
    >
      {drawTape}
    </PerMood>
  );
}

const styles = StyleSheet.create({
  tape: { position: 'absolute' },
  strip: { width: '100%', height: '100%' },
});
