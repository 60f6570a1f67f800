import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { useLanguage } from '@/hooks/language';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n/languages';
import { useAppDispatch } from '@/store/hooks';
import { chooseLanguage } from '@/store/languageSlice';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={LANGUAGE_NAMES[language]}
        details={[t('settings.language')]}
        leading={<IconCircle name="globe" />}
        trailing={<Icon name="chevron-down" color="text-muted" />}
        onPress={() => setIsOpen(true)}
      />
      <OptionPicker
        isOpen={isOpen}
        title={t('settings.language')}
        options={OPTIONS}
        value={language}
        onChange={(chosen) => dispatch(chooseLanguage(chosen))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
