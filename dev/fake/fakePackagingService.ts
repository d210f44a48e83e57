import type { FileSystemService } from '@/services/FileSystemService';

import {
  computeSha256,
  nodeCryptoPrimitives,
  STAND_IN_KEY_STORE_PASSWORD,
} from '../packaging/nodeCrypto';
import {
  createSimulatedPreview,
  type StandInPackagingService,
} from '../packaging/simulatedPreview';

/** Writes real, signed APKs into the in-memory `fileSystem`. */
export function createFakePackagingService(fileSystem: FileSystemService): StandInPackagingService {
  async function writeBytesAt(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    const isNew = (await fileSystem.getFileInfo(path)) === null;
    const previousContent = isNew ? new Uint8Array() : await fileSystem.readFile(path);
    const content = new Uint8Array(Math.max(previousContent.length, offset + bytes.length));
    content.set(previousContent);
    content.set(bytes, offset);
    await fileSystem.writeFileAtomically(path, content);
  }

  return {
    ...nodeCryptoPrimitives,
    ...createSimulatedPreview(),
    writeBytesAt,
    async writeFileAt(path, offset, sourcePath) {
      const bytes = await fileSystem.readFile(sourcePath);
      await writeBytesAt(path, offset, bytes);
      return { crc32: await nodeCryptoPrimitives.computeCrc32(bytes), sizeBytes: bytes.length };
    },
    async digestFileRange(path, offset, length, prefix) {
      const content = await fileSystem.readFile(path);
      return computeSha256(prefix, content.subarray(offset, offset + length));
    },
    prepareAndroidTarget: () => Promise.resolve(),
    getKeyStorePassword: () => Promise.resolve(STAND_IN_KEY_STORE_PASSWORD),
  };
}
