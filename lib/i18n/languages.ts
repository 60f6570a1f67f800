/** Each language by its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  fr: 'Français',
  sw: 'Kiswahili',
  ha: 'Hausa',
  yo: 'Yorùbá',
  ig: 'Igbo',
  tw: 'Twi',
  wo: 'Wolof',
  bm: 'Bamanankan',
  am: 'አማርኛ',
  zu: 'isiZulu',
  so: 'Soomaali',
  pt: 'Português',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const DEFAULT_LANGUAGE: Language = 'en';

/** CLDR and both phone platforms file Twi under Akan. */
export function getCldrCode(language: Language): string {
  return language === 'tw' ? 'ak' : language;
}

/** Returns the first supported language among the device's `localeTags`, or English. */
export function detectLanguage(localeTags: readonly string[]): Language {
  for (const tag of localeTags) {
    const [code] = tag.toLowerCase().split(/[-_]/);
    const match = LANGUAGES.find((language) => code === language || code === getCldrCode(language));
    if (match) return match;
  }
  return DEFAULT_LANGUAGE;
}
