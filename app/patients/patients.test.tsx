import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { RecordLists } from '@/lib/sync/serverChanges';
import {
  buildFacility,
  buildPatient,
  buildReferral,
  buildScreening,
  buildTask,
  CHW_ID,
} from '@/test/factories';
import type { FakeBackend } from '@/test/fakes/backend';
import { advanceTime, openTab, pickDate, press, pressInDialog, renderApp, typeText } from '@/test/renderApp';

const SYNC_DELAY_MS = 10_000;
const TYPING_PAUSE_MS = 500;
const YEAR_MS = 365 * 24 * 60 * 60_000;

const patient = buildPatient({ phone: '+254700000042', householdHead: 'John Okoro' });
const patientId = patient.id;

async function openList(records: RecordLists = {}, prepare?: (backend: FakeBackend) => void) {
  const app = await renderApp({ records, prepare });
  await openTab('Patients');
  return app;
}

async function openPatient(records: RecordLists = {}) {
  const app = await openList({ patient: [patient], ...records });
  await press(/Amina Okoro/);
  return app;
}

async function openAdminList(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp({ user: 'admin', ...options });
  await openTab('More');
  await press('Patients');
  return app;
}

async function searchPatients(text: string) {
  await typeText('Search by name or ID', text);
  await advanceTime(TYPING_PAUSE_MS);
}

async function fillIdentity(givenName = 'Halima', familyName = 'Yusuf', years = '26') {
  await typeText('Given name', givenName);
  await typeText('Family name', familyName);
  await press('Female', 'radio');
  await typeText('Age in years', years);
  await advanceTime(TYPING_PAUSE_MS);
}

async function saveWithConsent() {
  await press(/gives consent/, 'checkbox');
  await press('Save');
  await advanceTime(SYNC_DELAY_MS);
}

async function chooseAction(name: string) {
  await press('More actions');
  await press(name);
}

