import { listRefusedItems } from '@/lib/sync/outboxQueries';
import { discardItem } from '@/lib/sync/refusedItems';
import { readPhoneRecordsOfType, readServerRecords } from '@/test/integration/support/records';
import { createAdmin, createChw, type Account, type TestServer } from '@/test/integration/support/servers';

import {
  checkNothingIsDoubled,
  checkOutbox,
  checkPhoneMatchesServer,
  getFate,
  indexRecords,
  readOutbox,
  type Fate,
} from './invariants';
import { Ledger } from './ledger';
import { createRandom, type Random } from './random';
import { SimulatedPhone, type Environment } from './SimulatedPhone';
import { pickActionName, runUserAction, type ActionName } from './userActions';

const STEP_COUNT = 90;
const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
/** The first organization gets most of the steps, since its three users can conflict in more ways. */
const PHONE_WEIGHTS = [5, 5, 4, 1, 1];

export interface SimulationReport {
  violations: string[];
  /** The fate of each save. */
  fates: Fate[];
  /** Each step taken, for reading a failure. */
  trace: string[];
}

class Simulation implements Environment {
  readonly ledger = new Ledger();
  readonly trace: string[] = [];
  readonly random: Random;
  readonly phones: SimulatedPhone[];
  hasFaults = false;

  constructor(
    private readonly server: TestServer,
    accounts: Account[],
    seed: number,
  ) {
    this.random = createRandom(seed);
    this.phones = accounts.map((account) => new SimulatedPhone(account, this));
  }

