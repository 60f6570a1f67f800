import { screen } from '@testing-library/react-native';

import { patients } from '@/lib/db/schema';
import { BACKGROUND_TIMEOUT_MS } from '@/lib/lock/pin';
import { mockAppState } from '@/test/appState';
import { buildPatient } from '@/test/factories';
import { FAKE_PASSWORD } from '@/test/fakes/backend';
import { withChwWorkspace } from '@/test/phoneRecords';
import { advanceTime, openTab, press, renderApp, typeText } from '@/test/renderApp';
import { signIn, signOut } from '@/test/session';
import { renderWithUnsentPatients } from '@/test/syncScreens';

describe('sessions', () => {
  test('signing out with unsent records warns with their count', async () => {
    await renderWithUnsentPatients(['Amina', 'Zawadi']);
    await openTab('More');
    await press('Sign out');
    expect(await screen.findByText(/2 records have not been sent/)).toBeOnTheScreen();
  });

  test('unsent records sync at the next sign-in', async () => {
    const { backend, setOnline } = await renderWithUnsentPatients(['Amina', 'Zawadi']);
    await signOut();
    await setOnline(true);
    await signIn(backend.chw.email);
    await advanceTime();
    expect(backend.listRecords('patient')).toHaveLength(2);
  });

  test("signing out with nothing to send erases the user's records", async () => {
    const { services } = await renderApp({ records: { patient: [buildPatient()] } });
    await signOut();
    expect(await withChwWorkspace(services, ({ database }) => database.$count(patients).then(Number))).toBe(
      0,
    );
  });

  test("the next user neither sees nor sends the previous user's records", async () => {
    const { backend, setOnline } = await renderWithUnsentPatients();
    await openTab('Patients');
    await signOut();
    await setOnline(true);
    await signIn(backend.createUser().email);
    await openTab('Patients');
    expect(await screen.findByText('No patients yet')).toBeOnTheScreen();
    expect(backend.listRecords('patient')).toEqual([]);
  });

  test('an expired session asks for sign-in and keeps the outbox', async () => {
    const { backend, setOnline } = await renderWithUnsentPatients();
    backend.revokeSessions(backend.chw.id);
    await setOnline(true);
    await screen.findByText('Your session has ended. Sign in again.');
    await signIn(backend.chw.email);
    await advanceTime();
    expect(backend.listRecords('patient')).toHaveLength(1);
  });

  test('screenshots are blocked while someone is signed in', async () => {
    const { services } = await renderApp();
    expect(services.screenCapture.block).toHaveBeenCalledTimes(1);
  });

  test('a database that fails to open offers a way back', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const { services, restart } = await renderApp();
    jest.spyOn(services.sqlDriver, 'openDatabase').mockRejectedValueOnce(new Error('I/O error'));
    await restart();
    await press('Try again');
    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('the PIN lock', () => {
  async function enterPin(pin: string) {
    for (const digit of pin) await press(digit);
  }

  async function setPin() {
    await press(/Protect patient records/);
    await enterPin('2468');
    await enterPin('2468');
  }

  async function renderLocked() {
    const app = await renderWithUnsentPatients();
    await setPin();
    await app.restart();
    return app;
  }

  test('a launch hides the app until the PIN is entered', async () => {
    await renderLocked();
    expect(screen.queryByRole('tab')).toBeNull();
    await enterPin('2468');
    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  test('a wrong PIN gets a message', async () => {
    await renderLocked();
    await enterPin('1111');
    expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
  });

  test('two different entries set no PIN', async () => {
    await renderApp();
    await press(/Protect patient records/);
    await enterPin('2468');
    await enterPin('1357');
    expect(screen.getByText('The PINs did not match. Start again.')).toBeOnTheScreen();
  });

  test.each([
    [BACKGROUND_TIMEOUT_MS - 1, false],
    [BACKGROUND_TIMEOUT_MS, true],
  ])('after %i ms in the background, the lock shows: %p', async (elapsedMs, expected) => {
    const setAppState = mockAppState();
    const { clock } = await renderApp();
    await setPin();
    await setAppState('background');
    clock.advance(elapsedMs);
    await setAppState('active');
    expect(screen.queryByText('Enter your PIN') !== null).toBe(expected);
  });

  test('a forgotten PIN is replaced by signing in, with no record lost', async () => {
    const { backend, setOnline } = await renderLocked();
    await press('Forgot PIN?');
    await press('Sign in');
    await setOnline(true);
    await signIn(backend.chw.email);
    await screen.findByRole('tab', { name: 'Today' });
    expect(backend.listRecords('patient')).toHaveLength(1);
  });
});

describe('the profile', () => {
  async function openProfile(routes = {}) {
    const app = await renderApp({ routes });
    await openTab('More');
    await press(/Grace Wanjiru/);
    return app;
  }

  async function changePassword(currentPassword: string) {
    await openProfile();
    await press('Change password');
    await typeText('Current password', currentPassword);
    await typeText('New password', 'a longer passphrase');
    await press('Save');
  }

  test('a new name is saved to the server', async () => {
    const bodies: unknown[] = [];
    await openProfile({ 'PATCH /me': async (request: Request) => (bodies.push(await request.json()), {}) });
    await typeText('Your name', ' Grace Otieno ');
    await press('Save');
    expect(bodies).toEqual([{ fullName: 'Grace Otieno' }]);
  });

  test('leaving with a changed name asks first', async () => {
    await openProfile();
    await typeText('Your name', 'Grace Otieno');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('the right current password changes the password', async () => {
    await changePassword(FAKE_PASSWORD);
    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  test('a wrong current password gets a message beside its field', async () => {
    await changePassword('not the password');
    expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
  });

  test('an empty current password is asked for, not called wrong', async () => {
    await changePassword('');
    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  test('a language chosen offline is saved to the profile after reconnecting', async () => {
    const bodies: unknown[] = [];
    const routes = { 'PATCH /me': async (request: Request) => (bodies.push(await request.json()), {}) };
    const { setOnline } = await renderApp({ routes });
    await setOnline(false);
    await openTab('More');
    await press(/English/);
    await press('Kiswahili', 'radio');
    await setOnline(true);
    await advanceTime();
    expect(bodies).toEqual([{ language: 'sw' }]);
  });
});
