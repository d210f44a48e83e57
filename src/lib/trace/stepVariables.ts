import type { DebugVariable } from '../values/DebugVariable';
import { type FileAnalysis, verifyVariables } from '../values/verifyVariables';
import type { TraceStep } from './TraceRecording';

export interface AnalyzedSteps {
  steps: readonly TraceStep[];
  analysesByPath: Readonly<Record<string, FileAnalysis>>;
}

export interface StepVariable extends DebugVariable {
  isChanged: boolean;
}

export interface HistoryEntry {
  stepIndex: number;
  lineNumber: number;
  summary: string;
  isChanged: boolean;
}

export interface VariableHistory {
  kind: 'iterations' | 'changes';
  entries: HistoryEntry[];
}

const PENDING_ANALYSIS: FileAnalysis = { source: null, graphs: [], isPending: true };

function verifyStep({ analysesByPath }: AnalyzedSteps, step: TraceStep): DebugVariable[] {
  const analysis = analysesByPath[step.path] ?? PENDING_ANALYSIS;
  return verifyVariables(step.unverifiedVariables, analysis, { ...step, isInsideLine: false });
}

function findSameVariable(
  variables: readonly DebugVariable[],
  { name, declarationLineNumber }: DebugVariable,
): DebugVariable | undefined {
  return variables.find(
    (other) => other.name === name && other.declarationLineNumber === declarationLineNumber,
  );
}

/** Marks what differs from the previous step of the same call. */
export function listStepVariables(trace: AnalyzedSteps, stepIndex: number): StepVariable[] {
  const step = trace.steps[stepIndex];
  if (step === undefined) return [];
  const previousStep = trace.steps.findLast(
    ({ callId }, index) => index < stepIndex && callId === step.callId,
  );
  const previousVariables = verifyStep(trace, previousStep ?? step);
  return verifyStep(trace, step).map((variable) => ({
    ...variable,
    isChanged: findSameVariable(previousVariables, variable)?.summary !== variable.summary,
  }));
}

/** Lists the value each time that the step's line ran or, for a line that ran once, each change in its call. */
export function listVariableHistory(
  trace: AnalyzedSteps,
  selectedStep: TraceStep,
  variable: DebugVariable,
): VariableHistory {
  const isSameLine = ({ path, lineNumber, functionName }: TraceStep): boolean =>
    lineNumber === selectedStep.lineNumber &&
    path === selectedStep.path &&
    functionName === selectedStep.functionName;
  const isRepeated = trace.steps.filter(isSameLine).length > 1;
  const entries = trace.steps
    .flatMap((step, stepIndex) => {
      if (isRepeated ? !isSameLine(step) : step.callId !== selectedStep.callId) return [];
      const summary = findSameVariable(verifyStep(trace, step), variable)?.summary;
      return summary === undefined ? [] : [{ stepIndex, lineNumber: step.lineNumber, summary }];
    })
    .map((entry, index, values) => ({
      ...entry,
      isChanged: entry.summary !== values[index - 1]?.summary,
    }));
  return isRepeated
    ? { kind: 'iterations', entries }
    : { kind: 'changes', entries: entries.filter(({ isChanged }) => isChanged) };
}
