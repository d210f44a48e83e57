/**
 * In the order of the Learn screen. The id of a Rust book is its directory in Rust's documentation.
 */
export const BOOK_IDS = ['book', 'rust-by-example', 'reference', 'error_codes', 'guide'] as const;

export type BookId = (typeof BOOK_IDS)[number];

interface Book {
  title: string;
  description: string;
}

export const BOOKS: Record<BookId, Book> = {
  book: { title: 'The Rust Book', description: 'The language from the start, chapter by chapter' },
  'rust-by-example': { title: 'Rust by Example', description: 'Short programs to run and change' },
  reference: { title: 'The Rust Reference', description: 'The exact rules of the language' },
  error_codes: { title: 'Error index', description: 'What each compiler error means' },
  guide: { title: 'Peacrab guide', description: 'How to use this app' },
};

/** One page in a book's table of contents, which lists all of them in reading order. */
export interface ContentsEntry {
  /** Relative to the book and without an extension, such as `scope/borrow`. */
  path: string;
  title: string;
  /** Such as `4.1`. Empty for a foreword or an error code. */
  sectionNumber: string;
  /** 0 for a chapter. */
  depth: number;
}

export function formatEntryTitle({ sectionNumber, title }: ContentsEntry): string {
  return sectionNumber === '' ? title : `${sectionNumber} ${title}`;
}

/** The paths that these functions return are relative to the directory of the `books` section. */
export function getContentsFilePath(bookId: BookId): string {
  return `${bookId}/contents.json`;
}

export function getPageFilePath(bookId: BookId, pagePath: string): string {
  return `${bookId}/${pagePath}.jsonl`;
}
