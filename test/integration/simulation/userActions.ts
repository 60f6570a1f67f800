// What a user does on a phone, through the app's own writers.
import { outbox } from '@/lib/db/schema';
import { RuleViolationError } from '@/lib/errors';
import { saveFacility } from '@/lib/facilities/commands';
import { deactivatePatient, deletePatient, registerPatient, updatePatient } from '@/lib/patients/commands';
import type { EntityType, RecordsByType, SyncedRecord } from '@/lib/records';
import { changeReferralStatus, createReferral } from '@/lib/referrals/commands';
import { correctScreening, saveScreening } from '@/lib/screenings/commands';
import { listRefusedItems, readDependentItems } from '@/lib/sync/outboxQueries';
import { discardItem, readPatientConflict, resolvePatientConflict, retryItem } from '@/lib/sync/refusedItems';
import { createTask, deleteTask, setTaskStatus, updateTask } from '@/lib/tasks/commands';
import type { Workspace } from '@/lib/workspace';
import { buildPatientDetails } from '@/test/factories';
import { readPhoneRecordsOfType } from '@/test/integration/support/records';

import { listMarkers, type Ledger } from './ledger';
import { pickPhoneRecord } from './pickRecord';
import type { Random } from './random';
import type { SimulatedPhone } from './SimulatedPhone';

const INVALID_NAME = 'A'.repeat(61);

interface Context {
  workspace: Workspace;
  random: Random;
  ledger: Ledger;
  /** The users that this one may assign work to. */
  assigneeIds: string[];
  foreignPatientId: string | undefined;
  pickRecord<Type extends EntityType>(entityType: Type): Promise<RecordsByType[Type] | undefined>;
  addSave(entityType: EntityType, record: SyncedRecord): void;
}

function buildScreeningResults(notes: string) {
  return { values: { notes }, bmi: null, redFlags: ['highBloodPressure'], urgency: null };
}

async function screenPatient({ workspace, ledger, addSave }: Context, patientId: string) {
  const results = buildScreeningResults(ledger.appendMarker());
  const screening = await saveScreening(workspace, {
    ...results,
    patientId,
    templateId: 'general_adult',
    templateVersion: 1,
  });
  addSave('screening', screening);
  return screening;
}

