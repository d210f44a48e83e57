import { orderBy, sum, sumBy, uniq } from 'es-toolkit';

import type { Completion } from '../completion';
import type { AccessCounts } from './memberAccess';
import stdMethodCounts from './stdMethodCounts.json';
import { OTHER_FAMILY } from './typeFamily';

interface Family {
  name: string;
  callCounts: ReadonlyMap<string, number>;
  totalCount: number;
}

function createFamily(name: string, counts: Record<string, number>): Family {
  return {
    name,
    callCounts: new Map(Object.entries(counts)),
    totalCount: sum(Object.values(counts)),
  };
}

/** `npm run build:method-counts` writes the table. The family with the most methods comes first. */
const FAMILIES = orderBy(
  Object.entries(stdMethodCounts).map(([name, counts]) => createFamily(name, counts)),
  [({ callCounts }) => callCounts.size],
  ['desc'],
);
const FALLBACK_FAMILY = createFamily(OTHER_FAMILY, stdMethodCounts[OTHER_FAMILY]);

/** A receiver belongs to a family when it has the methods of this share of the family's calls. */
const MIN_COVERAGE = 0.8;

/** A family with fewer calls has too few methods to be recognized without its name. */
const MIN_RECOGNIZABLE_CALL_COUNT = 300;

/** The share that is assumed for a method that the counted crates never call on this type. */
const UNCOUNTED_METHOD_FREQUENCY = 0.001;

/** On a type that the table lacks, this share of the calls goes to the type's own members. */
const OWN_MEMBER_SHARE = 0.85;

/** The server's relevance is a sum of small bonuses, which `sortText` subtracts from this value. */
const NEUTRAL_SORT_VALUE = 0x7fffffff;

/** Caps the bonus for a matching return type, a weak signal before the method chain is complete. */
const MAX_RELEVANCE = 2;

/** Rounded from a softmax regression, on crates that neither the table nor the benchmark uses. */
const WEIGHTS = {
  share: 0.45,
  relevance: 0.25,
  nearbyPair: 1.4,
  nearbyName: 0.8,
  projectPair: 0.25,
  projectName: 0.2,
};

/** Not fitted, for lack of data. An accepted completion is weighted about like a nearby use. */
const CHOICE_WEIGHT = 1.4;
const DISCOURAGED_PENALTY = 3;

/** The expression before the dot. */
export interface Receiver {
  name: string;
  typeFamily: string;
  nearbyCounts: AccessCounts;
  projectCounts: AccessCounts;
}

export interface RankingContext {
  /** Null unless a field or method is being completed. */
  receiver: Receiver | null;
  /** How often the user has accepted each `getChoiceKey`. */
  choiceCounts: ReadonlyMap<string, number>;
}

export function getChoiceKey({ name }: Completion, receiver: Receiver | null): string {
  return receiver === null ? name : `${receiver.typeFamily}.${name}`;
}

function isOwnMember({ kind, isFromTrait }: Completion): boolean {
  return kind !== 'snippet' && !isFromTrait;
}

/**
 * A receiver with nearly all methods of a family is assigned to it regardless of its name: a smart
 * pointer, the project's own iterator, or a macro argument whose type the server cannot infer.
 */
function findFamily(completions: readonly Completion[], typeFamily: string): Family {
  const names = uniq(completions.map(({ name }) => name));
  const isCovered = ({ callCounts, totalCount }: Family): boolean =>
    sumBy(names, (name) => callCounts.get(name) ?? 0) >= MIN_COVERAGE * totalCount;
  const candidates = [
    ...FAMILIES.filter(({ name }) => name === typeFamily),
    ...FAMILIES.filter(({ totalCount }) => totalCount >= MIN_RECOGNIZABLE_CALL_COUNT),
  ];
  return candidates.find(isCovered) ?? FALLBACK_FAMILY;
}

/** Returns a function that estimates which share of the calls on such a receiver a member gets. */
function createShareEstimator(
  completions: readonly Completion[],
  typeFamily: string,
): (completion: Completion) => number {
  const { name, callCounts, totalCount } = findFamily(completions, typeFamily);
  const isCounted = name === typeFamily && name !== OTHER_FAMILY;
  const ownShare = isCounted ? 0 : OWN_MEMBER_SHARE;
  const ownMemberCount = completions.filter(isOwnMember).length;
  return (completion) =>
    UNCOUNTED_METHOD_FREQUENCY +
    ((1 - ownShare) * (callCounts.get(completion.name) ?? 0)) / totalCount +
    (isOwnMember(completion) ? ownShare / ownMemberCount : 0);
}

function getRelevance({ sortText }: Completion): number {
  return Math.min(NEUTRAL_SORT_VALUE - Number.parseInt(sortText, 16), MAX_RELEVANCE);
}

function createMemberScorer(
  completions: readonly Completion[],
  { name: receiverName, typeFamily, nearbyCounts, projectCounts }: Receiver,
): (completion: Completion) => number {
  const estimateShare = createShareEstimator(completions, typeFamily);
  return (completion) => {
    const { name } = completion;
    const pair = `${receiverName}.${name}`;
    return (
      WEIGHTS.share * Math.log(estimateShare(completion)) +
      WEIGHTS.relevance * getRelevance(completion) +
      WEIGHTS.nearbyPair * Math.log1p(nearbyCounts.get(pair) ?? 0) +
      WEIGHTS.nearbyName * Math.log1p(nearbyCounts.get(name) ?? 0) +
      WEIGHTS.projectPair * Math.log1p(projectCounts.get(pair) ?? 0) +
      WEIGHTS.projectName * Math.log1p(projectCounts.get(name) ?? 0)
    );
  };
}

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/**
 * Returns the most probable first. Names that are not members keep the server's order, except in
 * ties.
 */
export function orderCompletions(
  completions: readonly Completion[],
  { receiver, choiceCounts }: RankingContext,
): Completion[] {
  const scoreMember = receiver && createMemberScorer(completions, receiver);
  const entries = completions.map((completion) => ({
    completion,
    group: receiver === null ? completion.sortText : '',
    score:
      (scoreMember?.(completion) ?? 0) +
      CHOICE_WEIGHT * Math.log1p(choiceCounts.get(getChoiceKey(completion, receiver)) ?? 0) -
      (completion.isDiscouraged ? DISCOURAGED_PENALTY : 0),
    serverOrder: completion.sortText + completion.filterText,
  }));
  return entries
    .sort(
      (first, second) =>
        compareText(first.group, second.group) ||
        second.score - first.score ||
        compareText(first.serverOrder, second.serverOrder),
    )
    .map(({ completion }) => completion);
}
