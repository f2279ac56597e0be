import type { Mood } from '@/mood/types';
import { playHaptic } from '@/services/device/haptics';
import { changeSettings, useSettings } from '@/store/settings';

export function usePickMood(mood: Mood) {
  const isPicked = useSettings(settings => settings.moodId === mood.id);

  const pick = () => {
    changeSettings({ moodId: mood.id });
    playHaptic(mood.haptic);
  };

  return { isPicked, pick };
}
