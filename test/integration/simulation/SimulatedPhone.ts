import { randomUUID } from 'node:crypto';

import { NetworkError } from '@/lib/api/errors';
import type { PushRequest, SyncApi } from '@/lib/api/syncApi';
import { openUserDatabase } from '@/lib/db/database';
import type { SqlDriver } from '@/lib/db/driver';
import { runSync } from '@/lib/sync/runSync';
import { toServerChanges } from '@/lib/sync/serverChanges';
import type { Workspace } from '@/lib/workspace';
import type { Account } from '@/test/integration/support/servers';
import { createTestDriver } from '@/test/workspace';

import { getOriginId, type Ledger } from './ledger';
import type { Random } from './random';

const FAULT_PROBABILITY = 0.12;

class AppKilledError extends Error {}

export interface Environment {
  random: Random;
  ledger: Ledger;
  hasFaults: boolean;
  /** Lets other things happen while `phone` waits for the network. */
  interleaveSteps(phone: SimulatedPhone): Promise<void>;
}

/** The app's real database and sync code, with a network, a clock and a process that misbehave. */
export class SimulatedPhone {
  workspace!: Workspace;
  clockOffsetMs = 0;
  isSyncing = false;
  private driver!: SqlDriver;
  private remainingStatementCount = Infinity;
  private delayedPush: PushRequest | undefined;

  constructor(
    readonly account: Account,
    private readonly environment: Environment,
  ) {}

  async launch(): Promise<void> {
    this.driver ??= await createTestDriver();
    this.remainingStatementCount = Infinity;
    const { user } = this.account;
    this.workspace = {
      database: await openUserDatabase(
        { ...this.driver, openDatabase: (name) => this.openConnection(name) },
        user.id,
      ),
      user,
      clock: { now: () => new Date(Date.now() + this.clockOffsetMs) },
      createId: () => randomUUID(),
    };
  }

  /** Runs `work`, but kills the app at its statement number `statementIndex`, and then launches the app again. */
  async runUntilKilled(statementIndex: number, work: () => Promise<unknown>): Promise<void> {
    this.remainingStatementCount = statementIndex;
    try {
      await work();
    } catch (error) {
      if (!(error instanceof AppKilledError || (error as Error).cause instanceof AppKilledError)) throw error;
    }
    await this.workspace.database.close();
    await this.launch();
  }

  /** Makes one attempt. A network failure ends it, as in the app. */
  async sync(): Promise<void> {
    const syncApi: SyncApi = {
      push: (request) => this.exchange(() => this.deliverPush(request)),
      pull: (cursor) => this.exchange(() => this.deliverPull(cursor)),
    };
    this.isSyncing = true;
    try {
      await runSync({ workspace: this.workspace, syncApi, onProgress: async () => undefined });
    } catch (error) {
      const isRepeatedReset = this.environment.hasFaults && (error as { status?: number }).status === 410;
      if (!(error instanceof NetworkError && error.cause === 'injected') && !isRepeatedReset) throw error;
    } finally {
      this.isSyncing = false;
    }
  }

  private async openConnection(name: string) {
    const connection = await this.driver.openDatabase(name);
    // ROLLBACK stands in for the recovery that SQLite runs when it opens the file after a crash.
    const execute: typeof connection.execute = (sql, params) =>
      this.remainingStatementCount-- > 0 || sql === 'ROLLBACK'
        ? connection.execute(sql, params)
        : Promise.reject(new AppKilledError());
    return { ...connection, execute };
  }

  private injectsFault(): boolean {
    return this.environment.hasFaults && this.environment.random.flip(FAULT_PROBABILITY);
  }

  private async exchange<Response>(deliver: () => Promise<Response>): Promise<Response> {
    if (this.injectsFault()) throw new NetworkError('unreachable', 'injected');
    const response = await deliver();
    if (this.environment.hasFaults) await this.environment.interleaveSteps(this);
    if (this.injectsFault()) throw new NetworkError('timeout', 'injected');
    return response;
  }

  private async sendPush(request: PushRequest) {
    const response = await this.account.syncApi.push(request);
    request.items.forEach((item, index) =>
      this.environment.ledger.addResult(this.account.user.id, item, response.results[index]!),
    );
    return response;
  }

  /** Sometimes the network delivers a request twice at once, or again after later ones. */
  private async deliverPush(request: PushRequest) {
    const [response] = await Promise.all([
      this.sendPush(request),
      this.injectsFault() && this.sendPush(request),
    ]);
    if (this.delayedPush) await this.sendPush(this.delayedPush);
    this.delayedPush = this.injectsFault() ? request : undefined;
    return response;
  }

  private async deliverPull(cursor: string | null) {
    const { ledger } = this.environment;
    const page = await this.account.syncApi.pull(cursor);
    for (const { entityId, record } of toServerChanges(page.changes)) {
      if (ledger.orgIdsByRecordId.get(getOriginId(record!)) !== this.account.user.orgId)
        ledger.violations.push(`Record ${entityId} crossed a tenant.`);
    }
    return page;
  }
}
