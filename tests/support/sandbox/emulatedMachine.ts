import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { join as joinShellWords } from 'shlex';

import type { Environment } from '@/services/ProcessService';
import { createNodeProcessModule } from '@dev/bundled/nodeProcessModule';
import { findFreePort } from '@dev/findFreePort';
import { runProgram } from '@toolchain/builder/runProgram';

import { registerCleanup } from '../cleanup';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { waitUntil } from '../waitUntil';
import { buildGuestSystem, writeDiskImage } from './guestImages';
import { describeInstallation, installToolchain } from './installToolchain';
import type { SandboxMachine } from './SandboxMachine';

const BOOT_TIMEOUT_MS = 10 * 60_000;

/** Both are set up by guest/init. */
const INSTALL_DIRECTORY = '/data';
const DATA_DIRECTORY = '/data/files';

/** QEMU's user-mode network delivers this address to 127.0.0.1 of this computer. */
const HOST_LOOPBACK_ALIAS = '10.0.2.2';

type GuestSystem = Awaited<ReturnType<typeof buildGuestSystem>>;

function getQemuArgs(
  { kernelPath, initramfsPath }: GuestSystem,
  diskPath: string,
  sshPort: number,
) {
  return [
    ['-machine', 'virt'],
    // Enforces branch targets and pointer authentication, as recent phones do.
    ['-cpu', 'max,pauth-impdef=on,sve=off,sme=off'],
    ['-smp', '2'],
    ['-m', '3G'],
    ['-kernel', kernelPath],
    ['-initrd', initramfsPath],
    ['-append', 'console=ttyAMA0 quiet panic=-1'],
    ['-drive', `id=disk,if=none,format=raw,cache=unsafe,file=${diskPath}`],
    ['-device', 'virtio-blk-device,drive=disk'],
    ['-netdev', `user,id=network,ipv6=off,hostfwd=tcp:127.0.0.1:${sshPort}-:22`],
    ['-device', 'virtio-net-device,netdev=network'],
    ['-nographic', '-no-reboot'],
  ].flat();
}

function getSshArgs({ keyPath }: GuestSystem, sshPort: number, controlPath: string) {
  return [
    ['-F', 'none'],
    ['-i', keyPath],
    ['-p', String(sshPort)],
    ['-oBatchMode=yes', '-oIdentitiesOnly=yes', '-oLogLevel=ERROR'],
    // The guest generates a new host key at each boot.
    ['-oStrictHostKeyChecking=no', '-oUserKnownHostsFile=/dev/null'],
    // One connection serves every command, and ends with the guest. A key exchange takes a second.
    ['-oControlMaster=auto', '-oControlPersist=yes', `-oControlPath=${controlPath}`],
    ['root@127.0.0.1'],
  ].flat();
}

/** Boots a guest that has `installDirectory` as its disk. Returns ssh's arguments to reach it. */
async function bootGuest(installDirectory: string) {
  const system = await buildGuestSystem();
  const directory = await createTemporaryDirectory();
  const diskPath = join(directory, 'disk.img');
  await writeDiskImage(installDirectory, diskPath);
  const sshPort = await findFreePort();

  const qemu = spawn('qemu-system-aarch64', getQemuArgs(system, diskPath, sshPort));
  await once(qemu, 'spawn');
  const closeEvent = once(qemu, 'close');
  registerCleanup(() => {
    qemu.kill('SIGKILL');
    return closeEvent;
  });
  let consoleOutput = '';
  for (const stream of [qemu.stdout, qemu.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (consoleOutput += text));
  }

  // The SSH server prints this once it listens.
  const isListening = () => consoleOutput.includes('Not backgrounding');
  await waitUntil(() => isListening() || qemu.exitCode !== null, BOOT_TIMEOUT_MS);
  if (!isListening()) throw new Error(`The guest did not boot:\n${consoleOutput}`);
  return getSshArgs(system, sshPort, join(directory, 'ssh'));
}

/** An arm64 machine under QEMU, with the arm64 archive. It stops at the end of the current test. */
export async function startEmulatedMachine(): Promise<SandboxMachine> {
  const { installDirectory, manifest } = await installToolchain('arm64');
  const sshArgs = await bootGuest(installDirectory);
  const { layout, sandboxCommand } = describeInstallation(
    'arm64',
    INSTALL_DIRECTORY,
    DATA_DIRECTORY,
  );
  // ssh reports death by a signal as 255, and the guest's shell as 128 + the signal.
  const sshModule = createNodeProcessModule((argv) => [
    'ssh',
    ...sshArgs,
    `${joinShellWords([...argv])}; exit`,
  ]);

  return {
    layout,
    manifest,
    dataDirectory: DATA_DIRECTORY,
    processModule: {
      ...sshModule,
      startProcess(argv, environment) {
        const assignments = Object.entries(environment).map(([name, value]) => `${name}=${value}`);
        const guestArgv = ['env', '-i', ...assignments, ...sandboxCommand, ...argv];
        return sshModule.startProcess(guestArgv, process.env as Environment);
      },
    },
    async forwardPort(protocol, port) {
      const listener = `${protocol}4-LISTEN:${port},bind=127.0.0.1,fork,reuseaddr`;
      const script = `
        socat -T60 ${listener} ${protocol}4:${HOST_LOOPBACK_ALIAS}:${port} < /dev/null > /dev/null 2>&1 &
        until netstat -ln | grep -q 127.0.0.1:${port}; do sleep 0.1; done`;
      await runProgram('ssh', ['-n', ...sshArgs, script]);
    },
  };
}
