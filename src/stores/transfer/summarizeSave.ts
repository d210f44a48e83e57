export interface SaveResult {
  savedNames: string[];
  /** The items that the user skipped, or that were still pending at Cancel. */
  skippedNames: string[];
  failureMessages: string[];
}

/** Returns null for a single item that the user has cancelled, which needs no message. */
export function summarizeSave(
  { savedNames, skippedNames, failureMessages }: SaveResult,
  directoryName: string,
): string | null {
  const savedCount = savedNames.length;
  const itemCount = savedCount + skippedNames.length + failureMessages.length;
  if (itemCount === 1) {
    return savedCount === 1
      ? `Saved ${savedNames.join()} to ${directoryName}`
      : (failureMessages[0] ?? null);
  }
  const countText = savedCount === itemCount ? `${itemCount}` : `${savedCount} of ${itemCount}`;
  const lines = [`Saved ${countText} projects to ${directoryName}`];
  if (skippedNames.length > 0) lines.push(`Not saved: ${skippedNames.join(', ')}`);
  return [...lines, ...failureMessages].join('\n');
}
