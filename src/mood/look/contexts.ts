import { createContext, use, type Context } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { HandFontId } from '@/constants/fonts';
import type { Blend } from '../blend';
import type { Mood } from '../types';

export interface LookOptions {
  paperTexture: boolean;
  handFont: HandFontId;
  reduceMotion: boolean;
}

/** What React knows of the mood. None of it changes during a fade. */
interface Stage {
  /** The mood in which the last fade ended. */
  mood: Mood;
  /** The moods whose layers are mounted: all of them while one can be picked. */
  layers: readonly Mood[];
}

export const OptionsContext = createContext<LookOptions | null>(null);
export const StageContext = createContext<Stage | null>(null);
/** The mood of screens that are not on show, which catch up when the picker closes. */
export const OffShowMoodContext = createContext<Mood | null>(null);
export const BlendContext = createContext<SharedValue<Blend> | null>(null);
export const AirMovesContext = createContext(false);

export function useLookContext<Value>(context: Context<Value | null>) {
  const value = use(context);
  if (value === null)
    throw new Error('This part needs a MoodProvider above it.');
  return value;
}
