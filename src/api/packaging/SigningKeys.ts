import { isEqual } from 'es-toolkit';

import { encodeCertificate, encodeCertificateBody } from '@/lib/apk/certificate';
import { createId } from '@/lib/createId';
import { UserError } from '@/lib/errors';
import type { PackageVariant } from '@/lib/model/packageOptions';
import { createSerialQueue } from '@/lib/serialQueue';
import type { PackagingPrimitives, SigningKey } from '@/services/PackagingService';

import { hasPath } from '../files/hasPath';
import type { System } from '../System';

const COMMON_NAMES = { debug: 'Peacrab Debug', release: 'Peacrab Release' };

/** One key per variant, shared by all projects. Each is a PKCS #12 file in app storage. */
export interface SigningKeys {
  /** Generates the key on first use. */
  getKey: (variant: PackageVariant) => Promise<SigningKey>;
  isReleaseKeyUnreadable: () => Promise<boolean>;
  /** Resolves to true when storing `key` would replace a different, readable release key. */
  conflictsWithReleaseKey: (key: SigningKey) => Promise<boolean>;
  /** Keeps a copy of an unreadable key file, in case the failure to read it was temporary. */
  storeReleaseKey: (key: SigningKey) => Promise<void>;
}

export async function generateSigningKey(
  primitives: Pick<PackagingPrimitives, 'generateKeyPair' | 'signBytes'>,
  variant: PackageVariant,
): Promise<SigningKey> {
  const keyPair = await primitives.generateKeyPair();
  const body = encodeCertificateBody(COMMON_NAMES[variant], keyPair.publicKey);
  const signature = await primitives.signBytes(keyPair.privateKey, body);
  return { ...keyPair, certificate: encodeCertificate(body, signature) };
}

/** Reads the key store back, because it can become the only copy of the key. */
export async function encodeVerifiedKeyStore(
  primitives: PackagingPrimitives,
  key: SigningKey,
  password: string,
): Promise<Uint8Array> {
  const keyStore = await primitives.encodeKeyStore(key.privateKey, key.certificate, password);
  const decodedKey = await primitives.decodeKeyStore(keyStore, password);
  if (!isEqual(decodedKey?.certificate, key.certificate)) {
    throw new Error(`The encoded key store does not decode: sizeBytes=${keyStore.length}`);
  }
  return keyStore;
}

export function createSigningKeys({
  directories,
  fileSystem,
  packaging,
}: Pick<System, 'directories' | 'fileSystem' | 'packaging'>): SigningKeys {
  const keyDirectory = `${directories.data}/keys`;
  // Two projects that build at once must not each generate a key.
  const runExclusively = createSerialQueue();

  function getKeyPath(variant: PackageVariant): string {
    return `${keyDirectory}/${variant}.p12`;
  }

  async function hasKeyFile(variant: PackageVariant): Promise<boolean> {
    return hasPath(fileSystem, getKeyPath(variant));
  }

  /** Resolves to null when the file is missing or cannot be decrypted. */
  async function readKey(variant: PackageVariant): Promise<SigningKey | null> {
    if (!(await hasKeyFile(variant))) return null;
    const keyStore = await fileSystem.readFile(getKeyPath(variant));
    return packaging.decodeKeyStore(keyStore, await packaging.getKeyStorePassword());
  }

  async function writeKey(variant: PackageVariant, key: SigningKey): Promise<void> {
    const password = await packaging.getKeyStorePassword();
    const keyStore = await encodeVerifiedKeyStore(packaging, key, password);
    await fileSystem.createDirectory(keyDirectory);
    await fileSystem.writeFileAtomically(getKeyPath(variant), keyStore);
  }

  async function getKey(variant: PackageVariant): Promise<SigningKey> {
    const storedKey = await readKey(variant);
    if (storedKey !== null) return storedKey;
    // A new release key would silently produce APKs that cannot update the earlier ones.
    if (variant === 'release' && (await hasKeyFile(variant))) {
      throw new UserError('The release key can no longer be read. Restore it from a backup.');
    }
    const key = await generateSigningKey(packaging, variant);
    await writeKey(variant, key);
    return key;
  }

  async function isReleaseKeyUnreadable(): Promise<boolean> {
    return (await hasKeyFile('release')) && (await readKey('release')) === null;
  }

  async function storeReleaseKey(key: SigningKey): Promise<void> {
    if (await isReleaseKeyUnreadable()) {
      const keyStore = await fileSystem.readFile(getKeyPath('release'));
      await fileSystem.writeFileAtomically(`${keyDirectory}/release-${createId()}.p12`, keyStore);
    }
    await writeKey('release', key);
  }

  return {
    isReleaseKeyUnreadable,
    getKey: (variant) => runExclusively(() => getKey(variant)),
    async conflictsWithReleaseKey(key) {
      const releaseKey = await readKey('release');
      return releaseKey !== null && !isEqual(releaseKey.certificate, key.certificate);
    },
    storeReleaseKey: (key) => runExclusively(() => storeReleaseKey(key)),
  };
}
