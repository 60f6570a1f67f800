import { screen } from '@testing-library/react-native';

import type { RecordLists } from '@/lib/sync/serverChanges';
import { fillIdentity, patient, saveWithConsent, SYNC_DELAY_MS, YEAR_MS } from '@/test/patientScreens';
import { advanceTime, openTab, pickDate, press, renderApp, typeText } from '@/test/renderApp';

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