describe('the list', () => {
  it('offers to register the first patient when it is empty', async () => {
    await openList();
    expect(await screen.findByRole('button', { name: 'Register first patient' })).toBeOnTheScreen();
  });

  it('shows progress instead while the first sync is unfinished', async () => {
    await openList({}, (backend) => (backend.controls.fault = 'unreachable'));
    expect(screen.getByLabelText('Downloading your records')).toBeOnTheScreen();
    expect(screen.queryByText('Register first patient')).toBeNull();
  });

  it('narrows to an accented name that is typed in plain letters', async () => {
    await openList({ patient: [patient, buildPatient({ givenName: 'Ọláyínká' })] });
    await searchPatients('olayinka');
    expect(await screen.findByText('Ọláyínká Okoro')).toBeOnTheScreen();
    expect(screen.queryByText('Amina Okoro')).toBeNull();
  });

  it('finds the last of 5,500 patients', async () => {
    const others = Array.from({ length: 5_499 }, () => buildPatient());
    await openList({ patient: [...others, buildPatient({ givenName: 'Zawadi' })] });
    await screen.findByRole('radio', { name: 'Active · 5,500' });
    await searchPatients('zawadi');
    expect(await screen.findByText('Zawadi Okoro')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await openList({ patient: [patient] });
    await searchPatients('zzz');
    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('shows an inactive patient only under its filter', async () => {
    await openList({ patient: [{ ...patient, active: false }] });
    expect(await screen.findByText('No active patients')).toBeOnTheScreen();
    await press('Inactive · 1', 'radio');
    expect(await screen.findByText('Amina Okoro')).toBeOnTheScreen();
  });

  it.each([
    ['Red flag', { screening: [buildScreening({ patientId, urgency: 'urgent' })] }],
    ['Referred', { referral: [buildReferral({ patientId })] }],
  ])('shows the chip "%s"', async (label, records) => {
    await openList({ patient: [patient], ...records });
    expect(await screen.findByText(label)).toBeOnTheScreen();
  });
});

describe('registration', () => {
  async function openForm(records: RecordLists = {}) {
    const app = await renderApp({ records });
    await press('Register');
    return app;
  }

  it('is blocked without consent, with a message', async () => {
    const { backend } = await openForm();
    await fillIdentity();
    await press('Save');
    await advanceTime(SYNC_DELAY_MS);
    expect(screen.getByText('The patient must give consent before you save.')).toBeOnTheScreen();
    expect(backend.listRecords('patient')).toEqual([]);
  });

  it('while offline marks the patient as unsynced, with no ID', async () => {
    const { setOnline } = await openForm();
    await setOnline(false);
    await fillIdentity();
    await saveWithConsent();
    await press('Back');
    await openTab('Patients');
    expect(await screen.findByText('Kibera · ID after next sync')).toBeOnTheScreen();
    expect(screen.getByLabelText('Not synced yet')).toBeOnTheScreen();
  });

  it('stores an estimated age of 4 that reads 5 a year later', async () => {
    const { clock } = await openForm();
    await fillIdentity('Halima', 'Yusuf', '4');
    await saveWithConsent();
    expect(screen.getByText(/about 4 years/)).toBeOnTheScreen();
    clock.advance(YEAR_MS);
    await advanceTime(60_000);
    expect(screen.getByText(/about 5 years/)).toBeOnTheScreen();
  });

  it('stores an age in months as an approximate date of birth', async () => {
    const { backend } = await openForm();
    await fillIdentity();
    await press('Months', 'radio');
    await typeText('Age in months', '14');
    await saveWithConsent();
    expect(backend.listRecords('patient')).toMatchObject([{ dob: '2024-11-12', dobApproximate: true }]);
  });

  it('stores a picked date of birth', async () => {
    const { backend } = await openForm();
    await fillIdentity();
    await press('Date of birth', 'radio');
    await pickDate('Date of birth', '1999-06-01');
    await saveWithConsent();
    expect(backend.listRecords('patient')).toMatchObject([{ dob: '1999-06-01', estimatedAgeYears: null }]);
  });

  it('starts with the last used area', async () => {
    await openForm({ patient: [{ ...patient, area: 'Ahero' }] });
    expect(await screen.findByLabelText('Village or area')).toHaveDisplayValue('Ahero');
  });

  it('completes an area from those in use', async () => {
    await openForm({ patient: [{ ...patient, area: 'Ahero' }] });
    await typeText('Village or area', 'ah');
    await press('Ahero');
    expect(screen.getByLabelText('Village or area')).toHaveDisplayValue('Ahero');
  });

  it('asks before typed text is discarded', async () => {
    await openForm();
    await typeText('Given name', 'Halima');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('from the picker continues to the screening', async () => {
    await renderApp();
    await press('Screen');
    await press('Register first patient');
    await fillIdentity();
    await saveWithConsent();
    expect(await screen.findByText('General adult')).toBeOnTheScreen();
  });

  describe('of a likely duplicate', () => {
    async function enterDuplicate() {
      const app = await openForm({ patient: [patient] });
      await fillIdentity('Okorro', 'Aminah', '33');
      await screen.findByText('Already registered?');
      return app;
    }

    it('can open the match', async () => {
      await enterDuplicate();
      await press('Open');
      expect(await screen.findByRole('heading', { name: 'Amina Okoro' })).toBeOnTheScreen();
    });

    it('can dismiss the match', async () => {
      await enterDuplicate();
      await press('Different person');
      expect(screen.queryByText('Already registered?')).toBeNull();
    });

    it('is saved without an answer to the warning', async () => {
      const { backend } = await enterDuplicate();
      await saveWithConsent();
      expect(backend.listRecords('patient')).toHaveLength(2);
    });
  });
});

describe('the patient screen', () => {
  it('lists screenings, referrals and tasks', async () => {
    const facility = buildFacility();
    await openPatient({
      facility: [facility],
      screening: [buildScreening({ patientId })],
      referral: [buildReferral({ patientId, facilityId: facility.id })],
      task: [buildTask({ patientId })],
    });
    for (const name of [/General adult/, /Kibera Health Centre/, /Home visit/]) {
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('reveals the rest of a long timeline', async () => {
    await openPatient({ screening: Array.from({ length: 8 }, () => buildScreening({ patientId })) });
    await press('Show more');
    expect(screen.getAllByRole('button', { name: /General adult/ })).toHaveLength(8);
  });

  it('calls the patient', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openPatient();
    await press(/^Call/);
    expect(openUrl).toHaveBeenCalledWith('tel:+254700000042');
  });

  it('shows an edit after saving', async () => {
    await openPatient();
    await chooseAction('Edit patient');
    await typeText('Family name', 'Otieno');
    await press('Save');
    expect(await screen.findByRole('heading', { name: 'Amina Otieno' })).toBeOnTheScreen();
  });

  it('leads to the review when an edit conflicts', async () => {
    const { backend } = await openPatient();
    backend.seedRecords({ patient: [{ ...patient, familyName: 'Okafor', version: 2 }] });
    await chooseAction('Edit patient');
    await typeText('Family name', 'Otieno');
    await press('Save');
    await advanceTime(SYNC_DELAY_MS);
    await press('Edited elsewhere, review');
    expect(await screen.findByText('Otieno')).toBeOnTheScreen();
  });

  it.each([
    ['Deactivate and cancel tasks', 'cancelled'],
    ['Deactivate and keep tasks', 'pending'],
  ])('"%s" leaves the task %s', async (choice, status) => {
    const { backend } = await openPatient({ task: [buildTask({ patientId })] });
    await chooseAction('Deactivate');
    await press(choice);
    await advanceTime(SYNC_DELAY_MS);
    expect(backend.listRecords('patient')).toMatchObject([{ active: false }]);
    expect(backend.listRecords('task')).toMatchObject([{ status }]);
  });

  it('restores the actions after a reactivation', async () => {
    await openPatient();
    await chooseAction('Deactivate');
    await press('Deactivate');
    expect(screen.queryByRole('button', { name: 'New screening' })).toBeNull();
    await press('Reactivate');
    expect(await screen.findByRole('button', { name: 'New screening' })).toBeOnTheScreen();
  });

  it('offers a CHW neither deletion nor reassignment', async () => {
    await openPatient();
    await press('More actions');
    expect(screen.queryByText(/^(Delete|Reassign)$/)).toBeNull();
  });

  it('lists household members with their last visit', async () => {
    const head = buildPatient({ givenName: 'John' });
    await openPatient({ patient: [patient, head], screening: [buildScreening({ patientId: head.id })] });
    expect(
      await screen.findByRole('button', { name: /John Okoro.*Last visit: 5 January/ }),
    ).toBeOnTheScreen();
  });

  it("carries the household's fields over to a new member", async () => {
    const { area, phone, householdHead } = patient;
    const { backend } = await openPatient();
    await press('Add household member');
    await fillIdentity();
    await saveWithConsent();
    expect(backend.listRecords('patient').at(-1)).toMatchObject({
      givenName: 'Halima',
      area,
      phone,
      householdHead,
    });
  });
});

describe('an admin', () => {
  it('chooses the CHW of a new patient', async () => {
    const { backend } = await openAdminList({});
    await press('Register first patient');
    await fillIdentity();
    await typeText('Village or area', 'Ahero');
    await press(/^Assigned CHW/);
    await press(/Grace Wanjiru/, 'radio');
    await saveWithConsent();
    expect(backend.listRecords('patient')).toMatchObject([{ assignedChwId: CHW_ID }]);
  });

  it("sees a patient's CHW", async () => {
    await openAdminList({ records: { patient: [patient] } });
    await press(/Amina Okoro/);
    expect(await screen.findByText('Grace Wanjiru')).toBeOnTheScreen();
  });

  it('can start to reassign one patient', async () => {
    await openAdminList({ records: { patient: [patient] }, prepare: (backend) => backend.createUser() });
    await press(/Amina Okoro/);
    await chooseAction('Reassign');
    expect(await screen.findByRole('heading', { name: 'Reassign patients' })).toBeOnTheScreen();
  });

  it('deletes a patient who has no records', async () => {
    const { backend } = await openAdminList({ records: { patient: [patient] } });
    await press(/Amina Okoro/);
    await chooseAction('Delete');
    await pressInDialog('Delete');
    await advanceTime(SYNC_DELAY_MS);
    expect(backend.listRecords('patient')).toEqual([]);
  });

  it('is told why a screened patient cannot be deleted', async () => {
    await openAdminList({ records: { patient: [patient], screening: [buildScreening({ patientId })] } });
    await press(/Amina Okoro/);
    await press('More actions');
    expect(screen.getByText(/cannot be deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Delete/ })).toBeNull();
  });
});

describe('an admin of a large organization', () => {
  const history = { patient, screenings: [buildScreening({ patientId })], referrals: [], tasks: [] };

  function openDirectory(readHistory: () => unknown = () => history) {
    return openAdminList({
      prepare: (backend) => (backend.organization.scope = 'own'),
      routes: {
        'GET /directory/patients': ({ url }) => ({
          items: [url.includes('search=zawadi') ? buildPatient({ givenName: 'Zawadi' }) : patient],
          nextCursor: null,
        }),
        [`GET /directory/patients/${patientId}`]: readHistory,
      },
    });
  }

  it('searches the server', async () => {
    await openDirectory();
    await searchPatients('zawadi');
    expect(await screen.findByText('Zawadi Okoro')).toBeOnTheScreen();
  });

  it("keeps an opened patient's history for use offline", async () => {
    const { setOnline } = await openDirectory();
    await press(/Amina Okoro/);
    await screen.findByRole('button', { name: /General adult/ });
    await press('Back');
    await setOnline(false);
    await screen.findByText(/only the patients you have already opened/);
    await press(/Amina Okoro/);
    expect(await screen.findByRole('button', { name: /General adult/ })).toBeOnTheScreen();
  });

  it('is told when the opened patient no longer exists', async () => {
    await openDirectory(() => Response.json({ code: 'not_found', message: 'Not found.' }, { status: 404 }));
    await press(/Amina Okoro/);
    expect(await screen.findByText('Not on this phone')).toBeOnTheScreen();
  });
});
