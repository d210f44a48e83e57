import type { InstructionSet, SyscallSite } from './instructionSets';

interface Instruction {
  address: number;
  text: string;
}

function parseInstructions(disassembly: string): Instruction[] {
  return [...disassembly.matchAll(/^ *([0-9a-f]+):\t(.*)$/gm)].map(
    ([, address = '', text = '']) => ({
      address: parseInt(address, 16),
      text: text.replace(/\s+/g, ' ').trim(),
    }),
  );
}

function findBranchTargets(
  instructions: readonly Instruction[],
  branchPattern: RegExp,
): Set<number> {
  const targets = instructions.flatMap(({ text }) => branchPattern.exec(text)?.[1] ?? []);
  return new Set(targets.map((target) => parseInt(target, 16)));
}

/** Returns the syscalls in objdump's `disassembly` whose number is a constant. */
export function findSyscallSites(
  disassembly: string,
  instructionSet: InstructionSet,
): SyscallSite[] {
  const { syscallPattern, numberRegisterPattern, numberLoadPattern, branchPattern } =
    instructionSet;
  const instructions = parseInstructions(disassembly);
  const branchTargets = findBranchTargets(instructions, branchPattern);

  const sites: SyscallSite[] = [];
  let latestLoad: Omit<SyscallSite, 'syscallAddress'> | undefined;
  for (const { address, text } of instructions) {
    if (latestLoad !== undefined && branchTargets.has(address)) latestLoad.isBranchTarget = true;
    if (latestLoad !== undefined && syscallPattern.test(text)) {
      sites.push({ ...latestLoad, syscallAddress: address });
    }

    const constant = numberLoadPattern.exec(text)?.[1];
    if (constant !== undefined) {
      latestLoad = { syscallNumber: Number(constant), loadAddress: address, isBranchTarget: false };
    } else if (numberRegisterPattern.test(text)) {
      latestLoad = undefined;
    }
  }
  return sites;
}
