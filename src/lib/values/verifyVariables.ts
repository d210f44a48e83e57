import { escapeRegExp, uniqBy } from 'es-toolkit';

import type { FlowGraph } from '../ownership/FlowGraph';
import { type AnalyzedVariable, listVariableStates } from '../ownership/listVariableStates';
import { listOccurrences, type SourceCode } from '../ownership/SourceCode';
import type { DebugVariable, VariableState } from './DebugVariable';
import { formatType } from './formatValue';

/** The analysis of a source file. `source` is null for one that is unreadable or has changed. */
export interface FileAnalysis {
  source: SourceCode | null;
  graphs: readonly FlowGraph[];
  isPending: boolean;
}

interface ExecutionLocation {
  /** As gdb names it, such as `app::main::{closure#0}`. */
  functionName: string;
  lineNumber: number;
  isInsideLine: boolean;
}

const STATE_TEXTS: Record<Exclude<VariableState, 'live' | 'error'>, string> = {
  uninitialized: 'not initialized',
  maybeUninitialized: 'possibly not initialized',
  moved: 'moved',
  maybeMoved: 'possibly moved',
  partlyMoved: 'partly moved',
  borrowEnded: 'borrow ended',
  unverified: 'ownership unknown',
};
const PENDING_TEXT = 'checking ownership…';
const PRIMITIVE_TYPE_PATTERN = /^([iuf]\d+|[iu]size|bool|char|\(\))$/;
/** A raw pointer, also behind references, in an array or in a `Box`. */
const RAW_POINTER_TYPE_PATTERN = /^(&(mut )?|\[|Box<)*\*/;

/** The variables of macros, `for`, `?` and `.await` are not written on the line that declares them. */
function isWrittenInSource(
  source: SourceCode,
  { name, declarationLineNumber }: DebugVariable,
): boolean {
  if (
    declarationLineNumber === null ||
    declarationLineNumber < 1 ||
    declarationLineNumber > source.content.lines
  )
    return false;
  const line = source.content.line(declarationLineNumber);
  const isLoopIterator = name === 'iter' && /\bfor\s+(?!iter\b)/.test(line.text);
  return !isLoopIterator && listOccurrences(source, name, line).length > 0;
}

/** A primitive cannot be moved, so it has a value unless it is declared as in `let count;`. */
function isAlwaysLive(
  source: SourceCode,
  { name, type, declarationLineNumber }: DebugVariable,
): boolean {
  if (!PRIMITIVE_TYPE_PATTERN.test(type) || declarationLineNumber === null) return false;
  const { text } = source.content.line(declarationLineNumber);
  return !new RegExp(`\\blet\\b[^=;]*${escapeRegExp(name)}[^=;]*;`).test(text);
}

function countClosures(functionName: string): number {
  return functionName.match(/\{(closure|async_fn|async_block|async_closure)#\d+\}/g)?.length ?? 0;
}

/** Cached, because the history of a variable in a trace queries one line thousands of times. */
const cachedVariables = new WeakMap<readonly FlowGraph[], Map<string, AnalyzedVariable[]>>();

function listAnalyzedVariables(
  graphs: readonly FlowGraph[],
  { functionName, lineNumber, isInsideLine }: ExecutionLocation,
  names: readonly string[],
): AnalyzedVariable[] {
  const variablesByLocation = cachedVariables.get(graphs) ?? new Map<string, AnalyzedVariable[]>();
  const key = `${functionName} ${lineNumber} ${isInsideLine} ${names.join(' ')}`;
  const variables =
    variablesByLocation.get(key) ??
    graphs
      // A closure shares lines with the function around it.
      .filter((graph) => countClosures(graph.body.name) === countClosures(functionName))
      .filter((graph) => isLineInBody(graph, lineNumber))
      .flatMap((graph) => listVariableStates(graph, lineNumber, isInsideLine, names));
  cachedVariables.set(graphs, variablesByLocation.set(key, variables));
  return variables;
}

function isLineInBody({ source, range }: FlowGraph, lineNumber: number): boolean {
  const { from, to } = source.content.line(lineNumber);
  return range.from <= to && from <= range.to;
}

/**
 * Takes a frame's variables as gdb lists them, outermost first. Removes temporaries and shadowed
 * names, and withholds each value that is not known to be valid.
 */
export function verifyVariables(
  variables: readonly DebugVariable[],
  { source, graphs, isPending }: FileAnalysis,
  location: ExecutionLocation,
): DebugVariable[] {
  const writtenVariables = variables.filter(
    (variable) => source === null || isWrittenInSource(source, variable),
  );
  const visibleVariables = uniqBy(writtenVariables.reverse(), ({ name }) => name).reverse();
  const primitives = new Set(
    visibleVariables.filter((variable) => source !== null && isAlwaysLive(source, variable)),
  );
  const names = visibleVariables
    .filter((variable) => !primitives.has(variable))
    .map(({ name }) => name);
  const analyzedVariables = listAnalyzedVariables(graphs, location, names);
  return visibleVariables.map((variable) => {
    const analyzedVariable = analyzedVariables.find(
      ({ name, declarationLineNumber }) =>
        name === variable.name && declarationLineNumber === variable.declarationLineNumber,
    );
    const state = primitives.has(variable) ? 'live' : (analyzedVariable?.state ?? 'unverified');
    // gdb writes a reference and a `Box` as `*mut T`.
    const analyzedType = formatType(analyzedVariable?.type ?? '');
    const type =
      variable.type.includes('*mut') && analyzedType !== '' ? analyzedType : variable.type;
    if (state !== 'live') {
      const summary = state === 'unverified' && isPending ? PENDING_TEXT : STATE_TEXTS[state];
      return { ...variable, type, state, summary, children: null };
    }
    // The analysis cannot determine whether the target of a raw pointer is still valid.
    if (RAW_POINTER_TYPE_PATTERN.test(analyzedType))
      return { ...variable, type, summary: '<raw pointer>', children: null };
    return { ...variable, type };
  });
}
