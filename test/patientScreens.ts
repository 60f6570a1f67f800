import type { RecordLists } from '@/lib/sync/serverChanges';
import { buildPatient } from '@/test/factories';
import type { FakeBackend } from '@/test/fakes/backend';
import { advanceTime, openTab, press, renderApp, typeText } from '@/test/renderApp';

export const SYNC_DELAY_MS = 10_000;
const TYPING_PAUSE_MS = 500;
export const YEAR_MS = 365 * 24 * 60 * 60_000;

export const patient = buildPatient({ phone: '+254700000042', householdHead: 'John Okoro' });
export const patientId = patient.id;

export async function openList(records: RecordLists = {}, prepare?: (backend: FakeBackend) => void) {
  const app = await renderApp({ records, prepare });
  await openTab('Patients');
  return app;
}

export async function openPatient(records: RecordLists = {}) {
  const app = await openList({ patient: [patient], ...records });
  await press(/Amina Okoro/);
  return app;
}

export async function openAdminList(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({ user: 'admin', ...options });
  await openTab('More');
  await press('Patients');
  return app;
}

export async function searchPatients(text: string) {
  await typeText('Search by name or ID', text);
  await advanceTime(TYPING_PAUSE_MS);
}

export async function fillIdentity(givenName = 'Halima', familyName = 'Yusuf', years = '26') {
  await typeText('Given name', givenName);
  await typeText('Family name', familyName);
  await press('Female', 'radio');
  await typeText('Age in years', years);
  await advanceTime(TYPING_PAUSE_MS);
}

export async function saveWithConsent() {
  await press(/gives consent/, 'checkbox');
  await press('Save');
  await advanceTime(SYNC_DELAY_MS);
}

export async function chooseAction(name: string) {
  await press('More actions');
  await press(name);
}
