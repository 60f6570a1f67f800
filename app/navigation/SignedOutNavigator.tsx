import type { LinkingOptions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AUTH_SCREENS } from '@/app/auth/routes';
import { useAppSelector } from '@/store/hooks';

import { NavigationRoot } from './NavigationRoot';
import type { RootParamList } from './routes';

export function SignedOutNavigator({ linking }: { linking: LinkingOptions<RootParamList> }): ReactElement {
  const hasEndedSession = useAppSelector((state) => state.session.endedSession !== null);
  return (
    <NavigationRoot
      screens={AUTH_SCREENS}
      initialRouteName={hasEndedSession ? 'SignIn' : 'Welcome'}
      linking={linking}
    />
  );
}
