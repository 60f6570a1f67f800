import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema, type StringSchema } from 'yup';

import { createEmailSchema, createNewPasswordSchema, createRequiredTextSchema } from '@/lib/validation';

const MAX_NAME_LENGTH = 100;
const MAX_CODE_LENGTH = 40;

type TextFields<Name extends string> = ObjectSchema<Record<Name, string>>;

function createCurrentPasswordSchema(t: TFunction): StringSchema<string> {
  return string().required(t('validation.required'));
}

export function createSignInSchema(t: TFunction): TextFields<'email' | 'password'> {
  return object({ email: createEmailSchema(t), password: createCurrentPasswordSchema(t) });
}

export function createOrganizationSchema(
  t: TFunction,
): TextFields<'organizationName' | 'country' | 'fullName' | 'email' | 'password'> {
  return object({
    organizationName: createRequiredTextSchema(t, MAX_NAME_LENGTH),
    country: string().required(t('validation.choose')),
    fullName: createRequiredTextSchema(t, MAX_NAME_LENGTH),
    email: createEmailSchema(t),
    password: createNewPasswordSchema(t),
  });
}

export function createAcceptInviteSchema(t: TFunction): TextFields<'code' | 'fullName' | 'password'> {
  return object({
    code: createRequiredTextSchema(t, MAX_CODE_LENGTH),
    fullName: createRequiredTextSchema(t, MAX_NAME_LENGTH),
    password: createNewPasswordSchema(t),
  });
}

export function createForgotPasswordSchema(t: TFunction): TextFields<'email'> {
  return object({ email: createEmailSchema(t) });
}

export function createResetPasswordSchema(t: TFunction): TextFields<'email' | 'code' | 'password'> {
  return object({
    email: createEmailSchema(t),
    code: createRequiredTextSchema(t, MAX_CODE_LENGTH),
    password: createNewPasswordSchema(t),
  });
}

export function createChangePasswordSchema(t: TFunction): TextFields<'currentPassword' | 'newPassword'> {
  return object({ currentPassword: createCurrentPasswordSchema(t), newPassword: createNewPasswordSchema(t) });
}

export function createProfileSchema(t: TFunction): TextFields<'fullName'> {
  return object({ fullName: createRequiredTextSchema(t, MAX_NAME_LENGTH) });
}
