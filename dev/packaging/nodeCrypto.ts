import { createHash, generateKeyPair, sign, X509Certificate } from 'node:crypto';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';

import { asn1, pkcs12, pki } from 'node-forge';

import type { PackagingPrimitives, SigningKey } from '@/services/PackagingService';

const RSA_MODULUS_BITS = 2048;

/** A computer has no Android Keystore, and the keys that it makes sign only test apps. */
export const STAND_IN_KEY_STORE_PASSWORD = 'stand-in-key-store-password';

export function computeSha256(...parts: Uint8Array[]): Uint8Array {
  const hash = createHash('sha256');
  for (const part of parts) hash.update(part);
  return new Uint8Array(hash.digest());
}

function parseDer(bytes: Uint8Array): asn1.Asn1 {
  return asn1.fromDer(Buffer.from(bytes).toString('binary'));
}

function serializeDer(value: asn1.Asn1): Uint8Array {
  return new Uint8Array(Buffer.from(asn1.toDer(value).getBytes(), 'binary'));
}

function encodeKeyStore(
  privateKey: Uint8Array,
  certificate: Uint8Array,
  password: string,
): Uint8Array {
  const key = pki.privateKeyFromAsn1(parseDer(privateKey));
  const chain = [pki.certificateFromAsn1(parseDer(certificate))];
  return serializeDer(pkcs12.toPkcs12Asn1(key, chain, password, { algorithm: '3des' }));
}

function readKeyStoreBags(keyStore: Uint8Array, password: string): pkcs12.Bag[] {
  try {
    const { safeContents } = pkcs12.pkcs12FromAsn1(parseDer(keyStore), password);
    return safeContents.flatMap(({ safeBags }) => safeBags);
  } catch {
    return [];
  }
}

function decodeKeyStore(keyStore: Uint8Array, password: string): SigningKey | null {
  const bags = readKeyStoreBags(keyStore, password);
  const [key, ...otherKeys] = bags.flatMap((bag) => bag.key ?? []);
  const [leafCertificate] = bags.flatMap((bag) => bag.cert ?? []);
  if (key === undefined || leafCertificate === undefined || otherKeys.length > 0) return null;

  const certificate = serializeDer(pki.certificateToAsn1(leafCertificate));
  const { publicKey } = new X509Certificate(certificate);
  return {
    privateKey: serializeDer(pki.wrapRsaPrivateKey(pki.privateKeyToAsn1(key))),
    publicKey: new Uint8Array(publicKey.export({ type: 'spki', format: 'der' })),
    certificate,
  };
}

/** The packaging primitives that touch no file, which the dev host and the fake share. */
export const nodeCryptoPrimitives: Omit<
  PackagingPrimitives,
  'writeBytesAt' | 'writeFileAt' | 'digestFileRange'
> = {
  computeCrc32: (bytes) => Promise.resolve(crc32(bytes)),
  digestBytes: (bytes) => Promise.resolve(computeSha256(bytes)),
  async generateKeyPair() {
    const { privateKey, publicKey } = await promisify(generateKeyPair)('rsa', {
      modulusLength: RSA_MODULUS_BITS,
      privateKeyEncoding: { type: 'pkcs8', format: 'der' },
      publicKeyEncoding: { type: 'spki', format: 'der' },
    });
    return { privateKey: new Uint8Array(privateKey), publicKey: new Uint8Array(publicKey) };
  },
  signBytes(privateKey, bytes) {
    const key = { key: Buffer.from(privateKey), type: 'pkcs8', format: 'der' } as const;
    return Promise.resolve(new Uint8Array(sign('sha256', bytes, key)));
  },
  encodeKeyStore: (...args) => Promise.resolve(encodeKeyStore(...args)),
  decodeKeyStore: (...args) => Promise.resolve(decodeKeyStore(...args)),
};
