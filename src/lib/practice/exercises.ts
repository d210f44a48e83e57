import { z } from 'zod';

/** In the directory of the `exercises` section. */
export const CATALOG_FILE_NAME = 'catalog.json';
export const LICENSE_FILE_NAME = 'LICENSE';

export interface Exercise {
  /** Identifies it in every release of the content. */
  name: string;
  /** The answer's file, relative to the project. */
  path: string;
  /** The `name` of its topic. */
  topicName: string;
  hasTests: boolean;
  /** Whether a warning of Clippy fails the check too. */
  isClippyStrict: boolean;
  /** Markdown. */
  hint: string;
  /** The initial source of the answer's file. */
  source: string;
  solution: string;
}

export interface ExerciseTopic {
  name: string;
  title: string;
  /** Markdown. */
  introduction: string;
  /** The formatted `DocAddress` of the page that teaches it. */
  chapterAddress: string | null;
}

export interface ExerciseCatalog {
  /** The edition, profiles and lints of the exercises' Cargo.toml. */
  manifest: Record<string, unknown>;
  topics: ExerciseTopic[];
  /** In the order in which they are solved. */
  exercises: Exercise[];
}

export const exerciseProgressSchema = z.object({
  formatVersion: z.literal(1),
  /** Includes the names of exercises that the current content no longer has. */
  solvedNames: z.array(z.string()),
});

export type ExerciseProgress = z.infer<typeof exerciseProgressSchema>;

export function findTopic(
  { topics }: ExerciseCatalog,
  { topicName }: Exercise,
): ExerciseTopic | undefined {
  return topics.find(({ name }) => name === topicName);
}

/** Returns the first unsolved exercise after `currentName`, or else the first one before it. */
export function findNextExercise(
  exercises: readonly Exercise[],
  solvedNames: readonly string[],
  currentName: string | undefined,
): Exercise | undefined {
  const nextIndex = exercises.findIndex(({ name }) => name === currentName) + 1;
  return [...exercises.slice(nextIndex), ...exercises.slice(0, nextIndex)].find(
    ({ name }) => name !== currentName && !solvedNames.includes(name),
  );
}

/**
 * Returns the arguments of the cargo commands that must all succeed. They are those of Rustlings,
 * which runs Clippy after the tests. Here it comes first, because the tests end the cargo lease.
 */
export function planCheck({ hasTests, isClippyStrict }: Exercise): string[][] {
  return [
    ['build'],
    // With this profile, Clippy reads the code under `#[cfg(test)]` too.
    ['clippy', '--profile', 'test', ...(isClippyStrict ? ['--', '-D', 'warnings'] : [])],
    ...(hasTests ? [['test']] : []),
    ['run'],
  ];
}
