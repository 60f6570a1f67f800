import { findFreePort, formatLocalUrl } from '@/dev/backend/ports';
import { defineReplayApi } from '@/dev/backend/processDefinitions';
import { ProcessGroup, type Environment } from '@/dev/backend/ProcessGroup';

export interface ReplayServer {
  apiUrl: string;
  setTime: (time: Date) => Promise<void>;
  stop: () => Promise<void>;
}

/** Starts a temporary API with a settable clock, on the database that `environment` names. */
export async function startReplayServer(environment: Environment): Promise<ReplayServer> {
  const port = await findFreePort();
  const apiUrl = formatLocalUrl(port);
  const processes = new ProcessGroup({ printsOutput: process.env.BACKEND_LOG === '1' });
  await processes.start(defineReplayApi(environment, port));

  async function setTime(time: Date): Promise<void> {
    const response = await fetch(`${apiUrl}/clock`, { method: 'PUT', body: time.toISOString() });
    if (!response.ok) throw new Error(`Setting the replay clock answered ${response.status}.`);
  }
  return { apiUrl, setTime, stop: () => processes.stopAll() };
}
