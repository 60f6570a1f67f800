import type { TFunction } from 'i18next';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/api/errors';
import { describeError, describeErrorCode } from '@/lib/i18n/errors';

/** Codes that the server sends for the whole request, but that one field causes. */
const FIELD_BY_CODE: Record<string, string> = {
  email_taken: 'email',
  invalid_code: 'code',
  code_expired: 'code',
};

function getFieldCodes(error: unknown): Record<string, string> {
  if (!(error instanceof ApiError)) return {};
  const fieldName = FIELD_BY_CODE[error.code];
  return fieldName ? { [fieldName]: error.code } : (error.fields ?? {});
}

/** Shows a failed request beside the fields that caused it, or else as the form's `root` error. */
function showRequestError<Values extends FieldValues, Output>(
  t: TFunction,
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const fieldCodes = Object.entries(getFieldCodes(error)).filter(([name]) => name in form.getValues());
  if (fieldCodes.length === 0) form.setError('root', { message: describeError(t, error) });
  fieldCodes.forEach(([name, code], index) =>
    form.setError(
      name as FieldPath<Values>,
      { message: describeErrorCode(t, code) },
      { shouldFocus: index === 0 },
    ),
  );
}

/** Returns the submit handler of a form whose valid values go to `sendRequest`. A failure is shown on the form. */
export function useRequestSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendRequest: (values: Output) => Promise<void>,
): () => void {
  const { t } = useTranslation();
  const submit = form.handleSubmit((values) =>
    sendRequest(values).catch((error) => showRequestError(t, form, error)),
  );
  return () => void submit();
}
