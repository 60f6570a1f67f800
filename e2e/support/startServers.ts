import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { DEV_DIRECTORY, getNodeBinaryPath, ROOT_DIRECTORY } from '@/dev/backend/paths';
import { ProcessGroup } from '@/dev/backend/ProcessGroup';
import { startBackend, type Backend } from '@/dev/backend/startBackend';
import { loadDemoData } from '@/dev/demo/loadDemoData';

import { E2E_PORTS } from './addresses';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/preview');

async function exportPreview(backend: Backend): Promise<void> {
  await promisify(execFile)(
    getNodeBinaryPath('expo'),
    ['export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY, DEV_DIRECTORY],
    {
      // Tailwind reads its configuration from the working directory.
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_PUBLIC_API_URL: backend.apiUrl, EXPO_PUBLIC_LIVE_URL: backend.liveUrl },
    },
  );
}

/**
 * Starts an isolated backend and serves a static export of the preview, unless E2E_PREVIEW_URL and
 * E2E_API_URL name running ones. Returns the function that stops what was started.
 */
export async function startServers({
  withDemoData,
}: {
  withDemoData: boolean;
}): Promise<() => Promise<void>> {
  if (Boolean(process.env.E2E_PREVIEW_URL) !== Boolean(process.env.E2E_API_URL)) {
    throw new Error('Set both E2E_PREVIEW_URL and E2E_API_URL, or neither.');
  }
  if (process.env.E2E_PREVIEW_URL) return async () => {};

  const backend = await startBackend({ ports: E2E_PORTS, withWorker: true, withLive: true, withMail: true });
  const previewProcesses = new ProcessGroup();
  async function stopServers(): Promise<void> {
    await Promise.all([previewProcesses.stopAll(), backend.stop()]);
  }

  try {
    if (withDemoData) await loadDemoData(backend.environment);
    await exportPreview(backend);
    await previewProcesses.start({
      name: 'preview',
      command: getNodeBinaryPath('expo'),
      args: ['serve', EXPORT_DIRECTORY, '--port', String(E2E_PORTS.preview)],
      cwd: ROOT_DIRECTORY,
      port: E2E_PORTS.preview,
    });
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
