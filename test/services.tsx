import { randomUUID } from 'node:crypto';

import { TextInput } from 'react-native';

import { createHttpServer } from '@/lib/services/httpServer';
import type { DatePickerProps, Services } from '@/lib/services/services';

import type { FakeBackend } from './fakes/backend';
import { createMemoryStorage } from './memoryStorage';
import { createTestDriver, type TestClock } from './workspace';

export const DATE_PICKER_LABEL = 'Date picker';

/** Answers one route, such as `GET /users`, with a JSON body or a whole `Response`. */
export type RouteHandlers = Record<string, (request: Request) => unknown>;

function TestDatePicker({ onSelect }: DatePickerProps) {
  return <TextInput aria-label={DATE_PICKER_LABEL} onChangeText={onSelect} />;
}

interface TestServiceOptions {
  backend: FakeBackend;
  clock: TestClock;
  localeTag: string;
  routes: RouteHandlers;
}

export async function createTestServices({ backend, clock, localeTag, routes }: TestServiceOptions) {
  const networkListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const fetchFromFakes: typeof fetch = async (input, init) => {
    if (!isOnline) throw new TypeError('Network request failed');
    const request = input instanceof Request ? input : new Request(input, init);
    const handler = routes[`${request.method} ${new URL(request.url).pathname}`];
    if (!handler) return backend.fetch(request);
    const result = await handler(request);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  };

  const services = {
    server: {
      ...createHttpServer({ apiUrl: 'https://api.test', liveUrl: 'https://api.test' }, fetchFromFakes),
      connectLive: jest.fn((_getAccessToken: unknown, _onChange: () => void) => ({
        resume() {},
        close() {},
      })),
    },
    sqlDriver: await createTestDriver(),
    secureStorage: createMemoryStorage(),
    clock,
    createId: () => randomUUID(),
    network: {
      subscribe(listener: (isOnline: boolean) => void) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => void networkListeners.delete(listener);
      },
    },
    device: { getLocaleTags: () => [localeTag], getTimeZone: () => 'Africa/Nairobi' },
    sharing: {
      shareText: jest.fn(),
      shareBytes: jest.fn(),
      shareDownload: jest.fn(),
      shareHtmlAsPdf: jest.fn(),
      printHtml: jest.fn(),
      removeSharedFiles: jest.fn(),
    },
    haptics: { notifySuccess: jest.fn(), notifyWarning: jest.fn() },
    screenCapture: { block: jest.fn(() => () => {}) },
    DatePicker: TestDatePicker,
  } satisfies Services;

  function setOnline(nextIsOnline: boolean): void {
    isOnline = nextIsOnline;
    networkListeners.forEach((listener) => listener(isOnline));
  }

  return { services, setOnline };
}
