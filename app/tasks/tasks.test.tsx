import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPatient, buildTask, CHW_ID } from '@/test/factories';
import { advanceTime, openTab, pickDate, press, pressInDialog, renderApp, typeText } from '@/test/renderApp';

const patient = buildPatient({ phone: '+254700000042' });
const task = buildTask({ title: 'Check inhaler', patientId: patient.id });

type App = Awaited<ReturnType<typeof renderApp>>;

async function listSyncedTasks({ backend }: App) {
  await advanceTime(1500);
  return backend.listRecords('task');
}

async function openTask() {
  const app = await renderApp({ records: { patient: [patient], task: [task] } });
  await press(/^Check inhaler/);
  return app;
}

async function openTaskList() {
  await openTab('More');
  await press(/^Tasks/);
}

describe('the task form', () => {
  test('saves the type, title, patient, date and notes', async () => {
    const app = await renderApp({ records: { patient: [patient] } });
    await press('Add task');
    await press('Follow-up', 'radio');
    await typeText('Title', ' Check cough ');
    await press(/^Patient,/);
    await press(/Amina Okoro/);
    await pickDate('Due date', '2026-01-15');
    await typeText('Notes', 'After the market');
    await press('Save');
    expect(await listSyncedTasks(app)).toMatchObject([
      {
        type: 'follow_up',
        title: 'Check cough',
        patientId: patient.id,
        dueDate: '2026-01-15',
        notes: 'After the market',
      },
    ]);
  });

  test('a visit without a title shows on Today as "Home visit"', async () => {
    await renderApp();
    await press('Add task');
    await press('Save');
    expect(await screen.findByRole('button', { name: /^Home visit/ })).toBeOnTheScreen();
  });

  test('a task of type Other needs a title', async () => {
    await renderApp();
    await press('Add task');
    await press('Other', 'radio');
    await press('Save');
    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  test('going back with typed text asks first', async () => {
    await renderApp();
    await press('Add task');
    await typeText('Title', 'Check cough');
    await press('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('an edit changes the task', async () => {
    const app = await openTask();
    await press('Edit task');
    await typeText('Title', 'Bring inhaler');
    await press('Save');
    expect(await listSyncedTasks(app)).toMatchObject([{ id: task.id, title: 'Bring inhaler' }]);
  });
});

describe('an open task', () => {
  test.each([
    ['Mark done', 'done'],
    ['Cancel task', 'cancelled'],
  ])('"%s" sets the status %s', async (label, status) => {
    const app = await openTask();
    await press(label);
    expect(await listSyncedTasks(app)).toMatchObject([{ status }]);
  });

  test('moves to tomorrow', async () => {
    const app = await openTask();
    await press('Reschedule');
    await press(/^Tomorrow/);
    expect(await listSyncedTasks(app)).toMatchObject([{ dueDate: '2026-01-13' }]);
  });

  test('is deleted after confirmation', async () => {
    const app = await openTask();
    await press('Delete task');
    await pressInDialog('Delete');
    expect(await listSyncedTasks(app)).toEqual([]);
  });

  test("dials the patient's number", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openTask();
    await press('Call');
    expect(openUrl).toHaveBeenCalledWith('tel:+254700000042');
  });
});

test('a finished task can be reopened', async () => {
  const app = await renderApp({ records: { task: [buildTask({ status: 'cancelled' })] } });
  await press('Finished');
  await press(/^Home visit/);
  await press('Reopen task');
  expect(await listSyncedTasks(app)).toMatchObject([{ status: 'pending' }]);
});

describe('an admin', () => {
  test('assigns a task to a CHW', async () => {
    const app = await renderApp({ user: 'admin' });
    await openTaskList();
    await press('New task');
    await press(/^Assigned to/);
    await press(/^Grace Wanjiru/, 'radio');
    await press('Save');
    expect(await listSyncedTasks(app)).toMatchObject([{ assigneeId: CHW_ID }]);
  });

  test("of a large organization opens a task from the server's list", async () => {
    await renderApp({
      user: 'admin',
      prepare: (backend) => (backend.organization.scope = 'own'),
      routes: {
        'GET /directory/tasks': () => ({ items: [task], patients: [patient], nextCursor: null }),
        [`GET /directory/patients/${patient.id}`]: () => ({
          patient,
          screenings: [],
          referrals: [],
          tasks: [task],
        }),
      },
    });
    await openTaskList();
    await press(/^Check inhaler/);
    expect(await screen.findByRole('heading', { name: 'Check inhaler' })).toBeOnTheScreen();
  });
});
