import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import type { RecordLists } from '@/lib/sync/serverChanges';
import { buildDashboard, buildIssuedInvite, buildManagedUser } from '@/test/adminResponses';
import { ADMIN_ID, buildFacility, buildPatient, CHW_ID } from '@/test/factories';
import { ADMIN, CHW_PATH, createErrorResponse, createRecordingRoute, renderAdmin } from '@/test/renderAdmin';
import { advanceTime, openTab, press, pressInDialog, renderApp, typeText } from '@/test/renderApp';
import type { RouteHandlers } from '@/test/services';

describe('invites', () => {
  async function sendInvite(route: RouteHandlers[string]) {
    const app = await renderAdmin({ 'POST /invites': route });
    await openTab('CHWs');
    await press('Invite CHW');
    await typeText('Full name', 'Faith Akinyi');
    await typeText('Email', 'Faith@example.org ');
    await press('Send invite');
    return app;
  }

  async function openInvite(action: string, route: RouteHandlers[string]) {
    const invite = buildIssuedInvite();
    await renderAdmin({
      'GET /invites': () => ({ invites: [invite] }),
      [`POST /invites/${invite.id}/${action}`]: route,
    });
    await openTab('CHWs');
    await press(/Faith Akinyi/);
  }

  test('the code can be shared', async () => {
    const { services } = await sendInvite(() => buildIssuedInvite());
    await press('Share code');
    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('K7QM-4XRT-9BWD'));
  });

  test('an unsent mail tells the admin to share the code', async () => {
    await sendInvite(() => buildIssuedInvite({ mailQueued: false }));
    expect(await screen.findByText(/The email could not be sent/)).toBeOnTheScreen();
  });

  test('resending shows the new code', async () => {
    await openInvite('resend', () => buildIssuedInvite({ code: 'NEW1-NEW2-NEW3' }));
    await press('Send a new code');
    expect(await screen.findByText('NEW1-NEW2-NEW3')).toBeOnTheScreen();
  });

  test('revoking is sent after a confirmation', async () => {
    const route = createRecordingRoute();
    await openInvite('revoke', route);
    await press('Revoke invite');
    await pressInDialog('Revoke invite');
    expect(route.calls).toHaveLength(1);
  });
});

describe("a CHW's account", () => {
  async function openChw(user = buildManagedUser(), routes: RouteHandlers = {}, records: RecordLists = {}) {
    const app = await renderAdmin({ [`GET ${CHW_PATH}`]: () => user, ...routes }, records);
    await openTab('CHWs');
    await press(/Grace Wanjiru/);
    return app;
  }

  async function chooseRecipient() {
    await press(/^Move to/);
    await press(/Naomi Achieng/, 'radio');
  }

  async function openDeactivatedChw() {
    const user = buildManagedUser({ id: randomUUID(), fullName: 'Samuel Okoth', status: 'inactive' });
    await renderApp({
      user: 'admin',
      prepare: (backend) => backend.createUser({ ...user, email: 'samuel@example.org' }),
      routes: {
        'GET /dashboard': () => buildDashboard(),
        'GET /users': () => ({ users: [user, ADMIN] }),
        'GET /invites': () => ({ invites: [] }),
        [`GET /users/${user.id}`]: () => user,
      },
    });
    await openTab('CHWs');
    await press(/Samuel Okoth/);
  }

  test("a new task from a deactivated CHW's list asks for an assignee", async () => {
    await openDeactivatedChw();
    await press('Tasks');
    await press('New task');
    await press('Save');
    expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
  });

  test("a new patient from a deactivated CHW's list asks for a CHW", async () => {
    await openDeactivatedChw();
    await press('Patients');
    await press('Register first patient');
    await press('Female', 'radio');
    await press('Save');
    expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
  });

  test('the list warns about a CHW not synced for 7 days', async () => {
    const users = [buildManagedUser({ lastSyncedAt: '2026-01-03T09:00:00.000Z' }), ADMIN];
    await renderAdmin({ 'GET /users': () => ({ users }) });
    await openTab('CHWs');
    expect(await screen.findByText('1 CHW has not synced for 7 days')).toBeOnTheScreen();
  });

  test('deactivating a CHW with patients leads through reassignment', async () => {
    const deactivation = createRecordingRoute({});
    await openChw(buildManagedUser({ assignedPatientCount: 2 }), {
      [`POST ${CHW_PATH}/reassign-patients`]: () => ({ reassignedCount: 2 }),
      [`POST ${CHW_PATH}/deactivate`]: deactivation,
    });
    await press('Deactivate');
    await pressInDialog('Reassign patients');
    await chooseRecipient();
    await press('Reassign 2 patients');
    expect(deactivation.calls).toHaveLength(0);
    await pressInDialog('Deactivate');
    expect(deactivation.calls).toHaveLength(1);
  });

  test('only the chosen patients are reassigned', async () => {
    const patients = [buildPatient(), buildPatient({ givenName: 'Zawadi' })];
    const route = createRecordingRoute({ reassignedCount: 1 });
    await openChw(undefined, { [`POST ${CHW_PATH}/reassign-patients`]: route }, { patient: patients });
    await press('Reassign patients');
    await chooseRecipient();
    await press('Choose patients', 'radio');
    await press(/Zawadi/, 'checkbox');
    await press('Reassign 1 patient');
    expect(route.calls).toEqual([{ toChwId: ADMIN_ID, patientIds: [patients[1]!.id] }]);
  });

  test('demoting the last admin shows why it was refused', async () => {
    await openChw(buildManagedUser({ role: 'admin' }), {
      [`POST ${CHW_PATH}/change-role`]: () => createErrorResponse(409, 'last_admin'),
    });
    await press('Make CHW');
    await pressInDialog('Make CHW');
    expect(await screen.findByText('The organization needs at least one active admin.')).toBeOnTheScreen();
  });

  test('an inactive CHW can be reactivated', async () => {
    const route = createRecordingRoute({});
    await openChw(buildManagedUser({ status: 'inactive' }), { [`POST ${CHW_PATH}/reactivate`]: route });
    await press('Reactivate');
    expect(route.calls).toHaveLength(1);
  });

  test('a reset code is shown to the admin', async () => {
    await openChw(undefined, { [`POST ${CHW_PATH}/reset-code`]: () => buildIssuedInvite() });
    await press('Get a password reset code');
    expect(await screen.findByText('K7QM-4XRT-9BWD')).toBeOnTheScreen();
  });

  test('offline, account changes need a connection', async () => {
    const { setOnline } = await openChw();
    await setOnline(false);
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Deactivate' })).toBeNull();
  });
});

describe('facilities', () => {
  async function openFacilities(records: RecordLists = {}) {
    const app = await renderAdmin({}, records);
    await openTab('More');
    await press('Facilities');
    return app;
  }

  test('a new facility syncs with its receiver', async () => {
    const { backend } = await openFacilities();
    await press('Add facility');
    await typeText('Facility name', 'Rabuor Health Centre');
    await typeText('Village or area', 'Rabuor');
    await press('Add receiver');
    await press(/Grace Wanjiru/, 'radio');
    await press('Save');
    await advanceTime(1_500);
    expect(backend.listRecords('facility')).toMatchObject([
      { name: 'Rabuor Health Centre', receiverIds: [CHW_ID] },
    ]);
  });

  test('an archived facility is kept', async () => {
    const { backend } = await openFacilities({ facility: [buildFacility()] });
    await press(/Kibera Health Centre/);
    await press('Archive');
    await pressInDialog('Archive');
    await advanceTime(1_500);
    expect(backend.listRecords('facility')).toMatchObject([{ archived: true }]);
  });
});
