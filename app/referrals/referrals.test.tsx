import { fireEvent, screen } from '@testing-library/react-native';

import type { SqlDriver } from '@/lib/db/driver';
import type { Referral } from '@/lib/records';
import type { RecordLists } from '@/lib/sync/serverChanges';
import {
  ADMIN_ID,
  buildFacility,
  buildPatient,
  buildReferral,
  buildScreening,
  buildTask,
  CHW_ID,
} from '@/test/factories';
import { advanceTime, openTab, press, renderApp, typeText } from '@/test/renderApp';

const WRITE_DURATION_MS = 500;

const patient = buildPatient();
const facility = buildFacility();
const screening = buildScreening({
  patientId: patient.id,
  values: { systolicBp: 170, diastolicBp: 96 },
  redFlags: ['veryHighBloodPressure'],
  urgency: 'urgent',
});
const referral = buildReferral({ patientId: patient.id, facilityId: facility.id, screeningId: screening.id });
const followUpTask = buildTask({ patientId: patient.id, referralId: referral.id, dueDate: '2026-01-14' });

/** Affects connections opened later. The returned function makes the next statement take `WRITE_DURATION_MS`. */
function instrumentDriver(driver: SqlDriver) {
  const openDatabase = driver.openDatabase.bind(driver);
  const beforeStatement = jest.fn();
  driver.openDatabase = async (name) => {
    const connection = await openDatabase(name);
    return {
      close: () => connection.close(),
      async execute(sql, params) {
        await beforeStatement();
        return connection.execute(sql, params);
      },
    };
  };
  return () =>
    void beforeStatement.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS)),
    );
}

async function navigateToForm() {
  await openTab('Referrals');
  await press('New referral');
  await press(/Amina Okoro/);
}

async function openForm(records: RecordLists = {}) {
  const app = await renderApp({ records: { patient: [patient], facility: [facility], ...records } });
  await navigateToForm();
  return app;
}

async function openReferral(overrides: Partial<Referral> = {}, records: RecordLists = {}) {
  const app = await renderApp({
    records: {
      patient: [patient],
      facility: [facility],
      screening: [screening],
      referral: [{ ...referral, ...overrides }],
      task: [followUpTask],
      ...records,
    },
  });
  await openTab('Referrals');
  if (overrides.status === 'completed') await press('Closed', 'radio');
  await press(/Amina Okoro/);
  return app;
}

function listStatusButtons() {
  return ['Mark received', 'Mark completed', 'Cancel referral'].filter((name) =>
    screen.queryByRole('button', { name }),
  );
}

