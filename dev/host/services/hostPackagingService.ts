import { constants } from 'node:fs';
import { type FileHandle, open } from 'node:fs/promises';
import { crc32 } from 'node:zlib';

import type { EntryChecksum } from '@/lib/apk/zip';
import { createSerialQueue } from '@/lib/serialQueue';
import type { PackagingPrimitives } from '@/services/PackagingService';
import type { ToolchainService } from '@/services/ToolchainService';

import {
  computeSha256,
  nodeCryptoPrimitives,
  STAND_IN_KEY_STORE_PASSWORD,
} from '../../packaging/nodeCrypto';
import {
  createSimulatedPreview,
  type StandInPackagingService,
} from '../../packaging/simulatedPreview';
import { prepareAndroidTarget } from '../prepareAndroidTarget';

const COPY_BUFFER_SIZE = 1024 * 1024;
const WRITE_WITHOUT_TRUNCATING = constants.O_WRONLY | constants.O_CREAT;

async function runWithFile<Result>(
  path: string,
  flags: number,
  task: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const file = await open(path, flags);
  try {
    return await task(file);
  } finally {
    await file.close();
  }
}

async function writeFully(file: FileHandle, offset: number, bytes: Uint8Array): Promise<void> {
  let writtenCount = 0;
  while (writtenCount < bytes.length) {
    const remainingCount = bytes.length - writtenCount;
    const result = await file.write(bytes, writtenCount, remainingCount, offset + writtenCount);
    writtenCount += result.bytesWritten;
  }
}

async function copyWithChecksum(
  source: FileHandle,
  destination: FileHandle,
  offset: number,
): Promise<EntryChecksum> {
  const buffer = new Uint8Array(COPY_BUFFER_SIZE);
  const checksum = { crc32: 0, sizeBytes: 0 };
  for (;;) {
    const chunk = buffer.subarray(0, (await source.read(buffer, 0, buffer.length)).bytesRead);
    if (chunk.length === 0) return checksum;
    await writeFully(destination, offset + checksum.sizeBytes, chunk);
    checksum.crc32 = crc32(chunk, checksum.crc32);
    checksum.sizeBytes += chunk.length;
  }
}

export const hostPackagingPrimitives: PackagingPrimitives = {
  ...nodeCryptoPrimitives,
  writeBytesAt: (path, offset, bytes) =>
    runWithFile(path, WRITE_WITHOUT_TRUNCATING, (file) => writeFully(file, offset, bytes)),
  writeFileAt: (path, offset, sourcePath) =>
    runWithFile(sourcePath, constants.O_RDONLY, (source) =>
      runWithFile(path, WRITE_WITHOUT_TRUNCATING, (file) => copyWithChecksum(source, file, offset)),
    ),
  digestFileRange: (path, offset, length, prefix) =>
    runWithFile(path, constants.O_RDONLY, async (file) => {
      const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset);
      if (bytesRead < length)
        throw new RangeError(
          `Range ends past the file: path=${path}, offset=${offset}, length=${length}`,
        );
      return computeSha256(prefix, buffer);
    }),
};

export function createHostPackagingService(toolchain: ToolchainService): StandInPackagingService {
  const runExclusively = createSerialQueue();
  return {
    ...hostPackagingPrimitives,
    ...createSimulatedPreview(),
    prepareAndroidTarget: () =>
      runExclusively(async () => prepareAndroidTarget(await toolchain.getLayout())),
    getKeyStorePassword: () => Promise.resolve(STAND_IN_KEY_STORE_PASSWORD),
  };
}
