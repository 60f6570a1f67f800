import { screen } from '@testing-library/react-native';

import { buildActivityEntry, buildDashboard } from '@/test/adminResponses';
import { buildPatient, CHW_ID } from '@/test/factories';
import { createErrorResponse, createRecordingRoute, renderAdmin } from '@/test/renderAdmin';
import { advanceTime, openTab, pickDate, press } from '@/test/renderApp';

describe('the dashboard', () => {
  const routes = {
    'GET /dashboard': () => buildDashboard({ screeningsDone: 1486, tasksDue: 701, tasksDone: 603 }),
  };

  test('an organization with no work shows "No activity yet"', async () => {
    await renderAdmin();
    expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
  });

  test('a rate shows its numerator and denominator', async () => {
    await renderAdmin(routes);
    expect(await screen.findByText('86%')).toBeOnTheScreen();
    expect(screen.getByText('603 of 701')).toBeOnTheScreen();
  });

  test('choosing 90 days requests that range', async () => {
    const route = createRecordingRoute(buildDashboard());
    await renderAdmin({ 'GET /dashboard': route });
    await press('90 days', 'radio');
    expect(route.calls.at(-1)).toEqual({ rangeDays: '90' });
  });

  test('"See all" ranks every CHW', async () => {
    await renderAdmin(routes);
    await press('See all');
    expect(await screen.findByRole('button', { name: /Grace Wanjiru.*1,486/ })).toBeOnTheScreen();
  });

  test('after an offline restart, the last figures show with their age', async () => {
    const { setOnline, restart } = await renderAdmin(routes);
    await setOnline(false);
    await restart();
    expect(await screen.findByText('603 of 701')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });

  test('a server error offers a retry', async () => {
    await renderAdmin({ 'GET /dashboard': () => createErrorResponse(500, 'server_error') });
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  const patientFields = {
    id: 'id',
    patientId: 'id',
    patientName: 'Amina Okoro',
    chwName: 'Grace',
    urgency: 'urgent',
  };
  test.each([
    [
      'overdueReferralCount',
      /past follow-up/,
      'overdue-referrals',
      { ...patientFields, facilityName: 'Clinic', followUpDate: '2026-01-08' },
      'Follow-up was due 8 January',
    ],
    [
      'unreferredScreeningCount',
      /no referral/,
      'unreferred-screenings',
      { ...patientFields, redFlags: ['veryHighBloodPressure'], performedAt: '2026-01-08T09:00:00.000Z' },
      'Very high blood pressure',
    ],
    [
      'unsyncedChwCount',
      /not synced/,
      'unsynced-chws',
      { id: 'id', fullName: 'Esther Njeri', area: null, lastSyncedAt: null },
      'Never synced',
    ],
  ])('%s opens its list', async (countName, label, path, item, expectedText) => {
    await renderAdmin({
      'GET /dashboard': () => buildDashboard({}, { [countName]: 1 }),
      [`GET /dashboard/${path}`]: () => ({ items: [item], nextCursor: null }),
    });
    await press(label);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the activity log', () => {
  test('an entry opens its record', async () => {
    const patient = buildPatient();
    const page = { items: [buildActivityEntry({ entityId: patient.id })], nextCursor: null };
    await renderAdmin({ 'GET /activity': () => page }, { patient: [patient] });
    await openTab('Activity');
    await press(/Grace Wanjiru registered Amina Okoro/);
    expect(await screen.findByRole('heading', { name: 'Amina Okoro' })).toBeOnTheScreen();
  });

  test('the filters are sent together', async () => {
    const route = createRecordingRoute({ items: [], nextCursor: null });
    await renderAdmin({ 'GET /activity': route });
    await openTab('Activity');
    await press('Person');
    await press('Grace Wanjiru', 'radio');
    await press('Action');
    await press('Exported', 'radio');
    await press('Date');
    await pickDate('From', '2026-01-05');
    expect(route.calls.at(-1)).toEqual({
      userId: CHW_ID,
      action: 'exported',
      startDate: '2026-01-05',
      endDate: '2026-01-12',
    });
  });
});

describe('exports', () => {
  const backgroundExport = {
    id: 'id',
    format: 'csv',
    fileName: 'large.csv',
    status: 'running',
    rowCount: 9000,
    writtenRowCount: 0,
  };

  async function startBackgroundExport(laterState: object) {
    const app = await renderAdmin({
      'POST /exports': () => Response.json(backgroundExport, { status: 202 }),
      'GET /exports/id': () => ({ ...backgroundExport, ...laterState }),
    });
    await press('Export reports');
    await press('Export and share');
    await advanceTime(2_000);
    return app;
  }

  test('a small export is shared at once, named for its range', async () => {
    const { services } = await renderAdmin({
      'POST /exports': () => new Response('id', { headers: { 'Content-Type': 'text/csv' } }),
    });
    await press('Export reports');
    await press('Export and share');
    expect(services.sharing.shareBytes.mock.lastCall[0]).toEqual({
      name: 'hodi-screenings-2025-12-14-to-2026-01-12.csv',
      mimeType: 'text/csv',
    });
  });

  test('a large export shows its progress', async () => {
    await startBackgroundExport({ writtenRowCount: 4500 });
    expect(await screen.findByText('4,500 of 9,000')).toBeOnTheScreen();
  });

  test("a finished large export is downloaded with the admin's token", async () => {
    const { services } = await startBackgroundExport({ status: 'ready' });
    await press('Share');
    expect(services.sharing.shareDownload).toHaveBeenCalledWith(
      { name: 'large.csv', mimeType: 'text/csv' },
      'https://api.test/exports/id/file',
      {
        Authorization: expect.stringMatching(/^Bearer (?!undefined)/),
      },
    );
  });

  test('a failed large export says so', async () => {
    await startBackgroundExport({ status: 'failed' });
    expect(await screen.findByText('The export failed. Try again.')).toBeOnTheScreen();
  });

  test('offline, an export needs a connection', async () => {
    const { setOnline } = await renderAdmin();
    await press('Export reports');
    await setOnline(false);
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});
