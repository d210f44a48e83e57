// A self-signed X.509 certificate (RFC 5280) in DER. java.security reads one but cannot create one.

import { encodeUtf8 } from '../utf8';
import { concatBytes } from './bytes';

const DER_TAGS = {
  integer: 0x02,
  bitString: 0x03,
  null: 0x05,
  objectIdentifier: 0x06,
  utf8String: 0x0c,
  utcTime: 0x17,
  generalizedTime: 0x18,
  sequence: 0x30,
  set: 0x31,
};

/** 1.2.840.113549.1.1.11 */
const SHA256_WITH_RSA_OID = Uint8Array.of(0x2a, 0x86, 0x48, 0x86, 0xf7, 0x0d, 0x01, 0x01, 0x0b);

/** 2.5.4.3 */
const COMMON_NAME_OID = Uint8Array.of(0x55, 0x04, 0x03);

// An app can never change its certificate, so its validity must not depend on the phone's clock.
const NOT_BEFORE = '200101000000Z';
const NO_EXPIRY = '99991231235959Z';

function encodeLength(length: number): Uint8Array {
  if (length < 0x80) return Uint8Array.of(length);
  if (length < 0x100) return Uint8Array.of(0x81, length);
  return Uint8Array.of(0x82, length >> 8, length & 0xff);
}

function encodeDer(tag: keyof typeof DER_TAGS, ...parts: Uint8Array[]): Uint8Array {
  const content = concatBytes(...parts);
  return concatBytes(Uint8Array.of(DER_TAGS[tag]), encodeLength(content.length), content);
}

function encodeSignatureAlgorithm(): Uint8Array {
  return encodeDer(
    'sequence',
    encodeDer('objectIdentifier', SHA256_WITH_RSA_OID),
    encodeDer('null'),
  );
}

function encodeName(commonName: string): Uint8Array {
  const attribute = encodeDer(
    'sequence',
    encodeDer('objectIdentifier', COMMON_NAME_OID),
    encodeDer('utf8String', encodeUtf8(commonName)),
  );
  return encodeDer('sequence', encodeDer('set', attribute));
}

/** Encodes the TBSCertificate, which is the part that the signature covers. */
export function encodeCertificateBody(commonName: string, publicKey: Uint8Array): Uint8Array {
  const serialNumber = encodeDer('integer', Uint8Array.of(1));
  const name = encodeName(commonName);
  const validity = encodeDer(
    'sequence',
    encodeDer('utcTime', encodeUtf8(NOT_BEFORE)),
    encodeDer('generalizedTime', encodeUtf8(NO_EXPIRY)),
  );
  return encodeDer(
    'sequence',
    serialNumber,
    encodeSignatureAlgorithm(),
    name,
    validity,
    name,
    publicKey,
  );
}

export function encodeCertificate(body: Uint8Array, signature: Uint8Array): Uint8Array {
  const unusedBitCount = Uint8Array.of(0);
  return encodeDer(
    'sequence',
    body,
    encodeSignatureAlgorithm(),
    encodeDer('bitString', unusedBitCount, signature),
  );
}
