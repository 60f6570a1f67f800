import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildFacility,
  buildPatient,
  buildReferral,
  buildScreening,
  buildTask,
  CHW_ID,
} from '@/test/factories';
import {
  chooseAction,
  fillIdentity,
  openAdminList,
  openList,
  openPatient,
  patient,
  patientId,
  saveWithConsent,
  searchPatients,
  SYNC_DELAY_MS,
} from '@/test/patientScreens';
import { advanceTime, press, pressInDialog, typeText } from '@/test/renderApp';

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
