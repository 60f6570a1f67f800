import { useMemo } from 'react';

import { detectLanguage, type Language } from '@/lib/i18n/languages';
import { useAppSelector } from '@/store/hooks';

import { useServices } from './services';

/** The language that the user chose, or else the device's. */
export function useLanguage(): Language {
  const { device } = useServices();
  const deviceLanguage = useMemo(() => detectLanguage(device.getLocaleTags()), [device]);
  return useAppSelector((state) => state.language.chosen) ?? deviceLanguage;
}
