import type { Architecture } from '@/lib/runtime/manifest';

/** A syscall instruction whose number is a constant. */
export interface SyscallSite {
  syscallNumber: number;
  /** The address of the instruction that loads the number. */
  loadAddress: number;
  syscallAddress: number;
  /** True when a branch lands after the load, so that other code may pass another number. */
  isBranchTarget: boolean;
}

export interface CodePatch {
  address: number;
  expectedBytes: Buffer;
  newBytes: Buffer;
}

/** The patterns match instructions as objdump prints them, with single spaces. */
export interface InstructionSet {
  syscallPattern: RegExp;
  /** Matches a call, or any use of the register that holds the syscall number. */
  numberRegisterPattern: RegExp;
  /** Captures the constant that is loaded into that register. */
  numberLoadPattern: RegExp;
  /** Captures the hexadecimal target of a direct branch. */
  branchPattern: RegExp;
  /** Returns the patches that make `site` yield `result` without entering the kernel. */
  createStub: (site: SyscallSite, result: number) => CodePatch[];
}

function encodeWord(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32LE(value >>> 0);
  return bytes;
}

const ARM64_SVC = 0xd4000001;
const ARM64_MOVZ_X0 = 0xd2800000;
const ARM64_MOVN_X0 = 0x92800000;
const ARM64_IMMEDIATE_SHIFT = 5;

/** Encodes `mov x0, #value`. MOVN loads the complement of its immediate. */
function encodeArm64Move(value: number): Buffer {
  return value < 0
    ? encodeWord(ARM64_MOVN_X0 | (~value << ARM64_IMMEDIATE_SHIFT))
    : encodeWord(ARM64_MOVZ_X0 | (value << ARM64_IMMEDIATE_SHIFT));
}

const AMD64_SYSCALL = Buffer.of(0x0f, 0x05);
const AMD64_CLTQ = Buffer.of(0x48, 0x98);
const AMD64_MOV_EAX = Buffer.of(0xb8);

/** Encodes `mov $value,%eax`. */
function encodeAmd64Move(value: number): Buffer {
  return Buffer.concat([AMD64_MOV_EAX, encodeWord(value)]);
}

export const INSTRUCTION_SETS: Record<Architecture, InstructionSet> = {
  arm64: {
    syscallPattern: /^svc /,
    numberRegisterPattern: /^blr? |\b[wx]8\b/,
    numberLoadPattern: /^mov [wx]8, #(0x\w+)/,
    branchPattern: /^(?:b|b\.\w+|cbn?z|tbn?z) (?:.*, )?(\w+) </,
    createStub: ({ syscallAddress }, result) => [
      {
        address: syscallAddress,
        expectedBytes: encodeWord(ARM64_SVC),
        newBytes: encodeArm64Move(result),
      },
    ],
  },
  amd64: {
    syscallPattern: /^syscall$/,
    numberRegisterPattern: /^call |^syscall$|%[er]?ax\b|%al\b/,
    numberLoadPattern: /^mov \$(0x\w+),%eax$/,
    branchPattern: /^j\w+ (\w+) </,
    // `syscall` is too short to hold a move, so the load takes the result and `cltq` extends its sign.
    createStub: ({ syscallNumber, loadAddress, syscallAddress }, result) => [
      {
        address: loadAddress,
        expectedBytes: encodeAmd64Move(syscallNumber),
        newBytes: encodeAmd64Move(result),
      },
      { address: syscallAddress, expectedBytes: AMD64_SYSCALL, newBytes: AMD64_CLTQ },
    ],
  },
};
