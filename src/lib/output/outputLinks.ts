import { type FileLink, findFileLinks } from './fileLinks';

interface UrlLink {
  url: string;
  startIndex: number;
  endIndex: number;
}

export type OutputLink = FileLink | UrlLink;

/**
 * Only web addresses, since another scheme could start any app. Brackets belong to a URL only in
 * pairs, and box-drawing characters are the frame of a full-screen program.
 */
const URL_PATTERN =
  /\bhttps?:\/\/(?:[^\s"'`<>|()[\]\u2500-\u259f]|\([^\s()]*\)|\[[^\s[\]]*\])+(?<![.,:;!?])/g;

/** A server prints the address that it listens on, which browsers refuse to open. */
const WILDCARD_HOST_PATTERN = /^(https?:\/\/)(?:0\.0\.0\.0|\[::\])(?=[:/]|$)/;

function findUrlLinks(text: string): UrlLink[] {
  return [...text.matchAll(URL_PATTERN)].map((match) => ({
    url: match[0].replace(WILDCARD_HOST_PATTERN, '$1localhost'),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

/** Finds the URLs and file locations in one line of output, in order and without overlaps. */
export function findOutputLinks(text: string): OutputLink[] {
  const urlLinks = findUrlLinks(text);
  const fileLinks = findFileLinks(text).filter(({ startIndex, endIndex }) =>
    urlLinks.every((urlLink) => endIndex <= urlLink.startIndex || urlLink.endIndex <= startIndex),
  );
  return [...urlLinks, ...fileLinks].sort((first, second) => first.startIndex - second.startIndex);
}
