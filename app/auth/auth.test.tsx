import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FAKE_PASSWORD } from '@/test/fakes/backend';
import { advanceTime, press, renderApp, typeText } from '@/test/renderApp';
import { signIn, signOut } from '@/test/session';

async function openSignIn() {
  const app = await renderApp({ user: null });
  await press('Continue');
  return app;
}

afterEach(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));

describe('signing in', () => {
  test("a CHW's password opens Today", async () => {
    const { backend } = await openSignIn();
    await signIn(backend.chw.email);
    expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  });

  test('an email with capitals and a trailing space is accepted', async () => {
    const { backend } = await openSignIn();
    await signIn(`${backend.admin.email.toUpperCase()} `);
    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  test('a wrong password shows a message and keeps the email', async () => {
    const { backend } = await openSignIn();
    await signIn(backend.chw.email, 'not the password');
    expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(backend.chw.email);
  });

  test('a malformed email gets a message beside its field', async () => {
    await openSignIn();
    await signIn('grace');
    expect(await screen.findByText('Enter an email like name@example.org.')).toBeOnTheScreen();
  });

  test('offline, the screen says that it needs a connection', async () => {
    const { setOnline } = await openSignIn();
    await setOnline(false);
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});

describe('creating an organization', () => {
  async function submitOrganization(email: string) {
    await openSignIn();
    await press(/Create organization/);
    await typeText('Organization name', 'Hilltop Health');
    await press(/^Country/);
    await typeText('Search', 'cote');
    await press('Côte d’Ivoire', 'radio');
    await typeText('Your name', 'Awa Koné');
    await typeText('Email', email);
    await typeText('Password', FAKE_PASSWORD);
    await press('Create organization');
  }

  test("the creator lands on the admin's Dashboard", async () => {
    await submitOrganization('awa@example.org');
    expect(await screen.findByRole('tab', { name: 'Dashboard', selected: true })).toBeOnTheScreen();
  });

  test('an email that has an account gets a message', async () => {
    await submitOrganization('grace@example.org');
    expect(await screen.findByText('This email already has an account.')).toBeOnTheScreen();
  });
});

describe('accepting an invite', () => {
  async function submitInvite(code: string) {
    await press(/Accept invite/);
    await typeText('Invite code', code);
    await typeText('Your name', 'Faith Akinyi');
    await typeText('Password', FAKE_PASSWORD);
    await press('Join');
  }

  test('a code in lower case signs the CHW in', async () => {
    const { backend } = await openSignIn();
    await submitInvite(backend.createInvite('faith@example.org').toLowerCase());
    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  test('an unknown code gets a message', async () => {
    await openSignIn();
    await submitInvite('AAAA-BBBB-CCCC');
    expect(await screen.findByText('This code is wrong or no longer valid.')).toBeOnTheScreen();
  });

  test("the mail's link fills in the code", async () => {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('hodi://invite?code=K7QM-4XRT-9BWD');
    await renderApp({ user: null });
    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7QM-4XRT-9BWD');
  });

  test('the link that launched the app does not open again after signing out', async () => {
    const getInitialUrl = jest.spyOn(Linking, 'getInitialURL');
    await renderApp({
      user: null,
      prepare: (backend) =>
        getInitialUrl.mockResolvedValue(`hodi://invite?code=${backend.createInvite('faith@example.org')}`),
    });
    await typeText('Your name', 'Faith Akinyi');
    await typeText('Password', FAKE_PASSWORD);
    await press('Join');
    await signOut();
    expect(screen.queryByLabelText('Invite code')).toBeNull();
  });
});

describe('a forgotten password', () => {
  test('asking for a code leads to the form that takes it', async () => {
    const { backend } = await openSignIn();
    await typeText('Email', backend.chw.email);
    await press('Forgot password?');
    await press('Send code');
    await advanceTime();
    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  test("the mail's link fills in the email and the code", async () => {
    jest
      .spyOn(Linking, 'getInitialURL')
      .mockResolvedValueOnce('hodi://reset-password?email=a%2Bb%40example.org&code=K7QM');
    await renderApp({ user: null });
    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('a+b@example.org');
    expect(screen.getByLabelText('Reset code')).toHaveDisplayValue('K7QM');
  });
});