describe('the referral form', () => {
  test('an urgent referral gets a follow-up task 2 days later', async () => {
    await openForm();
    await press('Urgent', 'radio');
    await typeText('Reason', 'Chest pain');
    await press('Create referral');
    expect(await screen.findByRole('button', { name: /Follow-up task.*Due 14 January/ })).toBeOnTheScreen();
  });

  test('three taps during a slow write make one referral and one task', async () => {
    const { backend, services, restart } = await renderApp({
      records: { patient: [patient], facility: [facility] },
    });
    let delayNextStatement = () => {};
    await restart(async () => (delayNextStatement = instrumentDriver(services.sqlDriver)));
    await navigateToForm();
    await typeText('Reason', 'Chest pain');
    const button = screen.getByRole('button', { name: 'Create referral' });
    delayNextStatement();
    for (let tapIndex = 0; tapIndex < 3; tapIndex++) {
      await fireEvent.press(button);
      await advanceTime(100);
    }
    await advanceTime(WRITE_DURATION_MS);
    await advanceTime(1500);
    expect([backend.listRecords('referral').length, backend.listRecords('task').length]).toEqual([1, 1]);
  });

  test("it starts from the patient's unreferred red flag", async () => {
    const { backend } = await openForm({ screening: [screening] });
    await press('Create referral');
    await advanceTime(1500);
    expect(backend.listRecords('referral')).toMatchObject([{ screeningId: screening.id, urgency: 'urgent' }]);
  });

  test('a blank reason is refused beside the field', async () => {
    await openForm();
    await typeText('Reason', '  ');
    await press('Create referral');
    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  test('with two facilities, one must be chosen', async () => {
    await openForm({ facility: [facility, buildFacility({ name: 'Ahero Hospital' })] });
    await press('Create referral');
    expect(await screen.findByText('Choose one.')).toBeOnTheScreen();
  });

  test('with only an archived facility, it says to ask the admin', async () => {
    await openForm({ facility: [{ ...facility, archived: true }] });
    expect(await screen.findByText(/Ask your admin to add one/)).toBeOnTheScreen();
  });

  test('it points out a referral that is already open', async () => {
    await openForm({ referral: [referral] });
    expect(await screen.findByText('This patient already has an open referral')).toBeOnTheScreen();
  });
});

describe('referring from a screening', () => {
  async function openFormFromScreening(records: RecordLists) {
    const app = await renderApp({ records: { patient: [patient], screening: [screening], ...records } });
    await press(/^Amina Okoro/);
    await press(/^General adult/);
    await press('Create referral');
    return app;
  }

  test('takes the urgency and the reason from the red flags', async () => {
    const { backend } = await openFormFromScreening({ facility: [facility] });
    await screen.findByLabelText('Reason');
    await press('Create referral');
    await advanceTime(1500);
    expect(backend.listRecords('referral')).toMatchObject([
      { screeningId: screening.id, urgency: 'urgent', reason: 'Very high blood pressure\n170/96 mmHg' },
    ]);
  });

  test('with no facility says that the screening is saved', async () => {
    await openFormFromScreening({});
    expect(await screen.findByText('The screening is saved.')).toBeOnTheScreen();
  });
});

describe('a referral', () => {
  test.each([
    ['open', ['Mark received', 'Cancel referral']],
    ['received', ['Mark completed', 'Cancel referral']],
    ['completed', []],
  ] as const)('that is %s offers %j', async (status, expectedButtons) => {
    await openReferral({ status });
    await screen.findByText('History');
    expect(listStatusButtons()).toEqual(expectedButtons);
  });

  test('when completed, shows its follow-up task as done', async () => {
    await openReferral({ status: 'received' });
    await press('Mark completed');
    await press('Confirm');
    expect(await screen.findByRole('button', { name: /Follow-up task.*Done/ })).toBeOnTheScreen();
  });

  test('cannot be cancelled without a note', async () => {
    await openReferral();
    await press('Cancel referral');
    await press('Cancel referral');
    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  test('when cancelled, shows the note in its history', async () => {
    await openReferral();
    await press('Cancel referral');
    await typeText('Why is it cancelled?', 'Moved away');
    await press('Cancel referral');
    expect(await screen.findByText('Moved away')).toBeOnTheScreen();
  });
});

describe('an incoming referral', () => {
  const openIncomingReferral = () =>
    openReferral(
      { createdBy: ADMIN_ID },
      {
        patient: [{ ...patient, assignedChwId: ADMIN_ID }],
        facility: [{ ...facility, receiverIds: [CHW_ID] }],
        task: [],
      },
    );

  test('shows the red flags', async () => {
    await openIncomingReferral();
    expect(await screen.findByText('Very high blood pressure')).toBeOnTheScreen();
  });

  test('can be received but not cancelled', async () => {
    await openIncomingReferral();
    await screen.findByText('History');
    expect(listStatusButtons()).toEqual(['Mark received']);
  });
});

describe('the referral slip', () => {
  async function openSlip(overrides: Partial<Referral> = {}) {
    const { services } = await openReferral(overrides);
    await press(/^Referral slip/);
    return services.sharing;
  }

  test.each(['Amina Okoro', 'Very high blood pressure', '170 mmHg', 'Routine', 'Grace Wanjiru'])(
    'prints "%s"',
    async (text) => {
      const sharing = await openSlip();
      await press('Print');
      expect(sharing.printHtml).toHaveBeenCalledWith(expect.stringContaining(text));
    },
  );

  test('keeps markup in a reason as text', async () => {
    const sharing = await openSlip({ reason: 'MUAC <b>11</b> & fever' });
    await press('Share');
    expect(sharing.shareHtmlAsPdf).toHaveBeenCalledWith(
      'hodi-referral-slip.pdf',
      expect.stringContaining('MUAC &lt;b&gt;11&lt;/b&gt; &amp; fever'),
    );
  });

  test('reports a failure to share', async () => {
    const sharing = await openSlip();
    sharing.shareHtmlAsPdf.mockRejectedValue(new Error('No application can handle the file.'));
    await press('Share');
    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });
});

test("the admin of a large organization sees the server's referrals", async () => {
  await renderApp({
    user: 'admin',
    prepare: (backend) => (backend.organization.scope = 'own'),
    routes: {
      'GET /directory/referrals': () => ({ items: [referral], patients: [patient], nextCursor: null }),
    },
  });
  await openTab('More');
  await press(/^Referrals/);
  expect(await screen.findByText('Amina Okoro')).toBeOnTheScreen();
});
