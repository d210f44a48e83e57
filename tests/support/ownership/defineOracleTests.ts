import { partition, without } from 'es-toolkit';

import type { System } from '@/api/System';
import type { LineState } from '@/lib/ownership/OwnershipReport';
import type { SystemServices } from '@/services/Services';

import { startTestApp } from '../testApp';
import { ADVANCED_CASES } from './advancedCases';
import { BASIC_CASES } from './basicCases';
import { analyzeCases, type AnalyzedCases, compileModules } from './compileCases';
import { CONTROL_FLOW_CASES } from './controlFlowCases';

/**
 * In a case, a comment names the error that the view has to explain on its line. `no probe` marks a
 * line before which a statement is not allowed, is unreachable, cannot name the variable, or would
 * repeat an error that rustc reports once.
 */
export const OWNERSHIP_CASES = { ...BASIC_CASES, ...CONTROL_FLOW_CASES, ...ADVANCED_CASES };

const PROBE_PREFIXES = { use: 'let _ = &', mutation: 'let _ = &mut ' };
type ProbeKind = keyof typeof PROBE_PREFIXES;

const RESULTS_BY_CODE: Record<string, string> = {
  E0381: 'uninitialized',
  E0382: 'moved',
  E0425: 'out of scope',
  E0499: 'borrowed',
  E0502: 'borrowed',
};

interface Probe {
  caseName: string;
  label: string;
  code: string;
  expectedResult: string;
}

function predictResult(state: LineState | undefined, kind: ProbeKind) {
  switch (state) {
    case undefined:
      return 'out of scope';
    case 'uninitialized':
    case 'maybeUninitialized':
      return 'uninitialized';
    case 'moved':
    case 'maybeMoved':
    case 'partlyMoved':
      return 'moved';
    case 'borrowed':
      return kind === 'use' ? 'compiles' : 'borrowed';
    case 'mutablyBorrowed':
      return 'borrowed';
    default:
      return 'compiles';
  }
}

/** One copy of the function for each line and kind, with a statement inserted before that line. */
function listProbes(cases: AnalyzedCases): Probe[] {
  return [...cases].flatMap(([caseName, { variableName, lines, states }]) =>
    lines.flatMap((line, index) => {
      const isInFunction = lines
        .slice(0, index)
        .some((precedingLine) => precedingLine.includes('fn run'));
      if (!isInFunction || line.includes('no probe') || states[index] === 'conflict') return [];
      return (['use', 'mutation'] as const).map((kind) => ({
        caseName,
        label: `${kind} before line ${index + 1}`,
        code: lines.toSpliced(index, 0, `${PROBE_PREFIXES[kind]}${variableName};`).join('\n'),
        expectedResult: predictResult(states[index], kind),
      }));
    }),
  );
}

async function runProbes(system: System, probes: Probe[]) {
  const modules = probes.map(({ code }) => code);
  const { firstLineNumbers, errors } = await compileModules(system, modules);
  return probes.map((probe, index) => {
    const lineIndex = probe.code.split('\n').findIndex((line) => line.startsWith('let _ = &'));
    const lineNumber = firstLineNumbers[index]! + lineIndex;
    const error = errors.find(({ range }) => range.startLine + 1 === lineNumber);
    const result = error ? (RESULTS_BY_CODE[error.code ?? ''] ?? error.message) : 'compiles';
    return { ...probe, result };
  });
}

/** Compares the view with what rustc says of a use and a mutation inserted before each line. */
export function defineOracleTests(createServices: () => Promise<SystemServices>) {
  const caseNames = Object.keys(OWNERSHIP_CASES);
  let cases: AnalyzedCases;
  let results: Awaited<ReturnType<typeof runProbes>>;

  beforeAll(async () => {
    const { system } = await startTestApp(await createServices());
    cases = await analyzeCases(system, OWNERSHIP_CASES);
    // An unresolved name can end the compilation before the borrow checker runs.
    const batches = partition(
      listProbes(cases),
      (probe) => probe.expectedResult === 'out of scope',
    );
    results = (await Promise.all(batches.map((probes) => runProbes(system, probes)))).flat();
  });

  // rustc rejects every mutation of a variable without `mut`.
  test.each(without(caseNames, 'a change without mut'))(
    'predicts which inserted statements compile, for %s',
    (caseName) => {
      const probes = results.filter((probe) => probe.caseName === caseName);

      expect(probes).not.toEqual([]);
      expect(probes.map(({ label, expectedResult }) => `${label}: ${expectedResult}`)).toEqual(
        probes.map(({ label, result }) => `${label}: ${result}`),
      );
    },
  );

  test.each(caseNames)('shows an error exactly where rustc has one, for %s', (caseName) => {
    const { lines, events, errorCodes } = cases.get(caseName)!;

    const markedCodes = events
      .filter(({ kind }) => kind === 'error')
      .map(({ lineIndex }) => /E\d{4}$/.exec(lines[lineIndex]!)?.[0] ?? lines[lineIndex]);

    expect(markedCodes).toEqual(errorCodes);
  });
}
