import { screen } from '@testing-library/react-native';

import { buildPatient, buildScreening, buildTask } from '@/test/factories';
import { advanceTime, openTab, press, renderApp } from '@/test/renderApp';

const patient = buildPatient();
const visit = buildTask({ patientId: patient.id });
const redFlag = buildScreening({
  patientId: patient.id,
  redFlags: ['veryHighBloodPressure'],
  urgency: 'urgent',
});

describe('with no records', () => {
  test('Today says that there are no tasks', async () => {
    await renderApp();
    expect(screen.getByText('No tasks today')).toBeOnTheScreen();
  });

  test('"Register first patient" opens the registration form', async () => {
    await renderApp();
    await press('Register first patient');
    expect(await screen.findByLabelText('Given name')).toBeOnTheScreen();
  });

  test('an unfinished first sync shows its progress instead of the prompts', async () => {
    await renderApp({ prepare: (backend) => (backend.controls.fault = 'unreachable') });
    expect(screen.getByText('Downloading your records')).toBeOnTheScreen();
    expect(screen.queryByText(/No tasks today|Register first patient/)).toBeNull();
  });
});

describe('tasks', () => {
  test('overdue and due tasks are in separate groups', async () => {
    await renderApp({ records: { task: [buildTask({ dueDate: '2026-01-10' }), buildTask(), buildTask()] } });
    expect(screen.getByRole('heading', { name: 'Overdue · 1' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Today · 2' })).toBeOnTheScreen();
  });

  test('the done button advances the progress while offline', async () => {
    const { setOnline } = await renderApp({ records: { patient: [patient], task: [visit] } });
    await setOnline(false);
    await press(/^Mark done/);
    expect(await screen.findByLabelText('1 of 1 done')).toBeOnTheScreen();
  });

  test('marking a task done gives haptic feedback', async () => {
    const { services } = await renderApp({ records: { task: [buildTask()] } });
    await press(/^Mark done/);
    expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
  });

  test('Undo brings a done task back', async () => {
    await renderApp({ records: { task: [buildTask()] } });
    await press(/^Mark done/);
    await press('Undo');
    expect(await screen.findByText('Due today')).toBeOnTheScreen();
  });

  test("today's task becomes overdue at midnight", async () => {
    const now = new Date(2026, 0, 12, 23, 59, 50).toISOString();
    const { clock } = await renderApp({ now, records: { task: [buildTask()] } });
    clock.advance(30_000);
    await advanceTime(30_000);
    expect(await screen.findByText('1 day late')).toBeOnTheScreen();
  });

  test('Upcoming lists a later task', async () => {
    await renderApp({ records: { task: [buildTask({ dueDate: '2026-01-20' })] } });
    await press('Upcoming · 1');
    expect(await screen.findByText('20 January')).toBeOnTheScreen();
  });
});

describe('who to visit next', () => {
  const records = { patient: [patient], screening: [redFlag] };

  test('"Add task" makes a visit for today that gives the reason', async () => {
    const { backend } = await renderApp({ records });
    await press('Add task · Amina Okoro');
    await advanceTime(1500);
    expect(backend.listRecords('task')).toMatchObject([
      { type: 'visit', patientId: patient.id, dueDate: '2026-01-12', notes: 'Red flag with no referral' },
    ]);
  });

  test('a dismissed suggestion stays hidden after a restart', async () => {
    const { restart } = await renderApp({ records });
    await press('Dismiss · Amina Okoro');
    await restart();
    expect(screen.getByText('No tasks today')).toBeOnTheScreen();
    expect(screen.queryByText('Who to visit next')).toBeNull();
  });

  test('Undo brings a dismissed suggestion back', async () => {
    await renderApp({ records });
    await press('Dismiss · Amina Okoro');
    await press('Undo');
    expect(await screen.findByText('Red flag with no referral')).toBeOnTheScreen();
  });
});

describe('my progress', () => {
  test('the task rate shows its numerator and denominator', async () => {
    await renderApp({ records: { task: [buildTask(), buildTask({ status: 'done' })] } });
    await openTab('More');
    await press(/^My progress/);
    expect(await screen.findByText('50%')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  test('a period before any work says "No activity yet"', async () => {
    await renderApp({ records: { patient: [buildPatient({ createdAt: '2026-01-02T09:00:00.000Z' })] } });
    await openTab('More');
    await press(/^My progress/);
    await screen.findByText('Patients registered');
    await press('7 days', 'radio');
    expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
  });
});
