import { paletteOf } from '../palette';
import {
  OffShowMoodContext,
  OptionsContext,
  StageContext,
  useLookContext,
} from './contexts';

/** The current mood. It changes when a fade ends, never during one. */
export const useMood = () => useLookContext(StageContext).mood;

/** Plain colours, for controls that cannot be seen while a mood is picked. */
export const usePalette = () => paletteOf(useMood());

export const useLookOptions = () => useLookContext(OptionsContext);

export const useOffShowMood = () => useLookContext(OffShowMoodContext);
