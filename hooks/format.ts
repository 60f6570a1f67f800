import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatter, type Formatter } from '@/lib/i18n/format';

import { useLanguage } from './language';
import { useServices } from './services';

export function useFormat(): Formatter {
  const { t } = useTranslation();
  const { clock } = useServices();
  const language = useLanguage();
  return useMemo(() => createFormatter(language, t, () => clock.now()), [language, t, clock]);
}
