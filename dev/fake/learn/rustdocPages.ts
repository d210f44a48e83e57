import { escape, upperFirst } from 'es-toolkit';

export interface SampleMethod {
  name: string;
  /** HTML that follows the name. */
  suffix: string;
  comment: string;
  /** The body of `main`. */
  example?: string;
}

export interface SampleItem {
  /** Such as `std/vec/struct.Vec`. */
  path: string;
  kind: string;
  name: string;
  /** HTML. */
  comment: string;
  /** Such as `alloc/vec.rs.html#3`. */
  source?: string;
  methods?: SampleMethod[];
  derefMethods?: SampleMethod[];
  /** HTML. */
  implHeaders?: string[];
}

function formatExample(code: string): string {
  const program = encodeURIComponent(`fn main() {\n    ${code}\n}`);
  return `<div class="example-wrap"><pre class="rust"><code>${escape(code)}</code></pre>
    <a class="test-arrow" href="https://play.rust-lang.org/?code=${program}&amp;edition=2024"></a></div>`;
}

function formatMethod({ name, suffix, comment, example }: SampleMethod): string {
  return `<section id="method.${name}" class="method"><h4 class="code-header">pub fn ${name}${suffix}</h4></section>
    <div class="docblock"><p>${comment}</p>${example === undefined ? '' : formatExample(example)}</div>`;
}

function formatImplementation(header: string, index: number): string {
  return `<section id="impl-${index}" class="impl"><h3 class="code-header">${header}</h3></section>`;
}

function formatSection(id: string, title: string, parts: readonly string[] = []): string {
  return parts.length === 0 ? '' : `<h2 id="${id}">${title}</h2>${parts.join('\n')}`;
}

/** Lists the items of the module at `path`. */
function formatItemTable(path: string, items: readonly SampleItem[]): string[] {
  const directory = path.replace(/index$/, '');
  const cells = items.flatMap((item) => {
    const href = item.path.slice(directory.length);
    const isChild = item.path.startsWith(directory) && /^(\w+\.\w+|\w+\/index)$/.test(href);
    return isChild
      ? `<dt><a href="${href}.html">${item.name}</a></dt><dd>${item.comment}</dd>`
      : [];
  });
  return cells.length === 0 ? [] : [`<dl class="item-table">${cells.join('')}</dl>`];
}

/** Returns the page of `item`, one of a crate's `items`, with the structure that rustdoc gives it. */
export function formatRustdocPage(item: SampleItem, items: readonly SampleItem[]): string {
  const rootHref = '../'.repeat(item.path.split('/').length - 1);
  const sourceLink = item.source ? `<a class="src" href="${rootHref}src/${item.source}"></a>` : '';
  return [
    '<head></head><main><section id="main-content">',
    `<div class="main-heading"><h1>${upperFirst(item.kind)} ${item.name}</h1>${sourceLink}</div>`,
    `<div class="docblock"><p>${item.comment}</p></div>`,
    formatSection('items', 'Items', formatItemTable(item.path, items)),
    formatSection('implementations', 'Implementations', item.methods?.map(formatMethod)),
    formatSection('deref-methods', 'Methods from Deref', item.derefMethods?.map(formatMethod)),
    formatSection(
      'trait-implementations',
      'Trait Implementations',
      item.implHeaders?.map(formatImplementation),
    ),
    '</section></main>',
  ].join('\n');
}