const ACTIONS = {
  async registerPatient({ workspace, random, ledger, assigneeIds, addSave }) {
    const details = buildPatientDetails({
      householdHead: ledger.appendMarker(),
      ...(random.flip(0.1) && { givenName: INVALID_NAME }),
    });
    const patient = await registerPatient(workspace, { ...details, assignedChwId: random.pick(assigneeIds) });
    if (patient.givenName === INVALID_NAME) ledger.invalidIds.add(patient.id);
    addSave('patient', patient);
  },
  async editPatient({ workspace, ledger, pickRecord, addSave }) {
    const patient = await pickRecord('patient');
    if (!patient) return;
    addSave(
      'patient',
      await updatePatient(
        workspace,
        patient,
        buildPatientDetails({ householdHead: ledger.appendMarker(patient.householdHead) }),
      ),
    );
  },
  async deactivatePatient({ workspace, pickRecord }) {
    const patient = await pickRecord('patient');
    if (patient) await deactivatePatient(workspace, patient.id, { pendingTasks: 'cancel' });
  },
  async deletePatient({ workspace, ledger, pickRecord }) {
    const patient = await pickRecord('patient');
    if (!patient) return;
    const tasks = await readPhoneRecordsOfType(workspace.database, 'task');
    await deletePatient(workspace, patient.id);
    ledger.withdraw([patient, ...tasks.filter((task) => task.patientId === patient.id)].flatMap(listMarkers));
  },
  async screenPatient(context) {
    const patient = await context.pickRecord('patient');
    if (patient) await screenPatient(context, patient.id);
  },
  async screenForeignPatient(context) {
    if (context.foreignPatientId)
      context.ledger.invalidIds.add((await screenPatient(context, context.foreignPatientId)).id);
  },
  async correctScreening({ workspace, ledger, pickRecord, addSave }) {
    const screening = await pickRecord('screening');
    if (!screening) return;
    addSave(
      'screening',
      await correctScreening(
        workspace,
        screening.id,
        buildScreeningResults(ledger.appendMarker(screening.values.notes)),
      ),
    );
  },
  async createReferral({ workspace, pickRecord, addSave }) {
    const [patient, facility, screening] = [
      await pickRecord('patient'),
      await pickRecord('facility'),
      await pickRecord('screening'),
    ];
    if (!patient || !facility) return;
    const screeningId = screening?.patientId === patient.id ? screening.id : null;
    const input = { id: workspace.createId(), patientId: patient.id, facilityId: facility.id, screeningId };
    addSave('referral', await createReferral(workspace, { ...input, urgency: 'urgent', reason: 'Fever' }));
  },
  async changeReferralStatus({ workspace, random, pickRecord, addSave }) {
    const referral = await pickRecord('referral');
    if (!referral) return;
    const nextStatus = referral.status === 'open' ? 'received' : 'completed';
    const status = random.flip(0.25) ? 'cancelled' : nextStatus;
    if (status !== referral.status)
      addSave('referral', await changeReferralStatus(workspace, referral.id, status, 'By phone'));
  },
  async createTask({ workspace, random, ledger, assigneeIds, pickRecord, addSave }) {
    const patientId = random.flip(0.7) ? ((await pickRecord('patient'))?.id ?? null) : null;
    const details = {
      type: 'visit',
      title: 'Visit',
      dueDate: '2026-01-12',
      notes: ledger.appendMarker(),
    } as const;
    addSave(
      'task',
      await createTask(workspace, { ...details, patientId, assigneeId: random.pick(assigneeIds) }),
    );
  },
  async editTask({ workspace, random, ledger, assigneeIds, pickRecord, addSave }) {
    const task = await pickRecord('task');
    if (!task) return;
    const patientId =
      task.referralId === null && random.flip(0.2) ? (await pickRecord('patient'))?.id : undefined;
    const assigneeId = random.flip(0.2) ? random.pick(assigneeIds) : undefined;
    addSave(
      'task',
      await updateTask(workspace, task.id, { notes: ledger.appendMarker(task.notes), patientId, assigneeId }),
    );
  },
  async toggleTask({ workspace, pickRecord }) {
    const task = await pickRecord('task');
    if (task) await setTaskStatus(workspace, task.id, task.status === 'pending' ? 'done' : 'pending');
  },
  async deleteTask({ workspace, ledger, pickRecord }) {
    const task = await pickRecord('task');
    if (!task) return;
    await deleteTask(workspace, task.id);
    ledger.withdraw(listMarkers(task));
  },
  async saveFacility({ workspace, random, ledger, assigneeIds, pickRecord, addSave }) {
    const facility = random.flip(0.7) ? await pickRecord('facility') : undefined;
    const details = {
      id: facility?.id,
      name: 'Clinic',
      type: 'clinic',
      area: ledger.appendMarker(facility?.area),
    };
    addSave(
      'facility',
      await saveFacility(workspace, { ...details, receiverIds: assigneeIds.filter(() => random.flip(0.4)) }),
    );
  },
  async attendToRefusedItem({ workspace, random, ledger }) {
    const entry = random.pick(await listRefusedItems(workspace.database));
    if (!entry) return;
    const conflict = await readPatientConflict(workspace.database, entry.itemId);
    if (conflict) {
      const appliesMine = random.flip(0.6);
      await resolvePatientConflict(workspace, entry.itemId, appliesMine ? conflict.differentDetails : []);
      const [keptMarkers, otherMarkers] = (
        appliesMine ? [conflict.mine, conflict.current] : [conflict.current, conflict.mine]
      ).map(listMarkers);
      ledger.withdraw(otherMarkers!.filter((marker) => !keptMarkers!.includes(marker)));
    } else if (random.flip(0.5)) {
      await retryItem(workspace, entry.itemId);
    } else {
      const item = (await workspace.database.select().from(outbox)).find(({ id }) => id === entry.itemId)!;
      const dependentItems =
        entry.dependentCount > 0 ? await readDependentItems(workspace.database, item) : [];
      await discardItem(workspace, entry.itemId);
      ledger.withdraw([item, ...dependentItems].flatMap(({ payload }) => listMarkers(payload)));
    }
  },
} satisfies Record<string, (context: Context) => Promise<void>>;

export type ActionName = keyof typeof ACTIONS;

const WEIGHTS: Record<ActionName, number> = {
  registerPatient: 3,
  editPatient: 6,
  deactivatePatient: 1,
  deletePatient: 3,
  screenPatient: 3,
  screenForeignPatient: 0.3,
  correctScreening: 3,
  createReferral: 3,
  changeReferralStatus: 5,
  createTask: 3,
  editTask: 6,
  toggleTask: 2,
  deleteTask: 1.5,
  saveFacility: 1.5,
  attendToRefusedItem: 4,
};

export function pickActionName(random: Random): ActionName {
  return random.pickWeighted(
    Object.entries(WEIGHTS).map(([name, weight]) => ({ value: name as ActionName, weight })),
  );
}

/** Does nothing when the phone lacks a record for the action, or the user may not take it. */
export async function runUserAction(
  name: ActionName,
  phone: SimulatedPhone,
  { random, ledger, phones }: { random: Random; ledger: Ledger; phones: SimulatedPhone[] },
): Promise<void> {
  const { workspace } = phone;
  const { user } = phone.account;
  const colleagues = phones.map(({ account }) => account.user).filter(({ orgId }) => orgId === user.orgId);
  const context: Context = {
    workspace,
    random,
    ledger,
    assigneeIds: user.role === 'admin' ? colleagues.map(({ id }) => id) : [user.id],
    foreignPatientId: [...ledger.saves.values()].find(
      ({ entityType, recordId }) =>
        entityType === 'patient' && ledger.orgIdsByRecordId.get(recordId) !== user.orgId,
    )?.recordId,
    pickRecord: (entityType) => pickPhoneRecord(workspace, entityType, random, ledger),
    addSave: (entityType, record) => ledger.addSave(user, entityType, record),
  };
  try {
    await ACTIONS[name](context);
  } catch (error) {
    if (!(error instanceof RuleViolationError)) throw error;
  }
}
