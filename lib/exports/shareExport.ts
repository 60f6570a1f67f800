import { strFromU8 } from 'fflate';

import { ApiError } from '@/lib/api/errors';
import type { components } from '@/lib/api/schema.generated';
import type { Services } from '@/lib/services/services';
import type { UserSession } from '@/lib/session/userSession';

export type ExportRequest = components['schemas']['ExportRequest'];
export type BackgroundExport = components['schemas']['Export'];

const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };
/** The answer can be a file of 5,000 rows, on a slow link. */
const EXPORT_TIMEOUT_MS = 120_000;

/** Shares a small export at once and returns null. A large one is returned, for the caller to poll. */
export async function requestExport(
  { sharing }: Services,
  { api }: UserSession,
  body: ExportRequest,
): Promise<BackgroundExport | null> {
  let isBackground = false;
  const buffer = await api.request(
    async (client) => {
      const result = await client.POST('/exports', { body, parseAs: 'arrayBuffer' });
      isBackground = result.response.status === 202;
      return result;
    },
    { timeoutMs: EXPORT_TIMEOUT_MS },
  );
  const bytes = new Uint8Array(buffer);
  if (isBackground) return JSON.parse(strFromU8(bytes)) as BackgroundExport;

  const name = `hodi-${body.dataset}-${body.startDate}-to-${body.endDate}.${body.format}`;
  await sharing.shareBytes({ name, mimeType: MIME_TYPES[body.format] }, bytes);
  return null;
}

export async function fetchExport({ api }: UserSession, id: string): Promise<BackgroundExport> {
  const backgroundExport = await api.request((client) =>
    client.GET('/exports/{id}', { params: { path: { id } } }),
  );
  if (backgroundExport.status !== 'failed') return backgroundExport;
  throw new ApiError(409, { code: 'export_failed', message: `Export ${id} has status "failed".` });
}

export async function shareBackgroundExport(
  { sharing, server }: Services,
  session: UserSession,
  id: string,
): Promise<void> {
  // The download bypasses the API client, so this request also refreshes an expired token.
  const { fileName, format } = await fetchExport(session, id);
  await sharing.shareDownload(
    { name: fileName, mimeType: MIME_TYPES[format] },
    `${server.apiUrl}/exports/${id}/file`,
    {
      Authorization: `Bearer ${await session.getAccessToken()}`,
    },
  );
}
