import { AcceptInviteScreen } from './AcceptInviteScreen';
import { CreateOrganizationScreen } from './CreateOrganizationScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AuthParamList = {
  Welcome: undefined;
  SignIn: undefined;
  CreateOrganization: undefined;
  AcceptInvite: { code?: string } | undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email?: string; code?: string; isMailSent?: boolean } | undefined;
};

export const AUTH_SCREENS = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  CreateOrganization: CreateOrganizationScreen,
  AcceptInvite: AcceptInviteScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};
