import './pluralRules';

import { createInstance, type i18n } from 'i18next';

import { formatNumber } from './format';
import { DEFAULT_LANGUAGE, getCldrCode, type Language } from './languages';
import { loadMessages } from './messages';

/** Creates an instance that holds only `language` and the English fallback. Numbers in messages follow `language`. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.use({
    type: 'formatter',
    init() {},
    add() {},
    addCached() {},
    format: (value: unknown) => (typeof value === 'number' ? formatNumber(language, value) : value),
  });
  void instance.init({
    lng: getCldrCode(language),
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    returnEmptyString: false,
    resources: {
      [DEFAULT_LANGUAGE]: { translation: loadMessages(DEFAULT_LANGUAGE) },
      [getCldrCode(language)]: { translation: loadMessages(language) },
    },
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance;
}
