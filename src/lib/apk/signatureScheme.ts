// APK Signature Scheme v2, with one RSA signer.

import { range } from 'es-toolkit';

import { encodeUtf8 } from '../utf8';
import { concatBytes, encodeUint32, encodeUint64 } from './bytes';

const CHUNK_SIZE = 1024 * 1024;
const CHUNK_DIGEST_MARKER = 0xa5;
const CONTENT_DIGEST_MARKER = 0x5a;
const RSA_PKCS1_SHA256_ALGORITHM_ID = 0x0103;
const V2_BLOCK_ID = 0x7109871a;
const BLOCK_MAGIC = 'APK Sig Block 42';

/** The block ends with its size, as 8 bytes, and the magic. */
const BLOCK_FOOTER_SIZE = 8 + BLOCK_MAGIC.length;

export interface ByteRange {
  offset: number;
  length: number;
}

interface Signer {
  signedData: Uint8Array;
  signature: Uint8Array;
  publicKey: Uint8Array;
}

function addLengthPrefix(...parts: Uint8Array[]): Uint8Array {
  const bytes = concatBytes(...parts);
  return concatBytes(encodeUint32(bytes.length), bytes);
}

function encodeSequence(...items: Uint8Array[]): Uint8Array {
  return addLengthPrefix(...items.map((item) => addLengthPrefix(item)));
}

function encodeAlgorithmValue(value: Uint8Array): Uint8Array {
  return concatBytes(encodeUint32(RSA_PKCS1_SHA256_ALGORITHM_ID), addLengthPrefix(value));
}

/** Splits one section of the APK into the chunks that are digested separately. */
export function splitIntoChunks(section: ByteRange): ByteRange[] {
  const endOffset = section.offset + section.length;
  return range(section.offset, endOffset, CHUNK_SIZE).map((offset) => ({
    offset,
    length: Math.min(CHUNK_SIZE, endOffset - offset),
  }));
}

export function encodeChunkPrefix(chunk: ByteRange): Uint8Array {
  return concatBytes(Uint8Array.of(CHUNK_DIGEST_MARKER), encodeUint32(chunk.length));
}

/** Returns the bytes whose SHA-256 is the APK's content digest. */
export function encodeChunkDigests(chunkDigests: readonly Uint8Array[]): Uint8Array {
  return concatBytes(
    Uint8Array.of(CONTENT_DIGEST_MARKER),
    encodeUint32(chunkDigests.length),
    ...chunkDigests,
  );
}

export function encodeSignedData(contentDigest: Uint8Array, certificate: Uint8Array): Uint8Array {
  const additionalAttributes = encodeSequence();
  return concatBytes(
    encodeSequence(encodeAlgorithmValue(contentDigest)),
    encodeSequence(certificate),
    additionalAttributes,
  );
}

export function encodeSigningBlock({ signedData, signature, publicKey }: Signer): Uint8Array {
  const signer = concatBytes(
    addLengthPrefix(signedData),
    encodeSequence(encodeAlgorithmValue(signature)),
    addLengthPrefix(publicKey),
  );
  const idAndValue = concatBytes(encodeUint32(V2_BLOCK_ID), encodeSequence(signer));
  const pair = concatBytes(encodeUint64(idAndValue.length), idAndValue);
  const blockSize = encodeUint64(pair.length + BLOCK_FOOTER_SIZE);
  return concatBytes(blockSize, pair, blockSize, encodeUtf8(BLOCK_MAGIC));
}
