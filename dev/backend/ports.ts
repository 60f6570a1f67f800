import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

import { SetupError } from './SetupError';

export const LOOPBACK_HOST = '127.0.0.1';

export function formatLocalUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Returns a port that the operating system reports as unused. */
export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export function isPortListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, LOOPBACK_HOST);
    socket.once('error', () => resolve(false));
    socket.once('connect', () => {
      socket.destroy();
      resolve(true);
    });
  });
}

export async function requireFreePort(port: number, purpose: string): Promise<void> {
  if (await isPortListening(port)) {
    throw new SetupError(`Port ${port} (${purpose}) is in use. Stop the process that listens on it.`);
  }
}
