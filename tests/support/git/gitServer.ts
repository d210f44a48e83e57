import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import * as http from 'node:http';
import * as https from 'node:https';
import { basename, join } from 'node:path';
import { createGunzip } from 'node:zlib';

import type { StandInServices } from '@dev/StandInServices';

import { DEMO_FILES } from '../demoProject';
import { createCertificate, listenOnLoopback } from '../loopbackServer';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { commitAllFiles, runHostGit } from './hostGit';

const STATUS_CODES: Record<string, number> = {
  private: 401,
  forbidden: 403,
  limited: 429,
  broken: 500,
};

/** Handles the two requests of git's smart HTTP protocol. */
function serveRepository(
  directory: string,
  request: http.IncomingMessage,
  response: http.ServerResponse,
) {
  const isAdvertisement = request.method === 'GET';
  const args = ['upload-pack', '--stateless-rpc', ...(isAdvertisement ? ['--advertise-refs'] : [])];
  const child = spawn('git', [...args, directory]);
  response.setHeader(
    'Content-Type',
    `application/x-git-upload-pack-${isAdvertisement ? 'advertisement' : 'result'}`,
  );
  if (isAdvertisement) response.write('001e# service=git-upload-pack\n0000');
  // git compresses a request that names many refs.
  else if (request.headers['content-encoding'] === 'gzip')
    request.pipe(createGunzip()).pipe(child.stdin);
  else request.pipe(child.stdin);
  child.stdout.pipe(response);
}

/**
 * Starts a loopback HTTPS server and makes `services` trust it, so call it before the app starts.
 * `private` returns 401, `forbidden` 403, `limited` 429, `broken` 500 and an unknown name 404.
 * `stalled` never responds, and `insecure` redirects to `demo` over HTTP.
 */
export async function startGitServer(services: Pick<StandInServices, 'toolchain'>) {
  const rootDirectory = await createTemporaryDirectory();
  const layout = await services.toolchain.getLayout();
  const { certificatePath, ...tlsOptions } = createCertificate(
    layout.dataDirectory,
    'IP',
    '127.0.0.1',
  );
  const requestedNames: string[] = [];

  const handleRequest: http.RequestListener = (request, response) => {
    const url = request.url ?? '';
    const name = basename(url.split('/')[2] ?? '', '.git');
    const directory = join(rootDirectory, name);
    requestedNames.push(name);
    if (name === 'stalled') return;
    if (name === 'insecure') {
      response.writeHead(302, { Location: `http://${httpHost}${url.replace(name, 'demo')}` }).end();
    } else if (existsSync(directory)) {
      serveRepository(directory, request, response);
    } else {
      response.writeHead(STATUS_CODES[name] ?? 404, { 'WWW-Authenticate': 'Basic' }).end();
    }
  };
  const httpHost = await listenOnLoopback(http.createServer(handleRequest));
  const httpsServer = https.createServer(tlsOptions, handleRequest);
  const httpsHost = await listenOnLoopback(httpsServer);

  const baseEnvironment = {
    ...layout.baseEnvironment,
    GIT_SSL_CAINFO: certificatePath,
    no_proxy: '127.0.0.1',
  };
  services.toolchain.getLayout = () => Promise.resolve({ ...layout, baseEnvironment });

  return {
    requestedNames,
    getUrl: (name: string) => `https://${httpsHost}/owner/${name}`,
    /** Resets every later connection. */
    dropConnections: () => httpsServer.on('connection', (socket) => socket.destroy()),
    addRepository(name: string, files: Record<string, string> = DEMO_FILES) {
      runHostGit(rootDirectory, 'init', '--initial-branch=main', name);
      commitAllFiles(join(rootDirectory, name), 'Initial commit', files);
      return join(rootDirectory, name);
    },
  };
}
