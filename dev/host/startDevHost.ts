import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

import { createProxyServer } from 'httpxy';
import { type WebSocket, WebSocketServer } from 'ws';

import type { SystemServices } from '@/services/Services';

import { createProcessTable, type ProcessTable } from '../ProcessTable';
import { SERVICES_PATH, TOKEN_PATH } from './rpc/protocol';
import { serveConnection } from './rpc/serveConnection';

/** Any other Host header means that a foreign name was pointed at loopback (DNS rebinding). */
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1)(:\d+)?$/;

interface DevHostOptions {
  /** 0 picks a free port. */
  port: number;
  /** Receives every request that is not for the dev host itself. */
  bundlerUrl: string;
  /** Called for each page that connects. Its processes end when it disconnects. */
  createServices: (processTable: ProcessTable) => SystemServices;
}

interface DevHost {
  url: string;
  stopHost: () => void;
}

function hasLoopbackHost({ headers }: IncomingMessage): boolean {
  return LOOPBACK_HOST_PATTERN.test(headers.host ?? '');
}

function hasOwnOrigin(request: IncomingMessage): boolean {
  const { host = '', origin } = request.headers;
  return hasLoopbackHost(request) && origin === `http://${host}`;
}

/**
 * Serves the preview and its services on loopback. The services start arbitrary processes, so they
 * need this server's own origin and a token, which the same-origin policy keeps from other pages.
 */
export async function startDevHost(options: DevHostOptions): Promise<DevHost> {
  const token = randomUUID();
  const bundlerProxy = createProxyServer({ target: options.bundlerUrl });
  const socketServer = new WebSocketServer({ noServer: true });
  const processTables = new Set<ProcessTable>();

  function acceptConnection(socket: WebSocket): void {
    const processTable = createProcessTable();
    processTables.add(processTable);
    socket.on('close', () => {
      processTable.killAllProcesses();
      processTables.delete(processTable);
    });
    serveConnection(socket, options.createServices(processTable));
  }

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    if (!hasLoopbackHost(request)) {
      response.writeHead(403).end();
    } else if (request.url === TOKEN_PATH) {
      response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
      response.end(JSON.stringify({ token }));
    } else {
      bundlerProxy.web(request, response).catch(() => response.destroy());
    }
  }

  function handleUpgrade(request: IncomingMessage, socket: Socket, head: Buffer): void {
    const url = new URL(request.url ?? '/', 'http://localhost');
    if (!hasOwnOrigin(request)) {
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    } else if (url.pathname !== SERVICES_PATH) {
      bundlerProxy.ws(request, socket, {}, head).catch(() => socket.destroy());
    } else if (url.searchParams.get('token') !== token) {
      socket.end('HTTP/1.1 401 Unauthorized\r\n\r\n');
    } else {
      socketServer.handleUpgrade(request, socket, head, acceptConnection);
    }
  }

  const server = createServer(handleRequest).on('upgrade', handleUpgrade);
  await once(server.listen(options.port, '127.0.0.1'), 'listening');

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stopHost() {
      for (const processTable of processTables) processTable.killAllProcesses();
      for (const socket of socketServer.clients) socket.terminate();
      server.close().closeAllConnections();
    },
  };
}
