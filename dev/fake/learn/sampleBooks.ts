import { BOOK_IDS, type BookId } from '@/lib/learn/books';
import { parsePageContent } from '@/lib/markdown/markdownPage';
import {
  type ConvertedBook,
  type ConvertedPage,
  formatBookFiles,
} from '@toolchain/learn/books/ConvertedBook';

interface SamplePage {
  /** The path of a real page on the same subject, so that the app's links to chapters work. */
  path: string;
  sectionNumber?: string;
  title: string;
  /** Its links are formatted doc addresses. */
  markdown: string;
}

/** Written for the fake. None of it is the text of the real books. */
const SAMPLE_PAGES: Record<BookId, SamplePage[]> = {
  book: [
    {
      path: 'ch01-00-getting-started',
      sectionNumber: '1',
      title: 'A first program',
      markdown: `
A program starts in \`main\`. Later you will meet [moves](book/ch04-01-what-is-ownership#moves).

~~~rust,edition2024
fn main() {
    println!("Hello from the sample!");
}
~~~`,
    },
    {
      path: 'ch03-02-data-types',
      sectionNumber: '3.2',
      title: 'Types',
      markdown: 'Each value has one type, which the compiler checks.',
    },
    {
      path: 'ch04-00-understanding-ownership',
      sectionNumber: '4',
      title: 'Ownership',
      markdown: 'This chapter is about who frees a value, and when.',
    },
    {
      path: 'ch04-01-what-is-ownership',
      sectionNumber: '4.1',
      title: 'One owner at a time',
      markdown: `
A [\`Vec\`](api/std/vec/struct.Vec) frees its items when its owner goes away.

~~~rust,edition2024
# fn main() {
println!("The shell has an owner");
# }
~~~

## Moves

Handing a value on ends the old name, or the compiler reports [E0382](error_codes/E0382).

~~~rust,ignore,does_not_compile,edition2024
fn main() {
    let shell = String::from("conch");
    let home = shell;
    println!("{shell} {home}");
}
~~~`,
    },
    {
      path: 'ch10-03-lifetime-syntax',
      sectionNumber: '10.3',
      title: 'Lifetimes',
      markdown:
        'A lifetime names how long a borrow lasts. Ask on [the forum](https://users.rust-lang.org/).',
    },
  ],
  'rust-by-example': [
    {
      path: 'hello',
      sectionNumber: '1',
      title: 'Printing',
      markdown: '~~~rust,edition2021\nfn main() {\n    println!("One line");\n}\n~~~',
    },
  ],
  reference: [
    {
      path: 'types/numeric',
      sectionNumber: '1',
      title: 'Integer sizes',
      markdown: '| Type | Bytes |\n|---|---|\n| `u8` | 1 |\n| `u32` | 4 |',
    },
  ],
  error_codes: [
    { path: 'E0308', title: 'E0308', markdown: 'A value has another type than its use needs.' },
    { path: 'E0382', title: 'E0382', markdown: 'A name was used after its value had moved.' },
  ],
  guide: [{ path: 'README', title: 'User guide', markdown: 'Tap **Run** to start a program.' }],
};

function convertPage({ path, sectionNumber = '', title, markdown }: SamplePage): ConvertedPage {
  const depth = sectionNumber.split('.').length - 1;
  const content = parsePageContent(`# ${title}\n\n${markdown}`);
  return { path, title, sectionNumber, depth, content };
}

export function listSampleBooks(): ConvertedBook[] {
  return BOOK_IDS.map((bookId) => ({ bookId, pages: SAMPLE_PAGES[bookId].map(convertPage) }));
}

export function formatSampleBookFiles(): Map<string, string> {
  return new Map(listSampleBooks().flatMap((book) => [...formatBookFiles(book)]));
}
