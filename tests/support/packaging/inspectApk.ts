import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { preparePythonEnvironment } from '../pythonPackages';

const runProgram = promisify(execFile);

const SCRIPT_PATH = join(__dirname, 'inspect_apk.py');
const REQUIREMENTS_PATH = join(__dirname, 'requirements.txt');

interface LibraryReport {
  machine: string;
  segmentAlignments: number[];
  exportedSymbols: string[];
  requiredSymbols: string[];
}

export function computeSha256Hex(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

async function runInspector(command: string, apkPath: string): Promise<unknown> {
  const { stdout } = await runProgram('python3', [SCRIPT_PATH, command, apkPath], {
    env: await preparePythonEnvironment(REQUIREMENTS_PATH),
  });
  return JSON.parse(stdout);
}

/** Rejects unless the signature is valid. */
export async function verifyApkSignature(apkPath: string) {
  return (await runInspector('signature', apkPath)) as {
    schemeVersion: number;
    certificateHex: string;
  };
}

export function readApkManifest(apkPath: string) {
  return runInspector('manifest', apkPath);
}

/** Resolves to the SHA-256 of each asset, by its path inside `assets/`. */
export async function readApkAssets(apkPath: string) {
  return (await runInspector('assets', apkPath)) as Record<string, string>;
}

/** Resolves to the offset of each entry's data, by entry name. Rejects for a wrong CRC. */
export async function readApkDataOffsets(apkPath: string) {
  return (await runInspector('offsets', apkPath)) as Record<string, number>;
}

export async function readApkLibrary(apkPath: string) {
  return (await runInspector('library', apkPath)) as LibraryReport;
}

/** Copies the APK with one bit flipped. A negative `offset` counts from the end. */
export async function createCorruptedCopy(apkPath: string, offset: number) {
  const bytes = await readFile(apkPath);
  const copyPath = `${apkPath}.corrupted`;
  await writeFile(copyPath, bytes.with(offset, bytes.at(offset)! ^ 1));
  return copyPath;
}
