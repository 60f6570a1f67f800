import type { components } from '@/lib/api/schema.generated';

export type Account = Pick<components['schemas']['Session'], 'user' | 'organization'>;

export type SessionEndReason = 'session_expired' | 'account_deactivated';
