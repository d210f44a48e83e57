/** Centers the text of a book or API page, and limits its line length in a wide window. */
export const READING_COLUMN_CLASSES = 'w-full max-w-178 self-center px-4';
