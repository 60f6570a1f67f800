import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createTokenStore } from '@/lib/api/tokenStore';
import type { RecordLists } from '@/lib/sync/serverChanges';
import { createStore } from '@/store/createStore';
import { startSession } from '@/store/sessionSlice';

import { createFakeBackend, type FakeBackend } from './fakes/backend';
import { createTestServices, DATE_PICKER_LABEL, type RouteHandlers } from './services';
import { createTestClock } from './workspace';

type Name = string | RegExp;

interface RenderAppOptions {
  /** Who is signed in; null for a fresh install. */
  user?: 'chw' | 'admin' | null;
  /** On the server before the first sync. */
  records?: RecordLists;
  /** Runs before the app starts, to add users or faults. */
  prepare?: (backend: FakeBackend) => void;
  /** Routes that the fake backend does not serve. */
  routes?: RouteHandlers;
  /** The phone's and the server's time. The default is 2026-01-12T09:00Z. */
  now?: string;
  localeTag?: string;
}

/** Lets pending promises settle while the fake timers advance by `durationMs`. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(durationMs);
    await new Promise((resolve) => setImmediate(resolve));
  });
}

/** Starts the real app on real SQL and a fake server, and returns after its first sync. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { user = 'chw', records = {}, prepare, routes = {}, now, localeTag = 'en' } = options;
  const clock = createTestClock(now);
  const backend = createFakeBackend({ clock });
  backend.seedRecords(records);
  prepare?.(backend);
  const { services, setOnline } = await createTestServices({ backend, clock, localeTag, routes });

  if (user) {
    const session = backend.createSession(backend[user].id);
    await createTokenStore(services.secureStorage).saveTokens(session.user.id, session);
    const { store, persistor } = createStore(services.secureStorage);
    await jest.advanceTimersByTimeAsync(0);
    store.dispatch(startSession({ user: session.user, organization: session.organization }));
    await persistor.flush();
  }

  async function launch(): Promise<void> {
    await render(<App services={services} />);
    for (let step = 0; step < 4; step++) await advanceTime();
  }
  await launch();

  return {
    backend,
    services,
    clock,
    setOnline: (isOnline: boolean) => act(async () => setOnline(isOnline)),
    /** Ends the app and starts it again with its stored data. `whileClosed` runs in between. */
    async restart(whileClosed?: () => Promise<unknown>): Promise<void> {
      await advanceTime();
      await screen.unmount();
      await advanceTime();
      await whileClosed?.();
      await launch();
    },
  };
}

export async function press(
  name: Name,
  role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button',
): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function openTab(name: Name): Promise<void> {
  return press(name, 'tab');
}

export async function typeText(label: Name, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Opens the date field whose label starts with `label`, and picks `date` (YYYY-MM-DD). */
export async function pickDate(label: string, date: string): Promise<void> {
  await press(new RegExp(`^${label}`));
  await typeText(DATE_PICKER_LABEL, date);
}

/** A confirm dialog is rendered after the screen, whose button may have the same name. */
export async function pressInDialog(name: Name): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await fireEvent.press(buttons[buttons.length - 1]!);
  await advanceTime();
}
