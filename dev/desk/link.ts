import {once} from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import {delay, noop} from 'es-toolkit';
import {HOST, PORTS} from '../emulators/addresses';
import type {LinkPorts, NetworkMode} from './types';

/** About a weak 3G signal. */
const SLOW = {latencyMs: 300, bytesPerMs: 20};

interface Connection {
  phone: Socket;
  server: Socket;
  /** Who has sent something that a silent cut swallowed. */
  unheard: Set<'phone' | 'server'>;
}

/**
 * One phone's signal: TCP relays to the emulators, on ports that the system
 * picks. They also spare phones from sharing a browser's six connections a host.
 */
export class Link {
  private mode: NetworkMode = 'on';
  private readonly relays: Server[] = [];
  private readonly connections = new Set<Connection>();
  readonly ports = this.open();

  setMode(mode: NetworkMode): void {
    this.mode = mode;
    this.connections.forEach(connection => this.dropIfNoticed(connection));
  }

  close(): void {
    this.setMode('off');
    this.relays.forEach(relay => relay.close());
  }

  private async open(): Promise<LinkPorts> {
    return {
      auth: await this.relayTo(PORTS.auth),
      firestore: await this.relayTo(PORTS.firestore),
      functions: await this.relayTo(PORTS.functions),
    };
  }

  private async relayTo(port: number): Promise<number> {
    const relay = createServer({noDelay: true}, phone => {
      const server = connect({port, host: HOST, noDelay: true});
      const connection: Connection = {phone, server, unheard: new Set()};
      this.connections.add(connection);
      phone.on('close', () => {
        server.destroy();
        this.connections.delete(connection);
      });
      this.carry(connection, 'phone', server);
      this.carry(connection, 'server', phone);
      this.dropIfNoticed(connection);
    });
    this.relays.push(relay);
    await once(relay.listen(0, HOST), 'listening');
    return (relay.address() as AddressInfo).port;
  }

  private async carry(
    connection: Connection,
    from: 'phone' | 'server',
    to: Socket,
  ): Promise<void> {
    const pass = (deliver: () => void): void => {
      if (this.mode === 'silent' || connection.unheard.size > 0) {
        connection.unheard.add(from);
        this.dropIfNoticed(connection);
      } else {
        deliver();
      }
    };
    try {
      for await (const chunk of connection[from].on('error', noop)) {
        if (this.mode === 'slow') {
          await delay(SLOW.latencyMs + chunk.length / SLOW.bytesPerMs);
        }
        pass(() => to.write(chunk));
      }
      pass(() => to.end());
    } catch {
      pass(() => to.destroy());
    }
  }

  /**
   * A connection that lost data is dead. As on a real network, a phone finds
   * that out only by sending, so one that just listens goes on waiting.
   */
  private dropIfNoticed({phone, unheard}: Connection): void {
    if (
      this.mode === 'off' ||
      (this.mode !== 'silent' && unheard.has('phone'))
    ) {
      phone.destroy();
    }
  }
}