  async run(): Promise<SimulationReport> {
    for (const phone of this.phones) await phone.launch();
    await this.createFirstRecords();
    this.hasFaults = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) await this.runStep(this.pickPhone());
    this.hasFaults = false;
    // The second round delivers to each phone what the later phones pushed in the first.
    for (const phone of [...this.phones, ...this.phones.slice(0, -1)]) await phone.sync();
    return this.checkInvariants();
  }

  async interleaveSteps(phone: SimulatedPhone): Promise<void> {
    while (this.random.flip(0.35)) await this.runAction(phone);
    if (this.random.flip(0.15)) await this.runStep(this.pickPhone());
  }

  private pickPhone(): SimulatedPhone {
    return this.random.pickWeighted(
      this.phones.map((value, index) => ({ value, weight: PHONE_WEIGHTS[index]! })),
    );
  }

  private listColleagues({ account }: SimulatedPhone): SimulatedPhone[] {
    return this.phones.filter((phone) => phone.account.user.orgId === account.user.orgId);
  }

  private log(phone: SimulatedPhone, event: string): void {
    this.trace.push(`${this.phones.indexOf(phone)}:${event}`);
  }

  private runAction(phone: SimulatedPhone, name: ActionName = pickActionName(this.random)): Promise<void> {
    this.log(phone, name);
    return runUserAction(name, phone, this);
  }

  private async createFirstRecords(): Promise<void> {
    const names = [
      'saveFacility',
      'registerPatient',
      'registerPatient',
      'registerPatient',
      'createTask',
      'createReferral',
    ] as const;
    for (const phone of this.phones) {
      if (phone.account.user.role === 'admin') for (const name of names) await this.runAction(phone, name);
      await phone.sync();
    }
  }

  private async reassignPatient(phone: SimulatedPhone): Promise<void> {
    const colleagues = this.listColleagues(phone);
    const patients = await readPhoneRecordsOfType(phone.workspace.database, 'patient');
    const patientIds = [...this.ledger.orgIdsByRecordId.keys()].filter((id) =>
      patients.some((patient) => patient.id === id),
    );
    const patientId = this.random.pick(patientIds);
    const fromUserId = patients.find(({ id }) => id === patientId)?.assignedChwId;
    const toChwId = this.random.pick(colleagues.filter(({ account }) => account.user.id !== fromUserId))!
      .account.user.id;
    if (patientId && fromUserId)
      await this.server.reassignPatient(colleagues[0]!.account, patientId, fromUserId, toChwId);
  }

  private async runStep(phone: SimulatedPhone): Promise<void> {
    const { random } = this;
    if (phone.isSyncing) return this.runAction(phone);
    const steps = {
      act: { weight: 62, run: () => this.runAction(phone) },
      sync: { weight: 20, run: () => phone.sync() },
      killDuringAction: {
        weight: 3,
        run: () => phone.runUntilKilled(random.pickInteger(12), () => this.runAction(phone)),
      },
      killDuringSync: {
        weight: 5,
        run: () => phone.runUntilKilled(random.pickInteger(45), () => phone.sync()),
      },
      reassign: { weight: 6, run: () => this.reassignPatient(phone) },
      setClock: {
        weight: 4,
        run: async () =>
          void (phone.clockOffsetMs = random.pick([0, HOUR_MS, -HOUR_MS, 10 * YEAR_MS, -Date.now()])!),
      },
    };
    const [name, step] = random.pickWeighted(
      Object.entries(steps).map((value) => ({ value, weight: value[1].weight })),
    );
    if (name !== 'act') this.log(phone, name);
    await step.run();
  }

  private async checkInvariants(): Promise<SimulationReport> {
    const { ledger } = this;
    const violations = [...ledger.violations];
    const fates: Fate[] = [];
    for (const admin of this.phones.filter(({ account }) => account.user.role === 'admin')) {
      const { api, syncApi, user } = admin.account;
      const phones = this.listColleagues(admin);
      const records = await readServerRecords(syncApi);
      const outboxes = await Promise.all(phones.map(readOutbox));
      violations.push(...outboxes.flatMap((items) => checkOutbox(items, ledger)));

      for (const save of ledger.saves.values()) {
        if (ledger.orgIdsByRecordId.get(save.recordId) !== user.orgId) continue;
        fates.push(getFate(save, ledger, indexRecords(records), outboxes.flat()));
        if (fates.at(-1) === 'lost') violations.push(`A save was lost: ${JSON.stringify(save)}.`);
      }

      const query = { action: 'created', limit: 200 } as const;
      const { items: entries } = await api.request((client) =>
        client.GET('/activity', { params: { query } }),
      );
      violations.push(
        ...checkNothingIsDoubled(
          records,
          entries.map((entry) => entry.entityId),
          ledger,
        ),
      );

      // With everything under "Needs attention" discarded, a phone must hold exactly what its user may see.
      for (const phone of phones) await discardRefusedItems(phone);
      const finalRecords = (await this.syncReleasedItems(phones))
        ? await readServerRecords(syncApi)
        : records;
      for (const phone of phones) violations.push(...(await checkPhoneMatchesServer(phone, finalRecords)));
    }
    for (const phone of this.phones) await phone.workspace.database.close();
    return { violations, fates, trace: this.trace };
  }

  /** A discard can release items that were waiting. Returns whether there were any. */
  private async syncReleasedItems(phones: SimulatedPhone[]): Promise<boolean> {
    if ((await Promise.all(phones.map(readOutbox))).flat().length === 0) return false;
    for (const phone of [...phones, ...phones]) {
      await phone.sync();
      await discardRefusedItems(phone);
    }
    return true;
  }
}

async function discardRefusedItems({ workspace }: SimulatedPhone): Promise<void> {
  for (const { itemId } of await listRefusedItems(workspace.database)) await discardItem(workspace, itemId);
}

/** Runs five phones of two new organizations against `server`. */
export async function runSimulation(server: TestServer, seed: number): Promise<SimulationReport> {
  const [firstAdmin, secondAdmin] = [await createAdmin(server), await createAdmin(server)];
  const accounts = [
    firstAdmin,
    await createChw(server, firstAdmin),
    await createChw(server, firstAdmin),
    secondAdmin,
    await createChw(server, secondAdmin),
  ];
  return new Simulation(server, accounts, seed).run();
}
