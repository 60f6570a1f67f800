import path from 'node:path';

import { DEV_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { LOOPBACK_HOST } from './ports';
import type { Environment } from './ProcessGroup';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@127.0.0.1:5432/postgres';
const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379/0';

export interface BackendPorts {
  api: number;
  live: number;
  smtp: number;
  inbox: number;
}

export interface BackendEnvironment extends Environment {
  DATABASE_URL: string;
  REDIS_KEY_PREFIX: string;
}

/**
 * Returns the settings of the backend called `name`, which is also its Redis key prefix and the name
 * of its database on the server that DATABASE_URL points to.
 */
export function createBackendEnvironment(name: string, ports: BackendPorts): BackendEnvironment {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = name;
  return {
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: process.env.REDIS_URL ?? DEFAULT_REDIS_URL,
    REDIS_KEY_PREFIX: `${name}:`,
    SECRET_KEY: 'development-only-secret-key-not-for-production',
    // A line for each request would scroll Metro's QR code out of view.
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'WARNING',
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(ports.smtp),
    SMTP_SECURITY: 'none',
    MAIL_SENDER: 'Hodi <hodi@example.org>',
    // Tests and screenshots sign in hundreds of times from one address.
    RATE_LIMIT_MULTIPLIER: '1000',
    PYTHONPATH: [SERVER_DIRECTORY, path.join(DEV_DIRECTORY, 'server')].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
  };
}
