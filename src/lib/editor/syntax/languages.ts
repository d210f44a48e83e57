import { Facet } from '@codemirror/state';

import { INITIAL_LINE_STATE, type Language } from './Language';
import { markdownLanguage } from './markdown';
import { rustLanguage } from './rust';
import { tomlLanguage } from './toml';

const plainLanguage: Language = {
  scanLiterals: () => ({ literals: [], endState: INITIAL_LINE_STATE }),
  tokenizeCode: () => [],
  // Most other files in a Rust project are .gitignore, YAML or shell scripts.
  commentPrefix: '#',
};

export const languageFacet = Facet.define<Language, Language>({
  combine: (languages) => languages[0] ?? plainLanguage,
});

export function getLanguageByPath(path: string): Language {
  if (/\.rs$/i.test(path)) return rustLanguage;
  if (/(?:\.toml|\bCargo\.lock)$/i.test(path)) return tomlLanguage;
  return /\.(?:md|markdown)$/i.test(path) ? markdownLanguage : plainLanguage;
}
