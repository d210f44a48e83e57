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
    { path, lineNumber, frameIndex }: FrameLocation,
  ): Promise<DebugVariable[]> {
    void states.analyzeLines(path, [lineNumber]);
    const location = {
      functionName: rawFrame.functionName,
      lineNumber,
      isInsideLine: frameIndex > 0 || rawFrame.isInsideLine,
    };
    return verifyVariables(describeFrame(rawFrame), await states.readAnalysis(path), location);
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
      const response = await callScript<{ frame: RawFrame; result: RawDescription | string }>(
        '-peacrab-watch',
        frame,
        [expression],
      );
      const names: string[] = expression.match(VARIABLE_NAME_PATTERN) ?? [];
      const variables = await verifyFrame(response.frame, frame);
      const variable = variables.find(
        ({ name, state }) => name === expression || (names.includes(name) && state !== 'live'),
      );
      if (variable !== undefined)
        return { ...variable, name: expression, declarationLineNumber: null };
      const { result } = response;
      return typeof result === 'string'
        ? describeWatchError(expression, result)
        : describeValue(expression, result);
    },
  };
}
