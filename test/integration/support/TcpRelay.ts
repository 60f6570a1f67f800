import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '@/dev/backend/ports';

/** Forwards a local port to a service, so that a test can take the service away from one backend only. */
export class TcpRelay {
  /** Sees each chunk on its way to the service. Returning false withholds it and everything after it. */
  inspectChunk: (chunk: Buffer) => boolean = () => true;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((client) => this.relayConnection(client));

  constructor(
    readonly port: number,
    private readonly target: { host: string; port: number },
  ) {}

  async open(): Promise<void> {
    await once(this.server.listen(this.port, LOOPBACK_HOST), 'listening');
  }

  /** Drops every connection and refuses new ones. */
  async close(): Promise<void> {
    this.sockets.forEach((socket) => socket.destroy());
    await once(this.server.close(), 'close');
  }

  private relayConnection(client: Socket): void {
    const service = connect({ ...this.target, noDelay: true });
    let isForwarding = true;
    client.setNoDelay().on('data', (chunk: Buffer) => {
      isForwarding &&= this.inspectChunk(chunk);
      if (isForwarding) service.write(chunk);
    });
    service.pipe(client);
    for (const socket of [client, service]) {
      this.sockets.add(socket);
      // 'close' follows every error.
      socket.on('error', () => undefined);
      socket.on('close', () => {
        this.sockets.delete(socket);
        client.destroy();
        service.destroy();
      });
    }
  }
}
