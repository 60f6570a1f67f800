import { createAdmin, createChw, generateEmail, PASSWORD, type Account, type TestServer } from './servers';

export function defineAuthContract(createServer: () => TestServer): void {
  let server: TestServer;
  let admin: Account;

  beforeEach(async () => {
    server = createServer();
    admin = await createAdmin(server);
  });

  it('makes the creator of an organization its admin', () => {
    expect(admin.session).toMatchObject({
      user: { role: 'admin', status: 'active', orgId: admin.session.organization.id },
      organization: { name: 'Afya Mtaani', country: 'KE', timeZone: 'Africa/Nairobi' },
    });
  });

  it('refuses a second organization for one email', async () => {
    await expect(createAdmin(server, admin.user.email)).rejects.toMatchObject({
      status: 409,
      code: 'email_taken',
    });
  });

  it('signs in an email with capitals and a trailing space', async () => {
    const session = await server.authApi.signIn({
      email: `${admin.user.email.toUpperCase()} `,
      password: PASSWORD,
    });
    expect(session.user).toEqual(admin.user);
  });

  it('refuses a wrong password', async () => {
    const signIn = server.authApi.signIn({ email: admin.user.email, password: 'wrong password' });
    await expect(signIn).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  });

  it('makes an invited user a CHW of the organization', async () => {
    expect((await createChw(server, admin)).user).toMatchObject({ role: 'chw', orgId: admin.user.orgId });
  });

  it('refuses a used invite code', async () => {
    const request = {
      code: await server.createInvite(admin, generateEmail()),
      fullName: 'Grace',
      password: PASSWORD,
    };
    await server.authApi.acceptInvite(request);
    await expect(server.authApi.acceptInvite(request)).rejects.toMatchObject({
      status: 401,
      code: 'invalid_code',
    });
  });

  it('accepts a refresh token again after a lost response', async () => {
    await server.authApi.refreshSession(admin.session.refreshToken);
    expect((await server.authApi.refreshSession(admin.session.refreshToken)).user).toEqual(admin.user);
  });

  it('lets the client replace an access token that it rejects', async () => {
    const { syncApi } = await server.connect({ ...admin.session, accessToken: 'expired' });
    expect(await syncApi.pull(null)).toMatchObject({ hasMore: false });
  });

  it('refuses the refresh token after sign-out', async () => {
    await server.authApi.signOut(admin.session.refreshToken);
    await expect(server.authApi.refreshSession(admin.session.refreshToken)).rejects.toMatchObject({
      status: 401,
      code: 'session_expired',
    });
  });

  it('accepts a reset request for an unknown email', async () => {
    await expect(server.authApi.requestPasswordReset({ email: generateEmail() })).resolves.toBeUndefined();
  });

  it('refuses a wrong reset code', async () => {
    const reset = server.authApi.resetPassword({
      email: admin.user.email,
      code: 'K7QM-4XRT-9BWD',
      password: PASSWORD,
    });
    await expect(reset).rejects.toMatchObject({ status: 401, code: 'invalid_code' });
  });

  it('signs in with a changed password', async () => {
    await admin.authApi.changePassword({ currentPassword: PASSWORD, newPassword: 'another long password' });
    const session = await server.authApi.signIn({
      email: admin.user.email,
      password: 'another long password',
    });
    expect(session.user.id).toBe(admin.user.id);
  });

  it('names the field when the current password is wrong', async () => {
    const change = admin.authApi.changePassword({
      currentPassword: 'wrong password',
      newPassword: 'another long password',
    });
    await expect(change).rejects.toMatchObject({
      status: 422,
      fields: { currentPassword: 'invalid_credentials' },
    });
  });
}
