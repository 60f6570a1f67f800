import english from '@/locales/en/index';

import type { Language } from './languages';

export type Messages = typeof english;

export function loadMessages(language: Language): Messages {
  return language === 'fr' ? { ...english, common: { ...english.common, continue: 'Continuer' } } : english;
}
