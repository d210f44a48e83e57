import { hasAssignment } from '@/lib/debugger/hasAssignment';
import type { DebugVariable, FrameLocation, ValueReader } from '@/lib/values/DebugVariable';
import { describeFrame, describeValue } from '@/lib/values/describeValue';
import { formatKey } from '@/lib/values/formatValue';
import type { RawDescription, RawFrame, RawKey } from '@/lib/values/RawValue';
import { VALUE_SCRIPT } from '@/lib/values/valueScript';
import { verifyVariables } from '@/lib/values/verifyVariables';

import type { DebugSession } from '../debugger/DebugSession';
import type { VariableStateCache } from './VariableStateCache';

/** A name that is not a field. */
const VARIABLE_NAME_PATTERN = /(?<![\w\u0080-\uffff]|[^.]\.)[\w\u0080-\uffff]+/g;

type SourceFrame = Omit<FrameLocation, 'threadId'>;

interface RawWatch {
  frame: RawFrame;
  /** A string value is gdb's error message. */
  result: RawDescription | string;
}

function describeWatchError(name: string, summary: string): DebugVariable {
  return { name, type: '', state: 'error', summary, children: null, declarationLineNumber: null };
}

export async function createValueReader(
  session: DebugSession,
  states: VariableStateCache,
): Promise<ValueReader> {
  await session.runPython(VALUE_SCRIPT);

  async function callScript<Result>(
    operation: string,
    frame: FrameLocation | null,
    args: unknown[],
  ): Promise<Result> {
    const frameArgs =
      frame === null ? [] : ['--thread', `${frame.threadId}`, '--frame', `${frame.frameIndex}`];
    const { results } = await session.sendCommand(operation, [...frameArgs, JSON.stringify(args)]);
    return JSON.parse(results.json as string) as Result;
  }

  async function verifyFrame(
    rawFrame: RawFrame,
    { path, lineNumber, frameIndex }: SourceFrame,
  ): Promise<DebugVariable[]> {
    void states.analyzeLines(path, [lineNumber]);
    const location = {
      functionName: rawFrame.functionName,
      lineNumber,
      isInsideLine: frameIndex > 0 || rawFrame.isInsideLine,
    };
    return verifyVariables(describeFrame(rawFrame), await states.readAnalysis(path), location);
  }

  async function verifyWatch(
    expression: string,
    { frame: rawFrame, result }: RawWatch,
    frame: SourceFrame,
  ): Promise<DebugVariable> {
    const names: string[] = expression.match(VARIABLE_NAME_PATTERN) ?? [];
    const variables = await verifyFrame(rawFrame, frame);
    const variable = variables.find(
      ({ name, state }) => name === expression || (names.includes(name) && state !== 'live'),
    );
    if (variable !== undefined)
      return { ...variable, name: expression, declarationLineNumber: null };
    return typeof result === 'string'
      ? describeWatchError(expression, result)
      : describeValue(expression, result);
  }

  return {
    async readVariables(frame) {
      return verifyFrame(await callScript<RawFrame>('-peacrab-variables', frame, []), frame);
    },

    async readChildren({ handle }, startIndex) {
      const children = await callScript<(RawDescription & { key: RawKey })[]>(
        '-peacrab-children',
        null,
        [handle, startIndex],
      );
      return children.map((child) => describeValue(formatKey(child.key), child));
    },

    async readWatch(frame, expression) {
      if (hasAssignment(expression))
        return describeWatchError(expression, "A watch can't change a value.");
      const rawWatch = await callScript<RawWatch>('-peacrab-watch', frame, [expression]);
      return verifyWatch(expression, rawWatch, frame);
    },

    async formatLogMessage(source, text) {
      const frame = { ...source, frameIndex: 0 };
      // NUL characters separate the literal parts from the embedded watches.
      const parts = text.split('\0').map(async (part, index) => {
        if (index % 2 === 0) return part;
        const [expression, rawWatch] = JSON.parse(part) as [string, RawWatch];
        const { state, summary } = await verifyWatch(expression, rawWatch, frame);
        return state === 'live' ? summary : `<${summary}>`;
      });
      return (await Promise.all(parts)).join('');
    },
  };
}
