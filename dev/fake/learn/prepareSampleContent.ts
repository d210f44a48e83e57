import type { LearnSection } from '@/lib/learn/learnContent';
import { LEARN_CONTENT_PATH } from '@/lib/runtime/layout';
import { encodeUtf8 } from '@/lib/utf8';

import type { FakeFileSystem } from '../fakeFileSystem';
import { formatSampleBookFiles } from './sampleBooks';
import { formatSampleExerciseFiles } from './sampleExercises';
import { formatSampleSearchFiles, formatSampleStdFiles, writeSampleStdSource } from './sampleStd';

type SampleFiles = Map<string, string | Uint8Array>;

/** Each function returns the content of its section's files, by their path in the section. */
const SAMPLE_FORMATTERS: Record<LearnSection, () => SampleFiles | Promise<SampleFiles>> = {
  books: formatSampleBookFiles,
  exercises: formatSampleExerciseFiles,
  std: formatSampleStdFiles,
  search: formatSampleSearchFiles,
};

/** Returns the directory of a small sample of `section`, which the first call writes. */
export async function prepareSampleContent(
  fileSystem: FakeFileSystem,
  section: LearnSection,
): Promise<string> {
  const directory = `/${LEARN_CONTENT_PATH}/${section}`;
  if (fileSystem.hasPath(directory)) return directory;
  if (section === 'std') writeSampleStdSource(fileSystem);
  for (const [path, content] of await SAMPLE_FORMATTERS[section]()) {
    fileSystem.writeBytes(
      `${directory}/${path}`,
      typeof content === 'string' ? encodeUtf8(content) : content,
    );
  }
  return directory;
}
