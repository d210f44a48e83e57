import type { Diagnostic } from '../model/diagnostic';
import { listLabels } from '../report/reportLabels';

const MISSING_CRATE_PATTERN = /(?:unlinked crate|no external crate|can't find crate for) `(\w+)`/;

/** Returns the crate that an unresolved path starts with, unless an import would resolve it. */
export function findMissingCrate({ message, report, fixes = [] }: Diagnostic): string | undefined {
  if (fixes.some(({ title }) => /importing|similar path/.test(title))) return undefined;
  const labelTexts = listLabels(report?.excerpts).map(({ text }) => text);
  return MISSING_CRATE_PATTERN.exec([message, ...labelTexts].join('\n'))?.[1];
}
