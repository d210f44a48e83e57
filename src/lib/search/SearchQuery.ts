export interface SearchQuery {
  text: string;
  isCaseSensitive: boolean;
  isWholeWord: boolean;
  isRegex: boolean;
}

export const EMPTY_SEARCH_QUERY: SearchQuery = {
  text: '',
  isCaseSensitive: false,
  isWholeWord: false,
  isRegex: false,
};

export const INVALID_REGEX_MESSAGE = 'Invalid regular expression';

export function hasSearchOption({ isCaseSensitive, isWholeWord, isRegex }: SearchQuery): boolean {
  return isCaseSensitive || isWholeWord || isRegex;
}
