import type { FileLocation } from '@/lib/model/position';

import type { SymbolKind } from './symbolKind';

export interface ProjectSymbol {
  name: string;
  kind: SymbolKind;
  /** The type, trait or module that declares it. */
  containerName?: string;
  location: FileLocation;
}

export interface OutlineEntry extends Omit<ProjectSymbol, 'containerName'> {
  /** The type or signature. */
  detail?: string;
  /** 0 for a top-level item. */
  depth: number;
}
