import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

import { createProxyServer } from 'httpxy';
import { type WebSocket, WebSocketServer } from 'ws';

import { createDisposableStore, type DisposableStore } from '@/lib/DisposableStore';
import type { SystemServices } from '@/services/Services';

import { SERVICES_PATH } from './rpc/protocol';
import { serveConnection } from './rpc/serveConnection';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Any other Host header means that a foreign name was pointed at loopback (DNS rebinding). */
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1)(:\d+)?$/;

const COOKIE_ATTRIBUTES = `Path=${SERVICES_PATH}; HttpOnly; SameSite=Strict`;

/** Called for each page that connects. `disposables` is released when the page disconnects. */
export type ServicesFactory = (disposables: DisposableStore) => SystemServices;

interface DevHostOptions {
  /** 0 picks a free port. */
  port: number;
  /** Receives every request that is not for the dev host itself. */
  bundlerUrl: string;
  createServices: ServicesFactory;
}

interface DevHost {
  /** Holds the token, which only the account that started the host may learn. */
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

/** A browser shares cookies among ports, so each host names its own. */
function formatCookie({ socket }: IncomingMessage, token: string): string {
  return `peacrab-token-${String(socket.localPort)}=${token}`;
}

/**
 * Serves the preview and its services on loopback. The services start arbitrary processes, so a
 * request needs this server's origin, which excludes other pages, and a token, which excludes other
 * accounts.
 */
export async function startDevHost(options: DevHostOptions): Promise<DevHost> {
  const token = randomUUID();
  const bundlerProxy = createProxyServer({ target: options.bundlerUrl });
  const socketServer = new WebSocketServer({ noServer: true });
  const connections = new Set<DisposableStore>();

  function acceptConnection(socket: WebSocket): void {
    const disposables = createDisposableStore(() => connections.delete(disposables));
    connections.add(disposables);
    socket.on('close', disposables.dispose);
    serveConnection(socket, options.createServices(disposables));
  }

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    if (!hasLoopbackHost(request)) {
      response.writeHead(403).end();
    } else if (searchParams.get('token') === token) {
      searchParams.delete('token');
      response.setHeader('Set-Cookie', `${formatCookie(request, token)}; ${COOKIE_ATTRIBUTES}`);
      const query = searchParams.size > 0 ? `?${searchParams.toString()}` : '';
      response.writeHead(303, { Location: pathname + query }).end();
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
    } else if (!request.headers.cookie?.split('; ').includes(formatCookie(request, token))) {
      socket.end('HTTP/1.1 401 Unauthorized\r\n\r\n');
    } else {
      socketServer.handleUpgrade(request, socket, head, acceptConnection);
    }
  }

  const server = createServer(handleRequest).on('upgrade', handleUpgrade);
  await once(server.listen(options.port, LOOPBACK_ADDRESS), 'listening');

  return {
    // A browser tries `localhost` on ::1 first, where another account could listen for the token.
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}/?token=${token}`,
    stopHost() {
      for (const connection of connections) connection.dispose();
      for (const socket of socketServer.clients) socket.terminate();
      server.close().closeAllConnections();
    },
  };
}
