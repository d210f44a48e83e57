import { constants } from 'node:os';
import { dirname, join } from 'node:path';

import { buildLaunchCommand } from '@/lib/runtime/launchCommand';
import { UNPATCHED_LOADER_FILE_NAME } from '@tests/support/sandbox/installToolchain';
import type { Sandbox } from '@tests/support/sandbox/Sandbox';

/** Verifies that the sandbox enforces Android's restrictions, on which the other checks depend. */
export function defineNegativeControls(getSandbox: () => Sandbox) {
  test('kills the unpatched glibc with SIGSYS', async () => {
    const { layout, processModule } = getSandbox().machine;
    const loaderPath = join(dirname(layout.loaderPath), UNPATCHED_LOADER_FILE_NAME);
    const argv = buildLaunchCommand(
      { ...layout, loaderPath },
      { command: 'true', args: [], cwd: '/' },
    );

    const exitCode = await processModule.waitForExit(await processModule.startProcess(argv, {}));

    expect(exitCode).toBe(128 + constants.signals.SIGSYS);
  });

  // A raw syscall bypasses the preload library.
  test.each([
    ['execve in app storage', 'SYS_execve, "probe", (char *[]){"probe", NULL}, environ', 'EACCES'],
    ['a hard link', 'SYS_linkat, AT_FDCWD, "probe", AT_FDCWD, "link", 0', 'EACCES'],
    ['a netlink socket', 'SYS_socket, AF_NETLINK, SOCK_RAW, 0', 'EACCES'],
    ['the TCGETS2 ioctl', 'SYS_ioctl, STDIN_FILENO, TCGETS2, NULL', 'EACCES'],
    ['the TCSETSF ioctl', 'SYS_ioctl, STDIN_FILENO, TCSETSF, NULL', 'EACCES'],
    ['opening /usr', 'SYS_openat, AT_FDCWD, "/usr", O_RDONLY', 'ENOENT'],
    ['opening /tmp', 'SYS_openat, AT_FDCWD, "/tmp", O_RDONLY', 'ENOENT'],
    ['opening /etc/resolv.conf', 'SYS_openat, AT_FDCWD, "/etc/resolv.conf", O_RDONLY', 'ENOENT'],
  ])('refuses %s', async (_description, syscallArguments, expectedError) => {
    const output = await getSandbox().runCStatements(`print_result(syscall(${syscallArguments}));`);

    expect(output).toBe(expectedError);
  });

  test('grants no capabilities', async () => {
    expect(await getSandbox().runScript('grep CapEff /proc/self/status')).toMatch(/\t0+$/);
  });
}
