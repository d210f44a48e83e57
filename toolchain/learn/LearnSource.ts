/** The Rust release that Learn's content is converted from. */
export interface LearnSource {
  /** Part of each step's name, so that the outputs of the two sources do not replace each other. */
  name: 'debian' | 'host';
  /** Changes whenever the HTML does, so steps use it as their cache key for the HTML. */
  version: string;
  /**
   * Resolves to the root of Rust's HTML manuals, which holds `book/` and `std/`. It can unpack a
   * large package, so call it only when a step runs.
   */
  prepareHtmlDirectory: () => Promise<string>;
}
