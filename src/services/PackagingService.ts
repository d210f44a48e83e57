import type { EntryChecksum } from '@/lib/apk/zip';
import type { Unsubscribe } from '@/lib/emitter';

/** An RSA key pair in DER: PKCS #8 and SubjectPublicKeyInfo. */
export interface KeyPair {
  privateKey: Uint8Array;
  publicKey: Uint8Array;
}

export interface SigningKey extends KeyPair {
  /** X.509 in DER. */
  certificate: Uint8Array;
}

/**
 * Native bulk I/O and cryptography, for which Hermes is too slow. It is independent of the APK
 * format.
 */
export interface PackagingPrimitives {
  /** Creates the file when it is missing, and never truncates it. */
  writeBytesAt: (path: string, offset: number, bytes: Uint8Array) => Promise<void>;
  /** Like `writeBytesAt`, with the content of `sourcePath`, in bounded memory. */
  writeFileAt: (path: string, offset: number, sourcePath: string) => Promise<EntryChecksum>;
  computeCrc32: (bytes: Uint8Array) => Promise<number>;
  /** SHA-256. */
  digestBytes: (bytes: Uint8Array) => Promise<Uint8Array>;
  /** SHA-256 of `prefix` followed by the range, which is read into memory. */
  digestFileRange: (
    path: string,
    offset: number,
    length: number,
    prefix: Uint8Array,
  ) => Promise<Uint8Array>;
  generateKeyPair: () => Promise<KeyPair>;
  /** RSASSA-PKCS1-v1_5 with SHA-256. */
  signBytes: (privateKey: Uint8Array, bytes: Uint8Array) => Promise<Uint8Array>;
  /** Encodes a PKCS #12 file. */
  encodeKeyStore: (
    privateKey: Uint8Array,
    certificate: Uint8Array,
    password: string,
  ) => Promise<Uint8Array>;
  /** Resolves to null unless `password` opens a PKCS #12 file that holds exactly one RSA key. */
  decodeKeyStore: (keyStore: Uint8Array, password: string) => Promise<SigningKey | null>;
}

export interface PreviewRequest {
  libraryPath: string;
  /** A zip file with the app's `assets/`, which exists until the preview has ended. */
  assetArchivePath: string | null;
  /** A value of `ORIENTATION_CODES`. */
  orientationCode: number;
}

/** Shows a GUI project's library in a separate process, one at a time. */
export interface PreviewService {
  /**
   * Resolves to the exit code once the preview has ended. Death by signal N gives 128 + N.
   * Rejects with `EBUSY` while another is open, and with `ETIMEDOUT` when Android does not start it.
   */
  runPreview: (request: PreviewRequest) => Promise<number>;
  /** Kills the preview, if there is one. */
  stopPreview: () => void;
  /** Receives the preview's stdout, stderr and crash report. */
  onPreviewOutput: (listener: (text: string) => void) => Unsubscribe;
}

export interface PackagingService extends PackagingPrimitives, PreviewService {
  /** Resolves once rustc can compile and link for the Android target. */
  prepareAndroidTarget: () => Promise<void>;
  /** A random secret, created once, that the programs which the user runs cannot read as a file. */
  getKeyStorePassword: () => Promise<string>;
}
