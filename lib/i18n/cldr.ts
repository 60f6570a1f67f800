import type { Language } from './languages';

type CldrData = typeof import('@/locales/cldr/en.json');

// Unlike an import, require() evaluates a file only when its language is used.
const CLDR_LOADERS: Record<Language, () => CldrData> = {
  en: () => require('@/locales/cldr/en.json'),
  fr: () => require('@/locales/cldr/fr.json'),
  sw: () => require('@/locales/cldr/sw.json'),
  ha: () => require('@/locales/cldr/ha.json'),
  yo: () => require('@/locales/cldr/yo.json'),
  ig: () => require('@/locales/cldr/ig.json'),
  tw: () => require('@/locales/cldr/tw.json'),
  wo: () => require('@/locales/cldr/wo.json'),
  bm: () => require('@/locales/cldr/bm.json'),
  am: () => require('@/locales/cldr/am.json'),
  zu: () => require('@/locales/cldr/zu.json'),
  so: () => require('@/locales/cldr/so.json'),
  pt: () => require('@/locales/cldr/pt.json'),
};

/** The names and patterns are bundled because older Android versions lack several of Hodi's languages. */
export function loadCldrData(language: Language): CldrData {
  return CLDR_LOADERS[language]();
}
