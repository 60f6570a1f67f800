import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/i18n/errors';

import { Banner } from './Banner';

/** Shows a failed request's reason in the user's words; nothing when `error` is null. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  return error ? <Banner tone="danger" title={describeError(t, error)} /> : null;
}
