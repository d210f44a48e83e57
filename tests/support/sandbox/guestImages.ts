import { execFileSync } from 'node:child_process';
import { cp, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { runCachedStep } from '@toolchain/builder/cache';
import { listTree } from '@toolchain/builder/fileTree';
import { runProgram } from '@toolchain/builder/runProgram';
import {
  downloadPackages,
  extractPackages,
  type PackageSet,
} from '@toolchain/debian/downloadPackages';

const GUEST_PACKAGES: PackageSet = {
  name: 'guest',
  // modprobe loads liblzma at run time, without depending on it.
  requirements: [
    'linux-image-arm64-16k',
    'liblzma5',
    'base-files',
    'busybox',
    'dropbear-bin',
    'socat',
  ],
  excludedGlobs: [],
};

/** The kernel modules that guest/init loads, and their dependencies. */
const USED_MODULE_PATTERN =
  /\/(crc16|crc32c_generic|ext4|jbd2|mbcache|(net_)?failover|virtio\w*)\.ko/;

/** The image is sparse, so only its content takes space. */
const DISK_SIZE = '8G';

async function writeInitramfs(rootDirectory: string, outputPath: string) {
  const paths = (await listTree(rootDirectory))
    .map((entry) => entry.path)
    .filter((path) => !path.includes('.ko') || USED_MODULE_PATTERN.test(path));
  execFileSync('cpio', ['--create', '--format=newc', '--null', '--quiet', `--file=${outputPath}`], {
    cwd: rootDirectory,
    input: paths.join('\0'),
  });
}

/** Builds an arm64 system with 16 KB pages, and a key that can log in to it as root. */
export async function buildGuestSystem() {
  const packages = await downloadPackages(GUEST_PACKAGES, 'arm64');
  const getPaths = (directory: string) => ({
    kernelPath: join(directory, 'kernel'),
    initramfsPath: join(directory, 'initramfs'),
    keyPath: join(directory, 'key'),
  });

  async function writeOutput(directory: string) {
    const { kernelPath, initramfsPath, keyPath } = getPaths(directory);
    const rootDirectory = join(directory, 'root');
    await extractPackages(packages, rootDirectory);
    const bootFileNames = await readdir(join(rootDirectory, 'boot'));
    const kernelName = bootFileNames.find((name) => name.startsWith('vmlinuz'))!;
    await rename(join(rootDirectory, 'boot', kernelName), kernelPath);

    await cp(join(__dirname, 'guest'), rootDirectory, { recursive: true });
    await runProgram('ssh-keygen', ['-t', 'ed25519', '-N', '', '-f', keyPath]);
    await cp(`${keyPath}.pub`, join(rootDirectory, 'root/.ssh/authorized_keys'));
    await writeInitramfs(rootDirectory, initramfsPath);
    await rm(rootDirectory, { recursive: true });
  }

  const sourcePaths = ['tests/support/sandbox/guest', 'tests/support/sandbox/guestImages.ts'];
  return getPaths(
    await runCachedStep({ name: 'guest-system', inputs: [packages], sourcePaths, writeOutput }),
  );
}

/** Writes an ext4 image with the content of `directory`. */
export async function writeDiskImage(directory: string, imagePath: string) {
  await runProgram('mke2fs', ['-t', 'ext4', '-d', directory, imagePath, DISK_SIZE]);
}
