import { findKey } from 'es-toolkit';

import { type DocAddress, parseDocAddress } from './DocAddress';

/** Maps each page or section of the Rust Book to the compiler errors that it explains. */
export const ERROR_CODES_BY_CHAPTER: Readonly<Record<string, readonly string[]>> = {
  'ch03-01-variables-and-mutability': ['E0381', 'E0384', 'E0594'],
  'ch03-02-data-types': ['E0282', 'E0283', 'E0284', 'E0308'],
  'ch03-03-how-functions-work': ['E0061', 'E0069'],
  'ch03-05-control-flow': ['E0268', 'E0317', 'E0571'],
  'ch04-01-what-is-ownership#variables-and-data-interacting-with-move': ['E0382', 'E0507', 'E0508'],
  'ch04-02-references-and-borrowing': ['E0505', 'E0596'],
  'ch04-02-references-and-borrowing#mutable-references': ['E0499', 'E0502', 'E0503', 'E0506'],
  'ch04-02-references-and-borrowing#dangling-references': ['E0515'],
  'ch05-01-defining-structs': ['E0063', 'E0560', 'E0609'],
  'ch05-03-method-syntax': ['E0424', 'E0599', 'E0615'],
  'ch06-02-match#matches-are-exhaustive': ['E0004'],
  'ch07-03-paths-for-referring-to-an-item-in-the-module-tree': ['E0451', 'E0603', 'E0616', 'E0624'],
  'ch07-04-bringing-paths-into-scope-with-the-use-keyword': ['E0252', 'E0432', 'E0433'],
  'ch07-05-separating-modules-into-different-files': ['E0583', 'E0761'],
  'ch10-01-syntax': ['E0107'],
  'ch10-02-traits': ['E0046', 'E0117', 'E0119', 'E0277', 'E0369', 'E0407'],
  'ch10-03-lifetime-syntax': ['E0106', 'E0261', 'E0597', 'E0621', 'E0716'],
  'ch13-01-closures': ['E0434', 'E0525'],
  'ch15-01-box#enabling-recursive-types-with-boxes': ['E0072'],
  'ch15-02-deref': ['E0614'],
  'ch15-03-drop': ['E0040'],
  'ch16-01-threads#using-move-closures-with-threads': ['E0373'],
  'ch17-01-futures-and-syntax': ['E0728', 'E0752'],
  'ch18-02-trait-objects': ['E0038', 'E0746', 'E0782'],
  'ch19-02-refutability': ['E0005'],
  'ch19-03-pattern-syntax': ['E0023', 'E0026', 'E0027'],
  'ch20-01-unsafe-rust': ['E0133', 'E0200'],
  'ch20-02-advanced-traits': ['E0034', 'E0790'],
};

export function findErrorChapter(errorCode: string): DocAddress | undefined {
  const chapter = findKey(ERROR_CODES_BY_CHAPTER, (errorCodes) => errorCodes.includes(errorCode));
  return chapter === undefined ? undefined : (parseDocAddress(`book/${chapter}`) ?? undefined);
}
