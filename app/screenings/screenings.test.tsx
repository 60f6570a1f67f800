import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Patient, Screening } from '@/lib/records';
import { ADMIN_ID, buildFacility, buildPatient, buildScreening } from '@/test/factories';
import { advanceTime, openTab, pickDate, press, pressInDialog, renderApp, typeText } from '@/test/renderApp';

const adult = buildPatient({ givenName: 'Grace', dob: '1967-06-01' });
const youngWoman = buildPatient({ givenName: 'Grace', dob: '1999-06-01' });
const toddler = buildPatient({ givenName: 'Grace', dob: '2024-07-01' });
const SYNC_DELAY_MS = 10_000;

function renderWithPatient(patient: Patient, screenings: Partial<Screening>[] = []) {
  const screening = screenings.map((overrides) => buildScreening({ patientId: patient.id, ...overrides }));
  return renderApp({ records: { patient: [patient], facility: [buildFacility()], screening } });
}

async function pickPatientToScreen() {
  await press('Screen');
  await press(/Grace/);
}

async function openForm(patient: Patient, screenings: Partial<Screening>[] = []) {
  const app = await renderWithPatient(patient, screenings);
  await pickPatientToScreen();
  await press(/Suggested/);
  return app;
}

async function openAdultMeasurements(screenings: Partial<Screening>[] = []) {
  const app = await openForm(adult, screenings);
  await press('Next');
  return app;
}

async function openPatient(patient: Patient, screenings: Partial<Screening>[]) {
  const app = await renderWithPatient(patient, screenings);
  await openTab('Patients');
  await press(/Grace/);
  return app;
}

async function openSavedScreening(overrides: Partial<Screening>) {
  const app = await openPatient(adult, [overrides]);
  await press(/General adult/);
  return app;
}

function getAnswer(question: string, option: string) {
  return within(screen.getByLabelText(question)).getByRole('radio', { name: option });
}

async function answer(question: string, option: string) {
  await fireEvent.press(getAnswer(question, option));
  await advanceTime();
}

async function listSyncedScreenings({ backend }: Awaited<ReturnType<typeof renderApp>>) {
  await advanceTime(SYNC_DELAY_MS);
  return backend.listRecords('screening');
}

describe('choosing a form', () => {
  test('a toddler is suggested the child form', async () => {
    await renderWithPatient(toddler);
    await pickPatientToScreen();
    expect(screen.getByRole('button', { name: /Child under 5.*Suggested/ })).toBeOnTheScreen();
  });

  test('the adult form for a toddler warns first', async () => {
    await renderWithPatient(toddler);
    await pickPatientToScreen();
    await press(/General adult/);
    expect(screen.getByText('This patient is under 5 years old.')).toBeOnTheScreen();
  });

  test('back-dating an open adult form to before the fifth birthday warns', async () => {
    await openForm({ ...toddler, dob: '2021-01-10' });
    await press('Next');
    await press('Next');
    await pickDate('Date of visit', '2026-01-08');
    expect(screen.getByText('This patient is under 5 years old.')).toBeOnTheScreen();
  });

  test('a back-dated visit is saved on its date', async () => {
    const app = await renderWithPatient(adult);
    await pickPatientToScreen();
    await pickDate('Date of visit', '2026-01-08');
    await press(/Suggested/);
    await press('None of these');
    await press('Next');
    await press('Save');
    expect(await listSyncedScreenings(app)).toMatchObject([
      { performedAt: expect.stringContaining('2026-01-08') },
    ]);
  });
});

