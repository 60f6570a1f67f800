import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { RootParamList } from './routes';

/**
 * Handles the links in the invite and password reset mails. The system reports the launch URL until the
 * process ends, so it is read only once: otherwise each sign-out would open its spent code again.
 */
export function createAuthLinking(): LinkingOptions<RootParamList> {
  let isLaunchUrlRead = false;
  return {
    prefixes: ['hodi://'],
    config: {
      initialRouteName: 'SignIn',
      screens: { AcceptInvite: 'invite', ResetPassword: 'reset-password' },
    },
    getInitialURL() {
      if (isLaunchUrlRead) return null;
      isLaunchUrlRead = true;
      return Linking.getInitialURL();
    },
  };
}
