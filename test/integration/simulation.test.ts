import { startBackend, type Backend } from '@/dev/backend/startBackend';

import { runSimulation } from './simulation/runSimulation';
import { connectRealServer } from './support/servers';
import { SETUP_TIMEOUT_MS } from './support/timeouts';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

let backend: Backend;

beforeAll(async () => {
  // Small pages let faults and other phones' writes fall between the pages of one pull.
  backend = await startBackend({ environment: { PULL_PAGE_SIZE: '12' } });
}, SETUP_TIMEOUT_MS);

afterAll(() => backend.stop());

it.each(SEEDS)('seed %d loses, doubles and leaks nothing', async (seed) => {
  const { violations } = await runSimulation(connectRealServer(backend.apiUrl), seed);
  expect(violations).toEqual([]);
});
