import { formatLocalUrl } from '@/dev/backend/ports';

/** Fixed, because the export compiles the API address into the preview and Metro caches the result. */
export const E2E_PORTS = { api: 8100, live: 8101, preview: 8182, smtp: 1125, inbox: 1180 };

export const API_URL = process.env.E2E_API_URL ?? formatLocalUrl(E2E_PORTS.api);
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? formatLocalUrl(E2E_PORTS.preview);
export const INBOX_URL = process.env.E2E_INBOX_URL ?? formatLocalUrl(E2E_PORTS.inbox);
