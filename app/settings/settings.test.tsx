import { screen } from '@testing-library/react-native';

import { patients } from '@/lib/db/schema';
import { BACKGROUND_TIMEOUT_MS } from '@/lib/lock/pin';
import { registerPatient, updatePatient } from '@/lib/patients/commands';
import { SYNC_INTERVAL_MS } from '@/lib/sync/engine';
import { mockAppState } from '@/test/appState';
import { buildPatient, buildPatientDetails } from '@/test/factories';
import { FAKE_PASSWORD } from '@/test/fakes/backend';
import { withChwWorkspace } from '@/test/phoneRecords';
import { advanceTime, openTab, press, pressInDialog, renderApp, typeText } from '@/test/renderApp';
import { signIn, signOut } from '@/test/session';

async function renderWithUnsentPatients(givenNames = ['Amina']) {
  const app = await renderApp();
  await app.setOnline(false);
  await app.restart(() =>
    withChwWorkspace(app.services, async (workspace) => {
      for (const givenName of givenNames)
        await registerPatient(workspace, buildPatientDetails({ givenName }));
    }),
  );
  return app;
}

async function openSyncScreen() {
  await openTab('More');
  await press(/^Sync ./);
}

describe('sync triggers', () => {
  test('reconnecting sends the waiting records', async () => {
    const { backend, setOnline } = await renderWithUnsentPatients();
    await setOnline(true);
    await advanceTime();
    expect(backend.listRecords('patient')).toHaveLength(1);
  });

  test('launching with nothing to send makes one request', async () => {
    const { backend } = await renderApp();
    expect(backend.requests).toHaveLength(1);
  });

  test('an open app syncs again after 15 minutes', async () => {
    const { backend } = await renderApp();
    await advanceTime(SYNC_INTERVAL_MS);
    expect(backend.requests).toHaveLength(2);
  });

  test('a live update starts a sync', async () => {
    const { backend, services } = await renderApp();
    services.server.connectLive.mock.lastCall![1]();
    await advanceTime(1_500);
    expect(backend.requests).toHaveLength(2);
  });
});

describe('the sync screen', () => {
  async function renderWithRefusedPatient() {
    const app = await renderWithUnsentPatients();
    app.backend.controls.overrideResult = () => ({
      status: 422,
      code: 'validation_failed',
      fields: { phone: 'invalid_phone' },
    });
    await app.setOnline(true);
    await openSyncScreen();
    await press(/Amina Okoro/);
    app.backend.controls.overrideResult = null;
    return app;
  }

  test('offline, it lists the records that wait', async () => {
    await renderWithUnsentPatients();
    await openSyncScreen();
    expect(await screen.findByText('Amina Okoro')).toBeOnTheScreen();
  });

  test('"Sync now" sends the records after a failure', async () => {
    const { backend, setOnline } = await renderWithUnsentPatients();
    backend.controls.fault = 'server_error';
    await setOnline(true);
    await openSyncScreen();
    backend.controls.fault = null;
    await press('Sync now');
    expect(await screen.findByText('Everything on this phone is on the server.')).toBeOnTheScreen();
  });

  test('five failures show the error', async () => {
    const { backend, setOnline } = await renderWithUnsentPatients();
    backend.controls.fault = 'server_error';
    await setOnline(true);
    await openSyncScreen();
    for (let attempt = 0; attempt < 5; attempt++) await advanceTime(30_000);
    expect(screen.getByText('The server has a problem. Try again later.')).toBeOnTheScreen();
  });

  test("a refused record shows the reason in the user's words", async () => {
    await renderWithRefusedPatient();
    expect(screen.getAllByText(/Enter 7 to 15 digits/)).not.toHaveLength(0);
  });

  test('a refused record can be sent again', async () => {
    const { backend } = await renderWithRefusedPatient();
    await press('Try again');
    await advanceTime(1_500);
    expect(backend.listRecords('patient')).toHaveLength(1);
  });

  test('a refused record is discarded only after a confirmation', async () => {
    await renderWithRefusedPatient();
    await press('Discard');
    await pressInDialog('Discard');
    expect(await screen.findByText('Everything on this phone is on the server.')).toBeOnTheScreen();
  });

  test('a clock reset to 1970 shows a warning while offline', async () => {
    const { clock, setOnline, restart } = await renderApp();
    await setOnline(false);
    clock.set(0);
    await restart();
    expect(await screen.findByText("This phone's date or time is wrong")).toBeOnTheScreen();
  });
});

describe('a patient edited elsewhere', () => {
  async function openConflict() {
    const patient = buildPatient();
    const app = await renderApp({ records: { patient: [patient] } });
    app.backend.seedRecords({ patient: [{ ...patient, area: 'Ahero', version: 2 }] });
    await app.restart(() =>
      withChwWorkspace(app.services, (workspace) =>
        updatePatient(workspace, patient, buildPatientDetails({ phone: '0700000001' })),
      ),
    );
    await openSyncScreen();
    await press(/Edited elsewhere, review/);
    return app;
  }

  test('saving keeps the changes of both people', async () => {
    const { backend } = await openConflict();
    await press('Save');
    await advanceTime(1_500);
    expect(backend.listRecords('patient')).toMatchObject([{ area: 'Ahero', phone: '0700000001' }]);
  });

  test("choosing the saved value drops the user's change", async () => {
    const { backend } = await openConflict();
    await press(/^Empty/, 'radio');
    await press('Save');
    await advanceTime(1_500);
    expect(backend.listRecords('patient')).toMatchObject([{ phone: null, version: 2 }]);
  });
});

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
