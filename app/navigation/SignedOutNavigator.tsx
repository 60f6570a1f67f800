import type { LinkingOptions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AUTH_SCREENS } from '@/app/auth/routes';
import { useAppSelector } from '@/store/hooks';

import { NavigationRoot } from './NavigationRoot';
import type { RootParamList } from './routes';

/** The links in the invite and password reset mails. */
const LINKING: LinkingOptions<RootParamList> = {
  prefixes: ['hodi://'],
  config: {
    initialRouteName: 'SignIn',
    screens: { AcceptInvite: 'invite', ResetPassword: 'reset-password' },
  },
};

export function SignedOutNavigator(): ReactElement {
  const hasEndedSession = useAppSelector((state) => state.session.endedSession !== null);
  return (
    <NavigationRoot
      screens={AUTH_SCREENS}
      initialRouteName={hasEndedSession ? 'SignIn' : 'Welcome'}
      linking={LINKING}
    />
  );
}
