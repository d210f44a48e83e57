/** The kind of a completion or an outline entry. */
export type SymbolKind =
  | 'function'
  | 'type'
  | 'trait'
  | 'variant'
  | 'field'
  | 'variable'
  | 'constant'
  | 'module'
  | 'implementation'
  | 'keyword'
  | 'snippet';