describe('the adult form', () => {
  test('weight 70 and height 1,75 show BMI 22.9', async () => {
    await openAdultMeasurements();
    await typeText('Weight', '70');
    await typeText('Height', '1,75');
    expect(screen.getByText('22.9')).toBeOnTheScreen();
  });

  test('height 175 gets a message that names the unit', async () => {
    await openAdultMeasurements();
    await typeText('Height', '175');
    expect(screen.getByText('Enter this in m. Did you mean 1.75 m?')).toBeOnTheScreen();
  });

  test('a value below the range blocks the next step', async () => {
    await openAdultMeasurements();
    await typeText('Systolic', '17');
    await press('Next');
    expect(screen.getByText('Enter 40 to 300 mmHg.')).toBeOnTheScreen();
  });

  test('a red flag stays in view on the next step', async () => {
    await openAdultMeasurements();
    await typeText('Systolic', '170');
    await press('Next');
    expect(screen.getByText('1 red flag · Urgent')).toBeOnTheScreen();
  });

  test('a red flag is announced as it appears', async () => {
    await openAdultMeasurements();
    await typeText('Systolic', '170');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Very high blood pressure');
  });

  test('an advisory offers no referral', async () => {
    await openAdultMeasurements();
    await typeText('Systolic', '145');
    expect(screen.getByText('Raised blood pressure')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create referral?' })).toBeNull();
  });

  test('the inline prompt saves the screening', async () => {
    const app = await openAdultMeasurements();
    await typeText('Systolic', '170');
    await press('Create referral?');
    expect(await listSyncedScreenings(app)).toMatchObject([
      { values: { systolicBp: 170 }, redFlags: ['veryHighBloodPressure'], urgency: 'urgent' },
    ]);
  });

  test('the prompt after saving opens a referral with the findings', async () => {
    await openAdultMeasurements();
    await typeText('Systolic', '170');
    await press('Save');
    await press('Create referral');
    expect(await screen.findByDisplayValue(/Very high blood pressure/)).toBeOnTheScreen();
  });

  test('an empty form is not saved', async () => {
    await openAdultMeasurements();
    await press('Next');
    await press('Save');
    expect(screen.getByText('Answer at least one question.')).toBeOnTheScreen();
  });

  test('the previous reading shows beside its measurement', async () => {
    await openAdultMeasurements([{ values: { weightKg: 70 } }]);
    expect(screen.getByText(/^Last: 70 /)).toBeOnTheScreen();
  });

  test('an implausible jump asks before saving', async () => {
    await openAdultMeasurements([{ values: { weightKg: 70 } }]);
    await typeText('Weight', '170');
    await press('Save');
    expect(screen.getByText('Weight was 70 kg last time and is now 170 kg.')).toBeOnTheScreen();
  });

  test('a half-filled form survives a restart', async () => {
    const app = await openAdultMeasurements();
    await typeText('Systolic', '132');
    await app.restart();
    await pickPatientToScreen();
    expect(await screen.findByLabelText('Systolic')).toHaveDisplayValue('132');
  });

  test('continuing on Maternal keeps a danger sign', async () => {
    await openForm(youngWoman);
    await answer('Signs of a stroke', 'Yes');
    await answer('Pregnant, or gave birth in the last 6 weeks', 'Yes');
    await press('Continue on Maternal');
    expect(screen.getByRole('heading', { name: 'Maternal' })).toBeOnTheScreen();
    expect(getAnswer('Signs of a stroke', 'Yes')).toBeChecked();
  });
});

describe('the child form', () => {
  test('unanswered danger signs block the next step', async () => {
    await openForm(toddler);
    await press('Next');
    expect(screen.getAllByText('Answer this question.')).toHaveLength(7);
  });

  test('an emergency is saved without the required fields', async () => {
    const app = await openForm(toddler);
    await answer('Fits (convulsions)', 'Yes');
    await press('Create referral?');
    expect(await listSyncedScreenings(app)).toMatchObject([
      { values: { convulsions: true }, urgency: 'emergency' },
    ]);
  });

  test('"Could not measure" is stored as null', async () => {
    const app = await openForm(toddler);
    await press('None of these');
    await press('Next');
    await answer('Fever', 'No');
    await answer('Cough or difficult breathing', 'No');
    await press('Next');
    await press('Could not measure', 'radio');
    await press('Save');
    expect(await listSyncedScreenings(app)).toMatchObject([{ values: { muacCm: null } }]);
  });
});

describe('a saved screening', () => {
  const flagged: Partial<Screening> = {
    values: { systolicBp: 170 },
    redFlags: ['veryHighBloodPressure'],
    urgency: 'urgent',
  };

  test('an unreferred red flag offers a referral', async () => {
    await openSavedScreening(flagged);
    expect(screen.getByRole('button', { name: 'Create referral' })).toBeOnTheScreen();
  });

  test('a correction replaces the value and its red flag', async () => {
    const app = await openSavedScreening(flagged);
    await press('Change answers');
    await press('Next');
    await typeText('Systolic', '120');
    await press('Save');
    expect(await listSyncedScreenings(app)).toMatchObject([{ values: { systolicBp: 120 }, redFlags: [] }]);
  });

  test('a correction to pregnant applies the maternal limits', async () => {
    const app = await openPatient(youngWoman, [{ values: { systolicBp: 145 } }]);
    await press(/General adult/);
    await press('Change answers');
    await answer('Pregnant, or gave birth in the last 6 weeks', 'Yes');
    await press('Continue on Maternal');
    await press('Pregnant', 'radio');
    await press('None of these');
    await press('Next');
    await press('Save');
    expect(await listSyncedScreenings(app)).toMatchObject([
      { templateId: 'maternal', values: { systolicBp: 145 }, redFlags: ['highBloodPressure'] },
    ]);
  });

  test("an inactive patient's red flag offers no referral", async () => {
    await renderWithPatient({ ...adult, active: false }, [flagged]);
    await openTab('Patients');
    await press(/^Inactive/, 'radio');
    await press(/Grace/);
    await press(/General adult/);
    expect(screen.getByText('Very high blood pressure')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create referral' })).toBeNull();
  });

  test('marking it as entered in error keeps the record', async () => {
    const app = await openSavedScreening(flagged);
    await press('Mark as entered in error');
    await pressInDialog('Mark as entered in error');
    expect(await listSyncedScreenings(app)).toMatchObject([
      { values: { systolicBp: 170 }, enteredInError: true },
    ]);
  });

  test("another user's screening cannot be corrected", async () => {
    await openSavedScreening({ performedBy: ADMIN_ID });
    expect(screen.getByText('Form version 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Change answers' })).toBeNull();
  });
});

describe('trends', () => {
  test('the blood pressure chart reads out its valid readings', async () => {
    await openPatient(adult, [
      { values: { systolicBp: 150, diastolicBp: 90 }, performedAt: '2026-01-02T12:00:00.000Z' },
      {
        values: { systolicBp: 250, diastolicBp: 90 },
        performedAt: '2026-01-05T12:00:00.000Z',
        enteredInError: true,
      },
      { values: { systolicBp: 170, diastolicBp: 96 }, performedAt: '2026-01-09T12:00:00.000Z' },
    ]);
    expect(
      await screen.findByRole('img', {
        name: /^Blood pressure over time: [^;]*150\/90 mmHg; [^;]*170\/96 mmHg$/,
      }),
    ).toBeOnTheScreen();
  });

  test("a child's weight is charted for age", async () => {
    await openPatient(toddler, [{ templateId: 'child_under_5', values: { weightKg: 10 } }]);
    expect(await screen.findByRole('img', { name: /^Weight for age/ })).toBeOnTheScreen();
  });
});
