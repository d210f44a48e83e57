import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { UserError } from '@/lib/errors';
import type { LearnSection } from '@/lib/learn/learnContent';
import type { Environment } from '@/services/ProcessService';
import { runProgram } from '@toolchain/builder/runProgram';
import { buildLearnSection } from '@toolchain/learn/buildLearnSection';
import type { LearnSource } from '@toolchain/learn/LearnSource';

/** Relative to the sysroot: rustup's `rust-docs` component, and Debian's `rust-doc` package. */
const HTML_PATHS = ['share/doc/rust/html', 'share/doc/rust-doc/html'];

/**
 * Cached, because the app calls this before each file read and a cache key takes several processes.
 */
const directoriesBySection = new Map<LearnSection, string>();

export async function createHostSource(environment?: Environment): Promise<LearnSource> {
  return {
    name: 'host',
    version: await runProgram('rustc', ['--version'], environment),
    async prepareHtmlDirectory() {
      const sysroot = (await runProgram('rustc', ['--print=sysroot'], environment)).trim();
      const directory = HTML_PATHS.map((path) => join(sysroot, path)).find(existsSync);
      if (directory === undefined) {
        throw new UserError(
          'Learn needs the manuals of this computer’s Rust: rustup component add rust-docs',
        );
      }
      return directory;
    },
  };
}

/** Converts, from this computer's Rust, the section that the toolchain archive gives a phone. */
export async function prepareLearnContent(
  section: LearnSection,
  environment: Environment,
): Promise<string> {
  const knownDirectory = directoriesBySection.get(section);
  if (knownDirectory !== undefined && existsSync(knownDirectory)) return knownDirectory;
  const directory = await buildLearnSection(section, await createHostSource(environment));
  directoriesBySection.set(section, directory);
  return directory;
}
