import type { Architecture } from '@/lib/runtime/manifest';

import { INSTRUCTION_SETS } from './instructionSets';
import { stubBlockedSyscalls } from './patchGlibc';

/** Syscall 1 is allowed, 2 is blocked but must succeed, and 3 is blocked. */
const POLICY = { allowedNumbers: [1], succeedingNumbers: [2] };

/** Machine code from GNU as, by objdump's text. */
const ENCODINGS: Record<string, string> = {
  'mov x8, #0x1': '280080d2',
  'mov x8, #0x2': '480080d2',
  'mov x8, #0x3': '680080d2',
  'mov x8, x6': 'e80306aa',
  'mov x0, #0': '000080d2',
  'mov x0, #-38': 'a0048092',
  'cbz w0, 4 <f+0x4>': 'e0ffff34',
  'svc #0x0': '010000d4',
  'mov $0x3,%eax': 'b803000000',
  'mov $-38,%eax': 'b8daffffff',
  cltq: '4898',
  syscall: '0f05',
};

function assembleCode(instructions: string[]) {
  return Buffer.from(instructions.map((text) => ENCODINGS[text]).join(''), 'hex');
}

function patchCode(
  architecture: Architecture,
  instructions: string[],
  code = assembleCode(instructions),
) {
  const lines = instructions.map((text, index) => {
    const address = assembleCode(instructions.slice(0, index)).length;
    return `   ${address.toString(16)}:\t${text}`;
  });
  stubBlockedSyscalls(code, lines.join('\n'), INSTRUCTION_SETS[architecture], POLICY);
  return code;
}

test('makes a blocked arm64 syscall return -ENOSYS', () => {
  expect(patchCode('arm64', ['mov x8, #0x3', 'svc #0x0'])).toEqual(
    assembleCode(['mov x8, #0x3', 'mov x0, #-38']),
  );
});

test('makes a blocked amd64 syscall return -ENOSYS', () => {
  expect(patchCode('amd64', ['mov $0x3,%eax', 'syscall'])).toEqual(
    assembleCode(['mov $-38,%eax', 'cltq']),
  );
});

test('makes a syscall that must succeed return 0', () => {
  expect(patchCode('arm64', ['mov x8, #0x2', 'svc #0x0'])).toEqual(
    assembleCode(['mov x8, #0x2', 'mov x0, #0']),
  );
});

test.each([
  ['is allowed', ['mov x8, #0x1', 'svc #0x0']],
  ['takes its number from a register', ['mov x8, #0x3', 'mov x8, x6', 'svc #0x0']],
])('keeps a syscall that %s', (_description, instructions) => {
  expect(patchCode('arm64', instructions)).toEqual(assembleCode(instructions));
});

test('refuses a blocked syscall that a branch reaches with another number', () => {
  expect(() => patchCode('arm64', ['mov x8, #0x3', 'svc #0x0', 'cbz w0, 4 <f+0x4>'])).toThrow(
    'A branch lands',
  );
});

test('refuses code that differs from its disassembly', () => {
  expect(() => patchCode('arm64', ['mov x8, #0x3', 'svc #0x0'], Buffer.alloc(8))).toThrow(
    'Code differs',
  );
});
