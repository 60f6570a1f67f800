import type { TFunction } from 'i18next';

import { ApiError, NetworkError } from '@/lib/api/errors';
import { StorageFullError } from '@/lib/db/errors';
import { RuleViolationError } from '@/lib/errors';

import type { Messages } from './messages';

/** Codes that mean the same to the user as another one. */
const EQUIVALENT_CODES: Record<string, keyof Messages['errors']> = {
  invalid_token: 'session_expired',
  not_permitted: 'forbidden',
  record_not_found: 'not_found',
};

/** A code from a newer server gets the general message. */
export function describeErrorCode(t: TFunction, code: string): string {
  const key = EQUIVALENT_CODES[code] ?? (code as keyof Messages['errors']);
  return t([`errors.${key}`, 'errors.unknown']);
}

/** Says in the user's words why a save or a request failed. */
export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof ApiError || error instanceof RuleViolationError)
    return describeErrorCode(t, error.code);
  if (error instanceof NetworkError) return t('errors.network');
  if (error instanceof StorageFullError) return t('errors.storage_full');
  return t('errors.unknown');
}
