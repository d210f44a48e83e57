import type { LearnSection } from '@/lib/learn/learnContent';
import { LEARN_CONTENT_PATH } from '@/lib/runtime/layout';

import type { FakeFileSystem } from '../fakeFileSystem';
import { formatSampleBookFiles } from './sampleBooks';
import { formatSampleExerciseFiles } from './sampleExercises';

/** Each function returns the text of its section's files, by their path in the section. */
const SAMPLE_FORMATTERS: Record<LearnSection, () => Map<string, string>> = {
  books: formatSampleBookFiles,
  exercises: formatSampleExerciseFiles,
};

/** Returns the directory of a small sample of `section`, which the first call writes. */
export function prepareSampleContent(fileSystem: FakeFileSystem, section: LearnSection): string {
  const directory = `/${LEARN_CONTENT_PATH}/${section}`;
  if (!fileSystem.hasPath(directory)) {
    for (const [path, text] of SAMPLE_FORMATTERS[section]()) {
      fileSystem.writeText(`${directory}/${path}`, text);
    }
  }
  return directory;
}
