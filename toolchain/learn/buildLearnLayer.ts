import { join } from 'node:path';

import { LEARN_SECTIONS } from '@/lib/learn/learnContent';
import { LEARN_CONTENT_PATH } from '@/lib/runtime/layout';

import type { Layer } from '../builder/archive';
import { runCachedStep } from '../builder/cache';
import { linkTrees } from '../builder/fileTree';
import { buildLearnSection } from './buildLearnSection';
import { createDebianSource } from './debianSource';

/** The layer is part of every install, whether or not Learn is used. */
const MAX_LAYER_SIZE = { sizeBytes: 15_000_000, unpackedSizeBytes: 60_000_000 };

/** Returns the archive's layer with every section of Learn. */
export async function buildLearnLayer(): Promise<Layer> {
  const source = await createDebianSource();
  const directoriesBySection = new Map<string, string>();
  for (const section of LEARN_SECTIONS) {
    directoriesBySection.set(section, await buildLearnSection(section, source));
  }
  const directory = await runCachedStep({
    name: 'learn',
    inputs: [[...directoriesBySection], LEARN_CONTENT_PATH],
    async writeOutput(outputDirectory) {
      for (const [section, sectionDirectory] of directoriesBySection) {
        await linkTrees([sectionDirectory], join(outputDirectory, LEARN_CONTENT_PATH, section));
      }
    },
  });
  return { name: 'learn', directory, maxSize: MAX_LAYER_SIZE };
}
