import { once } from 'es-toolkit';

import type { DebugVariable } from '../values/DebugVariable';
import { describeFrame } from '../values/describeValue';
import type { RawFrame } from '../values/RawValue';
import { RECORD_PREFIX } from './traceScript';

/** More steps cannot be selected on a slider, and would take a phone over a minute to record. */
export const MAX_STEP_COUNT = 10_000;

/** The state of the program before a line runs. */
export interface TraceStep {
  path: string;
  /** 1-based. */
  lineNumber: number;
  functionName: string;
  /** Equal for the steps of one call of a function. */
  callId: number;
  /** These include stale bytes. Show them through `listStepVariables`. */
  unverifiedVariables: DebugVariable[];
  /** How much of the recording's output was written before this step. */
  outputLength: number;
}

type EndReason = 'exit' | 'limit' | 'panic' | 'signal';

export interface TraceRecording {
  steps: readonly TraceStep[];
  output: string;
  endReason: EndReason;
}

type TraceRecord =
  | { type: 'step'; path: string; lineNumber: number; callId: number; frame: RawFrame }
  | { type: 'output'; text: string }
  | { type: 'limit' };

interface RecordingBuilder {
  /** Receives gdb's output, in chunks of any size. */
  appendText: (text: string) => void;
  /** Only the first call has an effect. */
  endRecording: (endReason: EndReason) => void;
}

export interface RecordingListeners {
  onProgress: (stepCount: number) => void;
  /** Called once. The program may still be running. */
  onEnd: (recording: TraceRecording) => void;
}

export function createRecordingBuilder({
  onProgress,
  onEnd,
}: RecordingListeners): RecordingBuilder {
  const steps: TraceStep[] = [];
  /** Most variables are the same from step to step, and share one object. */
  const latestVariables = new Map<string, DebugVariable>();
  let output = '';
  let partialLine = '';
  const endRecording = once((endReason: EndReason) => onEnd({ steps, output, endReason }));

  function internVariable(variable: DebugVariable): DebugVariable {
    const key = `${variable.name} ${variable.declarationLineNumber} ${variable.type}`;
    const latestVariable = latestVariables.get(key);
    if (latestVariable?.summary === variable.summary) return latestVariable;
    const recordedVariable = { ...variable, children: null };
    latestVariables.set(key, recordedVariable);
    return recordedVariable;
  }

  function applyRecord(record: TraceRecord): void {
    if (record.type === 'limit') endRecording('limit');
    if (record.type === 'output') output += record.text;
    if (record.type !== 'step') return;
    const { path, lineNumber, callId, frame } = record;
    const unverifiedVariables = describeFrame(frame).map(internVariable);
    steps.push({
      path,
      lineNumber,
      callId,
      functionName: frame.functionName,
      unverifiedVariables,
      outputLength: output.length,
    });
    onProgress(steps.length);
  }

  return {
    appendText(text) {
      const lines = (partialLine + text).split('\n');
      partialLine = lines.pop() ?? '';
      for (const line of lines.filter((candidate) => candidate.startsWith(RECORD_PREFIX))) {
        applyRecord(JSON.parse(line.slice(RECORD_PREFIX.length)) as TraceRecord);
      }
    },
    endRecording,
  };
}
