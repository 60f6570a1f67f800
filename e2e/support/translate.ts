import type { TFunction } from 'i18next';

import { createI18n } from '@/lib/i18n/createI18n';
import { detectLanguage } from '@/lib/i18n/languages';

export type Translate = TFunction;

/** Returns the app's own `t` for the language that the device `locale` selects. */
export function createTranslator(locale: string): Translate {
  return createI18n(detectLanguage([locale])).t;
}
