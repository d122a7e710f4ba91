import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import { URL } from 'node:url';

const PACKET_BYTES = 4096;

export interface ThrottledProxy {
  url: string;
  /** Drops the open connections, as a lost signal would. */
  dropConnections: () => void;
  stop: () => void;
}

/** Returns a stream transform. All streams that use it share one link's bandwidth. */
function createLink(bitsPerSecond: number) {
  let busyUntilMs = 0;
  return async function* transmitChunks(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      for (let offset = 0; offset < chunk.length; offset += PACKET_BYTES) {
        const packet = chunk.subarray(offset, offset + PACKET_BYTES);
        const nowMs = performance.now();
        busyUntilMs = Math.max(busyUntilMs, nowMs) + (packet.length * 8 * 1000) / bitsPerSecond;
        await setTimeout(busyUntilMs - nowMs);
        yield packet;
      }
    }
  };
}

/** Starts a TCP proxy to a relay on loopback, with `bitsPerSecond` in each direction. */
export async function startThrottledProxy(
  relayUrl: string,
  bitsPerSecond: number,
): Promise<ThrottledProxy> {
  const [uplink, downlink] = [createLink(bitsPerSecond), createLink(bitsPerSecond)];
  const sockets = new Set<Socket>();
  const server = createServer((client) => {
    const relay = connect(Number(new URL(relayUrl).port), '127.0.0.1');
    sockets.add(client).add(relay);
    Promise.all([pipeline(client, uplink, relay), pipeline(relay, downlink, client)]).catch(() => {
      client.destroy();
      relay.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
    sockets.clear();
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    dropConnections,
    stop() {
      server.close();
      dropConnections();
    },
  };
}
