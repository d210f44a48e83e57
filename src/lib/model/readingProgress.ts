import { z } from 'zod';

import { BOOK_IDS } from '@/lib/learn/books';

export const readingProgressSchema = z.object({
  bookId: z.enum(BOOK_IDS),
  /** The page that was read last, and the position in it, as in a `DocAddress`. */
  path: z.string(),
  position: z.string(),
  /** Lets Projects name the page without reading the book. */
  pageTitle: z.string(),
  readAtMs: z.number(),
  /** The pages that were read to their end. */
  finishedPaths: z.array(z.string()),
});

export type ReadingProgress = z.infer<typeof readingProgressSchema>;
