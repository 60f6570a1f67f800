import type { Language } from './languages';

export type Messages = typeof import('@/locales/en.json');

// Unlike an import, require() evaluates a file only when its language is used.
const MESSAGE_LOADERS: Record<Language, () => Messages> = {
  en: () => require('@/locales/en.json'),
  fr: () => require('@/locales/fr.json'),
  sw: () => require('@/locales/sw.json'),
  ha: () => require('@/locales/ha.json'),
  yo: () => require('@/locales/yo.json'),
  ig: () => require('@/locales/ig.json'),
  tw: () => require('@/locales/tw.json'),
  wo: () => require('@/locales/wo.json'),
  bm: () => require('@/locales/bm.json'),
  am: () => require('@/locales/am.json'),
  zu: () => require('@/locales/zu.json'),
  so: () => require('@/locales/so.json'),
  pt: () => require('@/locales/pt.json'),
};

export function loadMessages(language: Language): Messages {
  return MESSAGE_LOADERS[language]();
}
