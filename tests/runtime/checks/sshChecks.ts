import { TEST_HOST_NAME } from '@tests/support/sandbox/dnsServer';
import type { Sandbox } from '@tests/support/sandbox/Sandbox';
import { startSshServer } from '@tests/support/sandbox/ssh/sshServer';

export function defineSshChecks(getSandbox: () => Sandbox) {
  /** Returns a function that runs ssh with a new key in a new home directory. */
  async function prepareLogin() {
    const { createDirectory, machine, runScript } = getSandbox();
    const HOME = await createDirectory();
    const publicKey = await runScript(
      `ssh-keygen -q -t ed25519 -N '' -f ~/.ssh/id_ed25519
       cat ~/.ssh/id_ed25519.pub`,
      { env: { HOME } },
    );
    const port = await startSshServer(publicKey);
    await machine.forwardPort('TCP', port);
    return (hostKeyPolicy: string) =>
      runScript('ssh -o StrictHostKeyChecking="$POLICY" "$URL" uptime', {
        env: { HOME, POLICY: hostKeyPolicy, URL: `ssh://${TEST_HOST_NAME}:${port}` },
      });
  }

  test('logs in with a key from ssh-keygen', async () => {
    const runSsh = await prepareLogin();

    expect(await runSsh('accept-new')).toBe('received uptime');
  });

  test('refuses an unknown host', async () => {
    const runSsh = await prepareLogin();

    await expect(runSsh('ask')).rejects.toThrow('Host key verification failed');
  });

  test('remembers a host that was accepted', async () => {
    const runSsh = await prepareLogin();
    await runSsh('accept-new');

    expect(await runSsh('yes')).toBe('received uptime');
  });
}
