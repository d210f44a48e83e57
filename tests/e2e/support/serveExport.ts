import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';

/** Chromium recognizes fonts and images by their content. */
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript; charset=utf-8',
};

/** Serves a web export on loopback. A path that names no file is a route, and gets the page. */
export async function serveExport(directory: string) {
  const server = createServer((request, response) => {
    const requestedPath = join(directory, new URL(request.url!, 'http://localhost').pathname);
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const path = isFile ? requestedPath : join(directory, 'index.html');
    response.setHeader('Content-Type', CONTENT_TYPES[extname(path)] ?? 'application/octet-stream');
    createReadStream(path).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
