import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import tw from 'twrnc';
import { MOODS } from '../moods';
import type { Mood } from '../types';
import {
  AirMovesContext,
  BlendContext,
  OffShowMoodContext,
  OptionsContext,
  StageContext,
  type LookOptions,
} from './contexts';
import { useAirMoves } from './useAirMoves';
import { useFade } from './useFade';

interface Props extends LookOptions {
  mood: Mood;
  /** Mounts every mood's layers ahead of a pick, which then only changes opacity. */
  isPicking: boolean;
  children: ReactNode;
}

export function MoodProvider({
  mood,
  isPicking,
  paperTexture,
  handFont,
  reduceMotion,
  children,
}: Props) {
  const { blend, settled } = useFade(mood, reduceMotion);
  const air = useAirMoves();
  const [offShowMood, setOffShowMood] = useState(mood);

  // Deferred, so that mounting the layers never holds up the picker's own entrance.
  const isChanging = useDeferredValue(isPicking) || settled !== mood;
  if (!isChanging && offShowMood !== mood) setOffShowMood(mood);

  const options = useMemo(
    () => ({ paperTexture, handFont, reduceMotion }),
    [paperTexture, handFont, reduceMotion],
  );
  const stage = useMemo(
    () => ({ mood: settled, layers: isChanging ? MOODS : [settled] }),
    [settled, isChanging],
  );

  const noticeTouch = () => {
    air.stir();
    return false;
  };

  return (
    <OptionsContext value={options}>
      <BlendContext value={blend}>
        <StageContext value={stage}>
          <OffShowMoodContext value={offShowMood}>
            <AirMovesContext value={air.moves && !reduceMotion}>
              <View
                style={tw`flex-1`}
                onStartShouldSetResponderCapture={noticeTouch}
              >
                {children}
              </View>
            </AirMovesContext>
          </OffShowMoodContext>
        </StageContext>
      </BlendContext>
    </OptionsContext>
  );
}
