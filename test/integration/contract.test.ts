// Every test runs on the real API and on the fakes, so that the fakes cannot drift.

import { defineAuthContract } from './support/authContract';
import { SETUP_TIMEOUT_MS, startTestBackend, type Backend } from './support/backend';
import { connectRealServer, createFakeServer } from './support/servers';
import { defineSyncContract } from './support/syncContract';

let backend: Backend;

beforeAll(async () => {
  backend = await startTestBackend();
}, SETUP_TIMEOUT_MS);

afterAll(() => backend.stop());

describe.each([
  ['the real API', () => connectRealServer(backend.apiUrl)],
  ['the fakes', createFakeServer],
])('%s', (_, createServer) => {
  describe('AuthApi', () => defineAuthContract(createServer));
  describe('SyncApi', () => defineSyncContract(createServer));
});
