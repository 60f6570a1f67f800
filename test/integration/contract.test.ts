// Every test runs on the real API and on the fakes, so that the fakes cannot drift.

import { startBackend, type Backend } from '@/dev/backend/startBackend';

import { defineAuthContract } from './support/authContract';
import { connectRealServer, createFakeServer } from './support/servers';
import { defineSyncContract } from './support/syncContract';
import { SETUP_TIMEOUT_MS } from './support/timeouts';

let backend: Backend;

beforeAll(async () => {
  backend = await startBackend();
}, SETUP_TIMEOUT_MS);

afterAll(() => backend.stop());

describe.each([
  ['the real API', () => connectRealServer(backend.apiUrl)],
  ['the fakes', createFakeServer],
])('%s', (_, createServer) => {
  describe('AuthApi', () => defineAuthContract(createServer));
  describe('SyncApi', () => defineSyncContract(createServer));
});
