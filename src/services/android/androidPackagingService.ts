import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { createSerialQueue } from '@/lib/serialQueue';
import { requirePackagingModule } from '@modules/toolchain/src/PackagingModule';
import { requirePreviewModule } from '@modules/toolchain/src/PreviewModule';

import type { PackagingService } from '../PackagingService';
import { createAndroidPreviewService } from './androidPreviewService';

const PASSWORD_STORAGE_KEY = 'keyStorePassword';

export function createAndroidPackagingService(): PackagingService {
  const native = requirePackagingModule();
  // Two first calls must not each store a different password.
  const runExclusively = createSerialQueue();

  async function getOrCreatePassword(): Promise<string> {
    const storedPassword = await getItemAsync(PASSWORD_STORAGE_KEY);
    if (storedPassword !== null) return storedPassword;
    const password = await native.generatePassword();
    await setItemAsync(PASSWORD_STORAGE_KEY, password);
    return password;
  }

  return {
    ...createAndroidPreviewService(requirePreviewModule()),
    writeBytesAt: (...args) => native.writeBytesAt(...args),
    writeFileAt: (...args) => native.writeFileAt(...args),
    computeCrc32: (bytes) => native.computeCrc32(bytes),
    digestBytes: (bytes) => native.digestBytes(bytes),
    digestFileRange: (...args) => native.digestFileRange(...args),
    generateKeyPair: () => native.generateKeyPair(),
    signBytes: (...args) => native.signBytes(...args),
    encodeKeyStore: (...args) => native.encodeKeyStore(...args),
    decodeKeyStore: (...args) => native.decodeKeyStore(...args),
    getKeyStorePassword: () => runExclusively(getOrCreatePassword),
    // The toolchain archive includes the target.
    prepareAndroidTarget: () => Promise.resolve(),
  };
}
