import { escape } from 'es-toolkit';

import { getBaseName } from '@/lib/paths';

import type { FakeProgram, FakeProgramContext } from '../../FakeProgram';
import { formatRustdocPage, type SampleItem } from '../../learn/rustdocPages';
import { findOption } from '../findOption';
import { readFakePackage } from './fakePackage';

const ITEM_PATTERN = /^(?:\/\/\/ (.*)\n)?(?:pub )?(fn|struct) (\w+)/gm;

/** Finds the functions and structs in the crate's root file. A dependency has none. */
function listItems(context: FakeProgramContext, crateName: string): SampleItem[] {
  const { targets } = readFakePackage(context);
  const target = targets.find(({ name }) => name.replaceAll('-', '_') === crateName);
  if (target === undefined) return [];
  const text = context.fileSystem.readText(target.src_path);
  return [...text.matchAll(ITEM_PATTERN)].map((match) => {
    const [matchedText, comment = '', keyword = '', name = ''] = match;
    const lineNumber = text.slice(0, match.index + matchedText.length).split('\n').length;
    return {
      path: `${crateName}/${keyword}.${name}`,
      kind: keyword === 'fn' ? 'function' : keyword,
      name,
      comment: escape(comment),
      source: `${crateName}/${getBaseName(target.src_path)}.html#${lineNumber}`,
    };
  });
}

export const runCargoDoc: FakeProgram = async (context) => {
  const { args, env, fileSystem } = context;
  const name = env.PEACRAB_DOCUMENTED_CRATE ?? '';
  const directory = `${findOption(args, '--target-dir') ?? ''}/doc`;
  const items = [
    { path: `${name}/index`, kind: 'crate', name, comment: `The crate ${name}.` },
    ...listItems(context, name),
  ];
  await fileSystem.deletePath(`${directory}/${name}`);
  for (const item of items) {
    fileSystem.writeText(`${directory}/${item.path}.html`, formatRustdocPage(item, items));
  }
  fileSystem.writeText(`${directory}/${name}/all.html`, '');
  return 0;
};
