import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { mapKeys } from 'es-toolkit';

import { createTarGzip } from '../git/archives';
import { commitAllFiles, runHostGit } from '../git/hostGit';
import { formatManifest } from '../loopbackRegistry';
import { createCertificate, listenOnLoopback } from '../loopbackServer';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { TEST_HOST_NAME } from './dnsServer';

const CRATE_FILES = {
  'Cargo.toml': formatManifest('greeting'),
  'src/lib.rs': 'pub const TEXT: &str = "Hello, HTTPS!";\n',
};

/** Runs git's own server, which is a CGI program. */
async function serveGit(projectRoot: string, request: IncomingMessage, response: ServerResponse) {
  const [path, query] = request.url!.split('?');
  const { stdout } = spawnSync('git', ['-c', 'http.receivepack=true', 'http-backend'], {
    input: await buffer(request),
    env: {
      ...process.env,
      CONTENT_TYPE: request.headers['content-type'],
      GIT_HTTP_EXPORT_ALL: '1',
      GIT_PROJECT_ROOT: projectRoot,
      PATH_INFO: path,
      QUERY_STRING: query,
      REQUEST_METHOD: request.method,
    },
  });
  const bodyOffset = stdout.indexOf('\r\n\r\n') + 4;
  const [, contentType = ''] =
    /^Content-Type: (.*)/m.exec(stdout.toString('latin1', 0, bodyOffset)) ?? [];
  response.setHeader('Content-Type', contentType).end(stdout.subarray(bodyOffset));
}

function createRegistryFiles(origin: string): Record<string, string | Buffer> {
  const crate = createTarGzip(mapKeys(CRATE_FILES, (_text, path) => `greeting-1.0.0/${path}`));
  const cksum = createHash('sha256').update(crate).digest('hex');
  return {
    '/index/config.json': JSON.stringify({ dl: `${origin}/crates` }),
    '/index/gr/ee/greeting': JSON.stringify({
      name: 'greeting',
      vers: '1.0.0',
      deps: [],
      features: {},
      cksum,
    }),
    '/crates/greeting/1.0.0/download': crate,
  };
}

/**
 * Serves the crate `greeting` as a git repository that accepts pushes, and from a sparse registry.
 * The server is on loopback under `TEST_HOST_NAME`, and stops at the end of the current test.
 */
export async function startHttpsServer(certificateExtensions: readonly string[] = []) {
  const directory = await createTemporaryDirectory();
  const repositoryDirectory = join(directory, 'greeting');
  runHostGit(directory, 'init', '--initial-branch=main', repositoryDirectory);
  commitAllFiles(repositoryDirectory, 'Initial commit', CRATE_FILES);

  const { cert, key } = createCertificate(directory, 'DNS', TEST_HOST_NAME, certificateExtensions);
  const server = createServer({ cert, key });
  await listenOnLoopback(server);
  const { port } = server.address() as AddressInfo;
  const origin = `https://${TEST_HOST_NAME}:${port}`;

  const registryFiles = createRegistryFiles(origin);
  server.on('request', (request, response) => {
    const registryFile = registryFiles[request.url!];
    if (registryFile === undefined) void serveGit(directory, request, response);
    else response.end(registryFile);
  });

  return {
    port,
    certificate: cert,
    repositoryDirectory,
    repositoryUrl: `${origin}/greeting`,
    indexUrl: `sparse+${origin}/index/`,
  };
}
