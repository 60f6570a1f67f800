import { screen } from '@testing-library/react-native';

import { updatePatient } from '@/lib/patients/commands';
import { SYNC_INTERVAL_MS } from '@/lib/sync/engine';
import { buildPatient, buildPatientDetails } from '@/test/factories';
import { withChwWorkspace } from '@/test/phoneRecords';
import { advanceTime, press, pressInDialog, renderApp } from '@/test/renderApp';
import { openSyncScreen, renderWithUnsentPatients } from '@/test/syncScreens';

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
