import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { AuthApi, Session } from '@/lib/api/authApi';
import { createTokenStore } from '@/lib/api/tokenStore';
import { DEFAULT_LANGUAGE } from '@/lib/i18n/languages';
import { removePin } from '@/lib/lock/pin';
import { createPublicAuthApi } from '@/lib/session/userSession';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { chooseLanguage } from '@/store/languageSlice';
import { startSession } from '@/store/sessionSlice';

import { useRequestSubmit } from './form';
import { useServices } from './services';

/** Returns the submit handler of a form that signs the user in. */
export function useSessionForm<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  requestSession: (authApi: AuthApi, values: Output) => Promise<Session>,
): () => void {
  const services = useServices();
  const dispatch = useAppDispatch();
  const hasChosenLanguage = useAppSelector((state) => state.language.chosen !== null);

  return useRequestSubmit(form, async (values) => {
    const { user, organization, ...tokens } = await requestSession(createPublicAuthApi(services), values);
    await createTokenStore(services.secureStorage).saveTokens(user.id, tokens);
    // The password replaces a forgotten or blocked PIN; the home screen offers a new one.
    await removePin(services.secureStorage, user.id);
    // On a new phone, the profile brings the user's language back.
    if (!hasChosenLanguage && user.language !== DEFAULT_LANGUAGE) dispatch(chooseLanguage(user.language));
    dispatch(startSession({ user, organization }));
  });
}
