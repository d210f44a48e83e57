import {
  formatApiAddress,
  getApiTitle,
  parseMemberAnchor,
  splitApiPath,
} from '../apiDocs/apiPaths';
import type { SearchDocument } from './buildSearchIndex';
import { createPathTerm, splitIdentifier } from './words';

/** The weight of a match in each part of `std::vec::Vec::push`, from right to left. */
const NAME_WEIGHT = 1;
const PARENT_WEIGHT = 0.7;
const ANCESTOR_WEIGHT = 0.3;

/** Added when a query ends with the parent and the name, so `Sender::send` is not `Sender`. */
const PATH_WEIGHT = 1;

/** Shared among the parts of an identifier, so `push` finds `push` before `push_back`. */
const PARTS_FACTOR = 0.8;

/** Scales down members, so that `string` finds the type before any method of that name. */
const MEMBER_FACTOR = 0.85;

const KINDS_BY_PREFIX: Record<string, string> = {
  attr: 'attribute',
  fn: 'function',
  mod: 'module',
  traitalias: 'trait',
};

/**
 * Describes the item at `path`, or its member when `anchor` is not empty. `importance` is from 0
 * to 1, and orders items that match equally well.
 */
export function createApiDocument(
  path: string,
  anchor: string,
  importance: number,
): SearchDocument {
  const { moduleNames, prefix, name } = splitApiPath(path);
  const member = parseMemberAnchor(anchor);
  const position = member === null ? '' : `#${anchor}`;
  const identifiers = [...moduleNames, name, ...(member === null ? [] : [member.name])];
  const factor = importance * (member === null ? 1 : MEMBER_FACTOR);

  const weightsByTerm = new Map([[createPathTerm(identifiers), PATH_WEIGHT * factor]]);
  function addTerm(term: string, weight: number): void {
    weightsByTerm.set(term, Math.max(weight * factor, weightsByTerm.get(term) ?? 0));
  }
  for (const [index, identifier] of [...identifiers].reverse().entries()) {
    const weight = [NAME_WEIGHT, PARENT_WEIGHT][index] ?? ANCESTOR_WEIGHT;
    const parts = splitIdentifier(identifier);
    addTerm(identifier.toLowerCase(), weight);
    for (const part of parts) addTerm(part, (weight * PARTS_FACTOR) / parts.length);
  }

  const entry = {
    address: formatApiAddress(path, position),
    title: getApiTitle(path, position),
    context: moduleNames.join('::'),
    kind:
      member?.kind ?? (moduleNames.length === 0 ? 'crate' : (KINDS_BY_PREFIX[prefix] ?? prefix)),
  };
  return { entry, weightsByTerm };
}
