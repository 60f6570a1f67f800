import { startBackend, type Backend, type BackendOptions } from '@/dev/backend/startBackend';

export type { Backend };

export const SETUP_TIMEOUT_MS = 300_000;

/** Keeps idle connections open, so that no request races gunicorn closing one and fails for a reason of its own. */
export function startTestBackend(options: BackendOptions = {}): Promise<Backend> {
  return startBackend({
    ...options,
    environment: { GUNICORN_CMD_ARGS: '--keep-alive 600', ...options.environment },
  });
}
