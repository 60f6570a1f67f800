import { randomBytes } from 'node:crypto';

import { createBackendEnvironment, type BackendEnvironment, type BackendPorts } from './environment';
import { findFreePort, formatLocalUrl, LOOPBACK_HOST } from './ports';
import { defineApi, defineLiveServer, defineMailSink, defineWorker } from './processDefinitions';
import { ProcessGroup, type Environment } from './ProcessGroup';
import { dropStorage, prepareStorage } from './storage';

export interface BackendOptions {
  withWorker?: boolean;
  withLive?: boolean;
  withMail?: boolean;
  /** Free ports by default. */
  ports?: BackendPorts;
  /** Additional server settings. */
  environment?: Environment;
}

export interface Backend {
  apiUrl: string;
  liveUrl: string;
  inboxUrl: string;
  databaseUrl: string;
  environment: BackendEnvironment;
  /** Ends the API with SIGKILL, as a crash would. */
  killApi: () => Promise<void>;
  /** Starts the API again, on the same port. */
  startApi: () => Promise<void>;
  /** Ends every process, and drops the database and the Redis keys. */
  stop: () => Promise<void>;
}

export async function findFreePorts(): Promise<BackendPorts> {
  const [api, live, smtp, inbox] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  return { api, live, smtp, inbox };
}

/** Starts a backend with an empty database of its own. BACKEND_LOG=1 prints its output. */
export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const ports = options.ports ?? (await findFreePorts());
  const name = `hodi_isolated_${randomBytes(6).toString('hex')}`;
  const environment = { ...createBackendEnvironment(name, ports), ...options.environment };
  const processes = new ProcessGroup({ printsOutput: process.env.BACKEND_LOG === '1' });

  const backend: Backend = {
    apiUrl: formatLocalUrl(ports.api),
    liveUrl: formatLocalUrl(ports.live),
    inboxUrl: formatLocalUrl(ports.inbox),
    databaseUrl: environment.DATABASE_URL,
    environment,
    killApi: () => processes.stop('api', 'SIGKILL'),
    startApi: () => processes.start(defineApi(environment, ports.api)),
    stop: async () => {
      await processes.stopAll('SIGKILL');
      await dropStorage(environment);
    },
  };

  try {
    await prepareStorage(environment);
    if (options.withWorker) await processes.start(defineWorker(environment));
    if (options.withLive) await processes.start(defineLiveServer(environment, ports.live, LOOPBACK_HOST));
    if (options.withMail) await processes.start(defineMailSink(ports));
    await backend.startApi();
  } catch (error) {
    // Cleaning up fails too when PostgreSQL is down, and `error` is the one that says so.
    await backend.stop().catch(() => {});
    throw error;
  }
  return backend;
}
