import { createInterface } from 'node:readline';

import type { PackagingPrimitives } from '@/services/PackagingService';

import { startKotlinMain } from '../kotlinCore';

const MAIN_CLASS = 'dev.peacrab.toolchain.core.packaging.CallPrimitiveKt';

function encodeArgument(value: string | number | Uint8Array) {
  return typeof value === 'object' ? Buffer.from(value).toString('base64') : String(value);
}

function decodeJsonValue(_key: string, value: unknown) {
  return typeof value === 'string' ? new Uint8Array(Buffer.from(value, 'base64')) : value;
}

/** Runs the phone's packaging primitives in one JVM, until `stopProcess` is called. */
export async function startKotlinPrimitives() {
  const child = await startKotlinMain(MAIN_CLASS);
  const resultLines = createInterface(child.stdout)[Symbol.asyncIterator]();

  function bindPrimitive(name: keyof PackagingPrimitives) {
    return async <Result>(...args: (string | number | Uint8Array)[]) => {
      child.stdin.write(`${[name, ...args.map(encodeArgument)].join('\t')}\n`);
      const line = await resultLines.next();
      if (line.done) throw new Error(`The JVM exited during a call: name=${name}`);
      return JSON.parse(line.value, decodeJsonValue) as Result;
    };
  }

  const primitives: PackagingPrimitives = {
    writeBytesAt: bindPrimitive('writeBytesAt'),
    writeFileAt: bindPrimitive('writeFileAt'),
    computeCrc32: bindPrimitive('computeCrc32'),
    digestBytes: bindPrimitive('digestBytes'),
    digestFileRange: bindPrimitive('digestFileRange'),
    generateKeyPair: bindPrimitive('generateKeyPair'),
    signBytes: bindPrimitive('signBytes'),
    encodeKeyStore: bindPrimitive('encodeKeyStore'),
    decodeKeyStore: bindPrimitive('decodeKeyStore'),
  };
  return { primitives, stopProcess: () => void child.stdin.end() };
}
