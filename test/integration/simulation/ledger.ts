// What the simulated users saved, and what the server answered.
// Every save appends a unique marker to a text field of its record, so a lost save is a missing marker.
import type { PushItem, PushResult } from '@/lib/api/syncApi';
import type { EntityType, Patient, SyncedRecord } from '@/lib/records';

/** A referral's markers are its history entries, since nothing else of it can be edited. */
export function listMarkers(record: SyncedRecord): string[] {
  if ('history' in record) return record.history.map(({ status, by }) => `${record.id}/${status}/${by}`);
  if ('givenName' in record) return (record.householdHead ?? '').split(' ');
  if ('values' in record) return String(record.values.notes).split(' ');
  return ('dueDate' in record ? (record.notes ?? '') : record.area).split(' ');
}

/** The ledger knows a follow-up task by the referral that created it. */
export function getOriginId(record: SyncedRecord): string {
  return ('referralId' in record && record.referralId) || record.id;
}

export interface Save {
  marker: string;
  entityType: EntityType;
  recordId: string;
  userId: string;
  /** A user discarded it, deleted its record, or chose other values over it in a review. */
  isWithdrawn?: boolean;
}

/** An upsert that the server answered with 200. */
interface AcceptedWrite {
  userId: string;
  record: SyncedRecord;
  /** The server answered with its own copy. */
  hasLost: boolean;
}

export class Ledger {
  readonly saves = new Map<string, Save>();
  /** The organization of every record, in order of creation. */
  readonly orgIdsByRecordId = new Map<string, string>();
  /** Records that the simulation made unacceptable on purpose. */
  readonly invalidIds = new Set<string>();
  /** Records whose delete the server accepted. */
  readonly deletedIds = new Set<string>();
  readonly violations: string[] = [];
  private readonly resultsByItemId = new Map<string, string>();
  private readonly itemsById = new Map<string, string>();
  private readonly acceptedWrites: AcceptedWrite[] = [];
  private markerCount = 0;

  appendMarker(text: unknown = ''): string {
    return `${text ?? ''} ${(this.markerCount++).toString(36)}`.trim();
  }

  addSave(user: { id: string; orgId: string }, entityType: EntityType, record: SyncedRecord): void {
    const marker = listMarkers(record).at(-1)!;
    this.saves.set(marker, { marker, entityType, recordId: record.id, userId: user.id });
    if (!this.orgIdsByRecordId.has(record.id)) this.orgIdsByRecordId.set(record.id, user.orgId);
  }

  withdraw(markers: string[]): void {
    for (const marker of markers) {
      const save = this.saves.get(marker);
      if (save) save.isWithdrawn = true;
    }
  }

  /** Call it, in the server's order, for every item that the server answered, even if the phone never heard. */
  addResult(userId: string, item: PushItem, result: PushResult): void {
    const isReplay = this.itemsById.has(item.id);
    const [itemJson, resultJson] = [JSON.stringify(item), JSON.stringify({ ...result, record: undefined })];
    if (isReplay && this.itemsById.get(item.id) !== itemJson)
      this.violations.push(`Item ${item.id} changed after it was sent.`);
    if (isReplay && this.resultsByItemId.get(item.id) !== resultJson)
      this.violations.push(`Item ${item.id} got a second, different result.`);
    this.itemsById.set(item.id, itemJson);
    this.resultsByItemId.set(item.id, resultJson);
    if (isReplay) return;

    const payload = item.payload as SyncedRecord;
    if (result.code === 'version_conflict' && 'version' in payload)
      this.checkConflictHasCause(userId, payload);
    if (result.status !== 200) return;
    if (item.op === 'upsert')
      this.acceptedWrites.push({ userId, record: payload, hasLost: Boolean(result.record) });
    else if (!result.record) this.deletedIds.add(payload.id);
  }

  listAcceptedWrites(recordId: string): AcceptedWrite[] {
    return this.acceptedWrites.filter(({ record }) => record.id === recordId);
  }

  /** One phone's successive edits must never conflict with each other. */
  private checkConflictHasCause(userId: string, patient: Patient): void {
    const missedWrites = this.listAcceptedWrites(patient.id).slice(patient.version);
    if (missedWrites.every((write) => write.userId === userId)) {
      this.violations.push(`Patient ${patient.id} conflicts with the same user's own edit.`);
    }
  }
}
