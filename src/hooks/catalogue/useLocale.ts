import type { Locale } from '@/services/catalogue/types';
import { useSettings } from '@/store/settings';

export function useLocale(): Locale {
  const language = useSettings(settings => settings.language);
  const region = useSettings(settings => settings.region);
  return { language, region };
}
