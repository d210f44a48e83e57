import type { Text } from '@codemirror/state';
import { uniqBy } from 'es-toolkit';

import type { ValueHint } from '../editor/valueHints';
import type { TreeNode } from './VariableTree';

export interface InlineValue {
  name: string;
  text: string;
  isChanged: boolean;
}

/** A value of this length fits in one phone row with its name. The panel shows the full value. */
const MAX_VALUE_LENGTH = 28;

/** More than any screen shows above the current line. */
const MAX_SEARCHED_LINE_COUNT = 100;

const FUNCTION_START_PATTERN = /\bfn\s+\w/;
/** Leaves out fields and methods, but not the end of a range. */
const VARIABLE_NAME_PATTERN = /(?<![^.]\.|[\p{L}\p{N}_])[\p{L}_][\p{L}\p{N}_]*/gu;

function truncateValue(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= MAX_VALUE_LENGTH) return text;
  return `${characters.slice(0, MAX_VALUE_LENGTH - 1).join('')}…`;
}

/** Leaves out the variables that have no value to show. */
export function listInlineValues(nodes: readonly TreeNode[]): InlineValue[] {
  return nodes.flatMap((node) =>
    node.kind === 'variable' && node.depth === 0 && node.variable.state === 'live'
      ? [{ name: node.variable.name, text: node.variable.summary, isChanged: node.isChanged }]
      : [],
  );
}

/**
 * Puts each value at the end of the nearest line that names it, from the 1-based `lineNumber` up to
 * the start of its function. Of several values with one name, the first is shown.
 */
export function createValueHints(
  content: Text,
  lineNumber: number,
  values: readonly InlineValue[],
): ValueHint[] {
  const remainingValues = new Map(
    uniqBy(values, ({ name }) => name).map((value) => [value.name, value]),
  );
  const hints: ValueHint[] = [];
  const firstLineNumber = Math.max(1, lineNumber - MAX_SEARCHED_LINE_COUNT);
  for (let number = lineNumber; number >= firstLineNumber; number--) {
    const line = content.line(number);
    if (line.text.trimStart().startsWith('//')) continue;
    for (const [name] of line.text.matchAll(VARIABLE_NAME_PATTERN)) {
      const value = remainingValues.get(name);
      if (value === undefined) continue;
      remainingValues.delete(name);
      const label = ` ${name} = ${truncateValue(value.text)}`;
      hints.push({ offset: line.to, label, kind: value.isChanged ? 'changedValue' : 'value' });
    }
    if (FUNCTION_START_PATTERN.test(line.text)) break;
  }
  return hints;
}
