import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from '../dependencies.js';
import { createApp } from './app.js';

/** Enough for a single-request upload of 5 MB at 150 kbit/s. */
const REQUEST_TIMEOUT_MS = 300_000;
/** Exceeds the usual 60-second idle timeout of a proxy, so that it never reuses a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Refuses new connections and resolves when the requests in progress have ended. */
  close(): Promise<void>;
}

async function closeServer(server: Server, timeoutMs: number): Promise<void> {
  // `close` leaves open a keep-alive connection that becomes idle after the call.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

export async function startHttpServer(dependencies: Dependencies): Promise<HttpServer> {
  const { HOST, PORT, SHUTDOWN_TIMEOUT_SECONDS } = dependencies.settings;
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies),
  );
  server.setTimeout(KEEP_ALIVE_TIMEOUT_MS);
  await once(server.listen(PORT, HOST), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: () => closeServer(server, SHUTDOWN_TIMEOUT_SECONDS * 1000),
  };
}
