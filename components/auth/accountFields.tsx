import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/ui/Field';
import { PasswordField, TextField } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH } from '@/lib/validation';

interface AccountFieldProps extends FieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function FullNameField(props: Omit<AccountFieldProps, 'label'>): ReactElement {
  const { t } = useTranslation();
  return <TextField label={t('auth.fullName')} autoCapitalize="words" autoComplete="name" {...props} />;
}

export function NewPasswordField(props: AccountFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      hint={t('validation.password', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function CodeField(props: AccountFieldProps): ReactElement {
  return (
    <TextField autoCapitalize="characters" inputClassName="font-heading text-input text-text" {...props} />
  );
}
