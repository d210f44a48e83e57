import { z } from 'zod';

import { decodeUtf8 } from '@/lib/utf8';

import type { GdbConnection } from './GdbConnection';

/**
 * The function that std calls between the panic hook and unwinding. The first name applies when std
 * has debug info, and the second when it has none.
 */
export const PANIC_FUNCTION_NAMES = ['std::panicking::rust_panic', '__rustc::rust_panic'];

/**
 * Truncates long messages, such as those of `assert_eq!`. The program's output has the full text.
 */
const MAX_MESSAGE_BYTES = 4_096;

/** The registers of the function's `&mut dyn PanicPayload`, for which std has no debug info. */
const ARGUMENT_REGISTERS: Record<string, { payload: string; vtable: string }> = {
  aarch64: { payload: '$x0', vtable: '$x1' },
  'i386:x86-64': { payload: '$rdi', vtable: '$rsi' },
};

/** The vtable entry of `take_box`, whose symbol names the payload's type. */
const METHOD_INDEX = 4;

/** For each payload type, the index of the word that points at its text. The next is the length. */
const TEXT_PAYLOADS = [
  { symbolPattern: /FormatStringPayload/, pointerIndex: 1 },
  { symbolPattern: /StaticStrPayload|Payload(<&str>|ReE)/, pointerIndex: 0 },
];

const valueSchema = z.object({ value: z.string() });
const memorySchema = z.object({ memory: z.tuple([z.object({ contents: z.string() })]) });

/** Call it at a stop in the panic function. Returns null for a payload that is not text. */
export async function readPanicMessage(
  gdb: GdbConnection,
  threadId: number,
  architecture = '',
): Promise<string | null> {
  async function readWord(register: string, index: number): Promise<string> {
    const expression = `((unsigned long *) ${register})[${index}]`;
    const args = ['--thread', String(threadId), '--frame', '0', '--language', 'c', expression];
    const { results } = await gdb.sendCommand('-data-evaluate-expression', args);
    return valueSchema.parse(results).value;
  }

  const registers = ARGUMENT_REGISTERS[architecture];
  if (registers === undefined) return null;
  const methodAddress = await readWord(registers.vtable, METHOD_INDEX);
  const symbol = await gdb.runConsoleCommand(`info symbol ${methodAddress}`);
  const payload = TEXT_PAYLOADS.find(({ symbolPattern }) => symbolPattern.test(symbol));
  if (payload === undefined) return null;

  const address = await readWord(registers.payload, payload.pointerIndex);
  const length = Number(await readWord(registers.payload, payload.pointerIndex + 1));
  if (length === 0) return '';

  const args = [address, String(Math.min(length, MAX_MESSAGE_BYTES))];
  const { results } = await gdb.sendCommand('-data-read-memory-bytes', args);
  const hexBytes = memorySchema.parse(results).memory[0].contents.match(/../g) ?? [];
  return decodeUtf8(Uint8Array.from(hexBytes, (digits) => parseInt(digits, 16)));
}
