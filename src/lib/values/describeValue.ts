import type { DebugVariable } from './DebugVariable';
import { formatType, formatValue } from './formatValue';
import type { RawDescription, RawFrame } from './RawValue';

export function describeValue(
  name: string,
  { type, value, children }: RawDescription,
): DebugVariable {
  return {
    name,
    type: formatType(type),
    state: 'live',
    summary: formatValue(value),
    children,
    declarationLineNumber: null,
  };
}

/** The result includes stale bytes, and has to pass `verifyVariables` before it is shown. */
export function describeFrame({ variables }: RawFrame): DebugVariable[] {
  return variables.map((variable) => ({
    ...describeValue(variable.name, variable),
    declarationLineNumber: variable.lineNumber,
  }));
}
