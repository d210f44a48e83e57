import { createContext, type ReactNode } from 'react';

import type { LoadedImage } from '@/api/files/readImage';
import type { CodeToken } from '@/lib/markdown/tokens';

/**
 * The options that differ between the sources of Markdown, such as hover documentation and project
 * files.
 */
export interface MarkdownOptions {
  /** The default is a `CodeCard`. */
  renderCode?: (token: CodeToken) => ReactNode;
  /** A link with no handler is plain text. */
  getLinkHandler?: (href: string) => (() => void) | undefined;
  /** An image that this does not accept is replaced with its description. */
  canLoadImage?: (href: string) => boolean;
  loadImage?: (href: string) => Promise<LoadedImage | null>;
}

export const MarkdownContext = createContext<MarkdownOptions>({});
