/** What a completion or an outline entry stands for. */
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
