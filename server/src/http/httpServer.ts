import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Dependencies } from '../dependencies.js';
import { createApp } from './app.js';

const REQUEST_TIMEOUT_MS = 60_000;
/** Exceeds the usual 60-second idle timeout of a proxy, so that it never reuses a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface HttpServer {
  port: number;
  /** Refuses new connections and resolves when the requests in progress have ended. */
  close(): Promise<void>;
}

async function closeServer(server: Server): Promise<void> {
  // `close` leaves open a keep-alive connection that becomes idle after the call.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}

export async function startHttpServer(dependencies: Dependencies): Promise<HttpServer> {
  const { HOST, PORT } = dependencies.settings;
  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies),
  );
  await once(server.listen(PORT, HOST), 'listening');
  return { port: (server.address() as AddressInfo).port, close: () => closeServer(server) };
}
