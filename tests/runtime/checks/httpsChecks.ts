import { runHostGit } from '@tests/support/git/hostGit';
import { startHttpsServer } from '@tests/support/sandbox/httpsServer';
import type { Sandbox } from '@tests/support/sandbox/Sandbox';

const GREETING_SCRIPT = `
  cargo init --name hello
  echo "greeting = $DEPENDENCY" >> Cargo.toml
  echo 'fn main() { print!("{}", greeting::TEXT); }' > src/main.rs
  cargo run`;

/** Each uses a different TLS library: Mbed TLS, GnuTLS and OpenSSL. */
const TRANSPORTS = ['libgit2', 'the git command', 'a sparse registry'] as const;

export function defineHttpsChecks(getSandbox: () => Sandbox) {
  async function startUntrustedServer() {
    const server = await startHttpsServer();
    await getSandbox().machine.forwardPort('TCP', server.port);
    return server;
  }

  /** Extends the archive's own bundle, to show that each client finds it without any setting. */
  async function startTrustedServer() {
    const server = await startUntrustedServer();
    await getSandbox().trustCertificate(server.certificate);
    return server;
  }

  function runWithDependency(
    { repositoryUrl, indexUrl }: { repositoryUrl: string; indexUrl: string },
    transport: (typeof TRANSPORTS)[number],
  ) {
    const isRegistry = transport === 'a sparse registry';
    const env = {
      DEPENDENCY: isRegistry
        ? '{ version = "1", registry = "local" }'
        : `{ git = "${repositoryUrl}" }`,
      CARGO_NET_GIT_FETCH_WITH_CLI: String(transport === 'the git command'),
      CARGO_NET_RETRY: '0',
      CARGO_REGISTRIES_LOCAL_INDEX: indexUrl,
    };
    return getSandbox().runScript(GREETING_SCRIPT, { env });
  }

  test.each(TRANSPORTS)('fetches a dependency through %s', async (transport) => {
    expect(await runWithDependency(await startTrustedServer(), transport)).toBe('Hello, HTTPS!');
  });

  test.each(TRANSPORTS)(
    'rejects an unknown certificate authority through %s',
    async (transport) => {
      const output = runWithDependency(await startUntrustedServer(), transport);

      await expect(output).rejects.toThrow(/certificate/);
    },
  );

  function downloadIndexEntry({ indexUrl }: { indexUrl: string }) {
    const env = { URL: `${indexUrl.replace('sparse+', '')}gr/ee/greeting` };
    return getSandbox().runScript('curl --fail --silent --show-error "$URL"', { env });
  }

  test('curl downloads a file', async () => {
    expect(await downloadIndexEntry(await startTrustedServer())).toContain('"vers":"1.0.0"');
  });

  test('curl rejects an unknown certificate authority', async () => {
    await expect(downloadIndexEntry(await startUntrustedServer())).rejects.toThrow(/certificate/);
  });

  test('clones, commits and pushes', async () => {
    const { repositoryUrl, repositoryDirectory } = await startTrustedServer();

    await getSandbox().runScript(
      `git clone "$URL" .
       git -c user.name=Ada -c user.email=ada@example.com commit --allow-empty --message=Pushed
       git push origin HEAD:topic`,
      { env: { URL: repositoryUrl } },
    );

    expect(runHostGit(repositoryDirectory, 'log', '--format=%s', 'topic')).toBe(
      'Pushed\nInitial commit',
    );
  });
}
