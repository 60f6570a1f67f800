import type { Database } from '@/lib/db/database';
import type { Role } from '@/lib/records';
import type { Clock } from '@/lib/services/clock';

/** The signed-in user's database and identity: the first argument of every writer. */
export interface Workspace {
  database: Database;
  user: { id: string; role: Role };
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
}
