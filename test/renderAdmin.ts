import type { RecordLists } from '@/lib/sync/serverChanges';
import { buildDashboard, buildManagedUser } from '@/test/adminResponses';
import { ADMIN_ID, CHW_ID } from '@/test/factories';
import { renderApp } from '@/test/renderApp';
import type { RouteHandlers } from '@/test/services';

export const CHW_PATH = `/users/${CHW_ID}`;
export const ADMIN = buildManagedUser({ id: ADMIN_ID, fullName: 'Naomi Achieng', role: 'admin' });

export function renderAdmin(routes: RouteHandlers = {}, records: RecordLists = {}) {
  return renderApp({
    user: 'admin',
    records,
    routes: {
      'GET /dashboard': () => buildDashboard(),
      'GET /users': () => ({ users: [buildManagedUser(), ADMIN] }),
      'GET /invites': () => ({ invites: [] }),
      ...routes,
    },
  });
}

/** A route handler that answers `response`, and keeps each request's body or query in `calls`. */
export function createRecordingRoute(response?: unknown) {
  const calls: unknown[] = [];
  async function handle(request: Request) {
    const text = await request.text();
    calls.push(text ? JSON.parse(text) : Object.fromEntries(new URL(request.url).searchParams));
    return response;
  }
  return Object.assign(handle, { calls });
}

export function createErrorResponse(status: number, code: string) {
  return Response.json({ code, message: code }, { status });
}
