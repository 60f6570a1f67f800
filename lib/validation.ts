import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
/** Control characters other than tab and newline, and zero-width spaces, which pasted text often carries. */
const INVISIBLE_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f\u200b\ufeff]/g;

function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').normalize('NFC').trim();
}

/** May be empty. The result is trimmed and in NFC. */
export function createOptionalTextSchema(t: TFunction, max: number): StringSchema<string> {
  return string().defined().transform(cleanText).max(max, t('validation.tooLong', { max }));
}

export function createRequiredTextSchema(t: TFunction, max: number): StringSchema<string> {
  return createOptionalTextSchema(t, max).required(t('validation.required'));
}

export function createEmailSchema(t: TFunction): StringSchema<string> {
  return createRequiredTextSchema(t, MAX_EMAIL_LENGTH)
    .lowercase()
    .matches(EMAIL_PATTERN, { message: t('validation.email'), excludeEmptyString: true });
}

export function createNewPasswordSchema(t: TFunction): StringSchema<string> {
  return string()
    .defined()
    .min(MIN_PASSWORD_LENGTH, t('validation.password', { min: MIN_PASSWORD_LENGTH }))
    .max(MAX_PASSWORD_LENGTH, t('validation.tooLong', { max: MAX_PASSWORD_LENGTH }));
}
