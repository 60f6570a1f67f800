import { differenceInMinutes } from 'date-fns';

import { refreshAccount, type Account } from '@/dev/api/accounts';
import { unwrapResponse } from '@/dev/api/client';
import { pullRecords, pushRecords, type Records } from '@/dev/api/records';
import type { Environment } from '@/dev/backend/ProcessGroup';

import { DemoHistory, type Edit } from './DemoHistory';
import { addFeaturedCases } from './featuredCases';
import { addPendingInvite, createDemoOrganization } from './organization';
import { addRoutineWork } from './routineWork';
import { startReplayServer, type ReplayServer } from './startReplayServer';

const MAX_PUSH_SPAN_MINUTES = 60;

interface Push {
  userId: string;
  startTime: Date;
  endTime: Date;
  edits: Edit[];
}

/** Joins each run of one user's edits into a push, as a phone does after a visit. */
function groupIntoPushes(edits: Edit[]): Push[] {
  const pushes: Push[] = [];
  for (const edit of edits) {
    const time = new Date(edit.record.updatedAt);
    const push = pushes.at(-1);
    if (push?.userId === edit.userId && differenceInMinutes(time, push.startTime) < MAX_PUSH_SPAN_MINUTES) {
      push.edits.push(edit);
      push.endTime = time;
    } else {
      pushes.push({ userId: edit.userId, startTime: time, endTime: time, edits: [edit] });
    }
  }
  return pushes;
}

function collectRecords(edits: Edit[]): Partial<Records> {
  return {
    patient: edits.flatMap((edit) => (edit.entityType === 'patient' ? edit.record : [])),
    screening: edits.flatMap((edit) => (edit.entityType === 'screening' ? edit.record : [])),
    referral: edits.flatMap((edit) => (edit.entityType === 'referral' ? edit.record : [])),
    task: edits.flatMap((edit) => (edit.entityType === 'task' ? edit.record : [])),
  };
}

async function replayPushes(server: ReplayServer, accounts: Account[], pushes: Push[]): Promise<void> {
  for (const { userId, endTime, edits } of pushes) {
    const account = accounts.find((candidate) => candidate.userId === userId);
    if (!account) throw new Error(`No demo account has userId ${userId}.`);
    await server.setTime(endTime);
    await pushRecords(await refreshAccount(account), collectRecords(edits), endTime);
  }
}

/** Replays the demo organization's past through the real API, into the database that `environment` names. */
export async function loadDemoData(environment: Environment): Promise<void> {
  const now = new Date();
  const server = await startReplayServer(environment);
  try {
    const organization = await createDemoOrganization(server, now);
    const { accounts } = organization;
    const { changes } = await unwrapResponse(accounts.admin.client.GET('/sync/pull'));

    const history = new DemoHistory(organization, changes.template ?? [], now);
    addRoutineWork(history);
    addFeaturedCases(history);
    await replayPushes(server, Object.values(accounts), groupIntoPushes(history.listSyncedEdits()));
    await addPendingInvite(server, accounts.admin, now);

    for (const user of ['unsyncedChw', 'secondChw', 'chw'] as const) {
      await server.setTime(history.getLastSyncTime(user));
      await pullRecords(await refreshAccount(accounts[user]));
    }
  } finally {
    await server.stop();
  }
}
