import { requireSession, type ApiClient, type Session } from './client';
import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type { Session };

/** Each method rejects with an `ApiError` or a `NetworkError`. The caller stores a session's tokens. */
export interface AuthApi {
  registerOrganization(request: Schemas['RegisterOrganizationRequest']): Promise<Session>;
  signIn(request: Schemas['LoginRequest']): Promise<Session>;
  acceptInvite(request: Schemas['AcceptInviteRequest']): Promise<Session>;
  refreshSession(refreshToken: string): Promise<Session>;
  signOut(refreshToken: string): Promise<void>;
  requestPasswordReset(request: Schemas['ForgotPasswordRequest']): Promise<void>;
  resetPassword(request: Schemas['ResetPasswordRequest']): Promise<Session>;
  /** The only method that needs a signed-in user's client. */
  changePassword(request: Schemas['ChangePasswordRequest']): Promise<void>;
}

export function createHttpAuthApi(api: ApiClient): AuthApi {
  return {
    registerOrganization: (body) =>
      api.request((client) => client.POST('/auth/register-org', { body })).then(requireSession),
    signIn: (body) => api.request((client) => client.POST('/auth/login', { body })).then(requireSession),
    acceptInvite: (body) =>
      api.request((client) => client.POST('/auth/accept-invite', { body })).then(requireSession),
    refreshSession: (refreshToken) =>
      api.request((client) => client.POST('/auth/refresh', { body: { refreshToken } })).then(requireSession),
    signOut: (refreshToken) =>
      api.request((client) => client.POST('/auth/logout', { body: { refreshToken } })),
    requestPasswordReset: (body) => api.request((client) => client.POST('/auth/forgot-password', { body })),
    resetPassword: (body) =>
      api.request((client) => client.POST('/auth/reset-password', { body })).then(requireSession),
    changePassword: (body) => api.request((client) => client.POST('/auth/change-password', { body })),
  };
}
