import type { Locale } from 'expo-localization';

import type { Settings } from '@/stores/settingsStore';

import type { Language } from './i18n';

/** Returns the chosen language, else the first of `deviceLocales` that Limni supports. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLocales: readonly Pick<Locale, 'languageCode'>[],
): Language {
  if (setting !== 'system') return setting;
  const languageCodes = deviceLocales.map(({ languageCode }) => languageCode);
  return languageCodes.find((code) => code === 'en' || code === 'fr') ?? 'en';
}
