/** Starts Hodi for development. See docs/development.md for the options. */
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { createBackendEnvironment } from './backend/environment';
import { DEV_DIRECTORY, getNodeBinaryPath } from './backend/paths';
import { formatLocalUrl, LOOPBACK_HOST, requireFreePort } from './backend/ports';
import {
  defineLiveServer,
  defineMailSink,
  defineReloadingApi,
  defineScheduler,
  defineWorker,
} from './backend/processDefinitions';
import { ProcessGroup, type ProcessDefinition } from './backend/ProcessGroup';
import { SetupError } from './backend/SetupError';
import { dropStorage, prepareStorage } from './backend/storage';
import { loadDemoData } from './demo/loadDemoData';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const BACKEND_PORTS = { api: 8000, live: 8001, smtp: 1025, inbox: 1080 };
const METRO_PORTS = { phone: 8081, preview: 8082 };
const ALL_INTERFACES_HOST = '0.0.0.0';

const { values: flags } = parseArgs({
  options: { 'backend-only': { type: 'boolean' }, reset: { type: 'boolean' } },
});
const environment = createBackendEnvironment('hodi_dev', BACKEND_PORTS);
const lanHost = process.env.LAN_HOST ?? findLanHost();
const processes = new ProcessGroup({
  printsOutput: true,
  onExit: (name, exitCode) => {
    if (exitCode) console.error(`Process "${name}" ended with exit code ${exitCode}.`);
    void shutDown(exitCode ?? 0);
  },
});

function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? LOOPBACK_HOST;
}

async function shutDown(exitCode: number): Promise<never> {
  await processes.stopAll();
  process.exit(exitCode);
}

async function prepareDatabase(): Promise<void> {
  if (flags.reset) await dropStorage(environment);
  const { isEmpty } = await prepareStorage(environment);
  if (!isEmpty) return;

  console.log('Loading the demo organization…');
  // Ctrl-C also ends the replay server, which fails the load, so the partial data is dropped below.
  process.once('SIGINT', () => {});
  try {
    await loadDemoData(environment);
  } catch (error) {
    await dropStorage(environment);
    throw error;
  }
}

/** `serverHost` is the address at which the app reaches this machine. */
function defineMetro(name: keyof typeof METRO_PORTS, serverHost: string): ProcessDefinition {
  const port = METRO_PORTS[name];
  return {
    name,
    command: getNodeBinaryPath('expo'),
    args: ['start', DEV_DIRECTORY, '--port', String(port)],
    // NativeWind applies no styles on a phone unless the working directory is the Expo project.
    cwd: DEV_DIRECTORY,
    port,
    environment: {
      EXPO_PUBLIC_API_URL: `http://${serverHost}:${BACKEND_PORTS.api}`,
      EXPO_PUBLIC_LIVE_URL: `http://${serverHost}:${BACKEND_PORTS.live}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: serverHost,
    },
  };
}

function printSummary(): void {
  const { admin, chw, secondChw, unsyncedChw } = TEST_LOGINS;
  const appLines = [
    `Preview  ${formatLocalUrl(METRO_PORTS.preview)}`,
    `Phone    exp://${lanHost}:${METRO_PORTS.phone} (scan the QR code below with Expo Go)`,
  ];
  const lines = [
    ...(flags['backend-only'] ? [] : appLines),
    `API      ${formatLocalUrl(BACKEND_PORTS.api)} (from a phone: http://${lanHost}:${BACKEND_PORTS.api})`,
    `Mail     ${formatLocalUrl(BACKEND_PORTS.inbox)}`,
    '',
    `Admin    ${admin.email}`,
    `CHWs     ${chw.email}, ${secondChw.email}, ${unsyncedChw.email}`,
    `Password ${TEST_PASSWORD}`,
  ];
  console.log(`\nHodi is running. Ctrl-C stops it.\n\n${lines.map((line) => `  ${line}`).join('\n')}\n`);
}

async function startDevelopment(): Promise<void> {
  const ports = flags['backend-only'] ? BACKEND_PORTS : { ...BACKEND_PORTS, ...METRO_PORTS };
  for (const [name, port] of Object.entries(ports)) await requireFreePort(port, name);
  await prepareDatabase();

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(0));
  await Promise.all([
    processes.start(defineReloadingApi(environment, BACKEND_PORTS.api, ALL_INTERFACES_HOST)),
    processes.start(defineLiveServer(environment, BACKEND_PORTS.live, ALL_INTERFACES_HOST)),
    processes.start(defineWorker(environment)),
    processes.start(defineScheduler(environment)),
    processes.start(defineMailSink(BACKEND_PORTS)),
  ]);
  if (flags['backend-only']) return printSummary();

  await processes.start(defineMetro('preview', LOOPBACK_HOST));
  printSummary();
  // Expo prints the QR code only to a terminal.
  await processes.start({ ...defineMetro('phone', lanHost), isInteractive: true });
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  return shutDown(1);
});
