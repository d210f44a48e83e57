import { groupBy } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';

import { hasDestructor } from './describeAccess';
import type { OwnershipEvent } from './OwnershipReport';
import { type Facts, getValueState, mergeFacts, type VariableTrace } from './VariableTrace';

export interface ScopeEnd {
  range: OffsetRange;
  /** The facts of every path out of the scope, early returns included. */
  facts: Facts;
}

export function listScopeEnds(trace: VariableTrace): ScopeEnd[] {
  const { graph, variable, accesses, getFacts } = trace;
  // A closure that can be called again keeps what it has captured.
  if (variable.mirPlace.isIndirect) return [];
  const nodes = trace.hasValueOnEntry
    ? graph.nodes.filter(({ code }) => code === 'return')
    : accesses.filter(({ kind }) => kind === 'storageDead').map(({ node }) => node);
  const ends = nodes.flatMap((node) =>
    node.range === null ? [] : [{ offset: node.range.to, facts: getFacts(node) }],
  );
  return Object.entries(groupBy(ends, ({ offset }) => offset))
    .map(([offset, group]) => ({
      range: { from: Number(offset) - 1, to: Number(offset) },
      facts: mergeFacts(group.map(({ facts }) => facts)),
    }))
    .filter(({ facts }) => facts.mayHaveValue || facts.moves.length > 0);
}

function describeDrop(
  trace: VariableTrace,
  facts: Facts,
): Pick<OwnershipEvent, 'kind' | 'sentence'> {
  const clause = `\`${trace.variable.name}\` goes out of scope`;
  if (trace.variable.mirPlace.type.startsWith('&')) {
    return { kind: 'scopeEnd', sentence: `${clause}. It is a reference, so nothing is dropped.` };
  }
  const state = getValueState(facts, trace.variable);
  if (state === 'moved') {
    return { kind: 'scopeEnd', sentence: `${clause}. Its value has moved, so nothing is dropped.` };
  }
  if (!hasDestructor(trace)) {
    return { kind: 'scopeEnd', sentence: `${clause}. Its type has nothing to clean up.` };
  }
  if (state === 'partlyMoved') {
    return { kind: 'drop', sentence: `${clause}, and what is left of its value is dropped.` };
  }
  if (state === 'live') return { kind: 'drop', sentence: `${clause}, and its value is dropped.` };
  const condition = state === 'maybeMoved' ? 'unless it has moved by then' : 'if it has one';
  return { kind: 'drop', sentence: `${clause}. Its value is dropped, ${condition}.` };
}

export function describeScopeEnd(trace: VariableTrace, { range, facts }: ScopeEnd): OwnershipEvent {
  return { ...describeDrop(trace, facts), range, relatedRanges: [] };
}

/** Describes a declaration on whose line no statement gives the variable a value. */
export function describeDeclaration({ variable, hasValueOnEntry }: VariableTrace): OwnershipEvent {
  const { mirPlace, range } = variable;
  const name = `\`${variable.name}\``;
  const event = { kind: 'own' as const, range, relatedRanges: [] };
  if (!hasValueOnEntry) {
    return { ...event, kind: 'declare', sentence: `${name} is declared, and has no value yet.` };
  }
  if (mirPlace.projections.length > 0) {
    return {
      ...event,
      sentence: `${name} is declared here. The closure or async block below takes its value.`,
    };
  }
  const sentence = mirPlace.type.startsWith('&')
    ? `${name} is a reference. The function borrows the value, and doesn't own it.`
    : `${name} owns the value that the caller passes in.`;
  return { ...event, sentence };
}
