import { uniq } from 'es-toolkit';
import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

import type { Exercise, ExerciseCatalog, ExerciseTopic } from '@/lib/practice/exercises';
import { practiceManifestSchema } from '@/lib/practice/practiceManifest';

/** The defaults are those of Rustlings' `ExerciseInfo`. */
const exerciseInfoSchema = z.object({
  name: z.string(),
  dir: z.string(),
  test: z.boolean().default(true),
  strict_clippy: z.boolean().default(false),
  hint: z.string(),
});

const infoSchema = z.object({ exercises: z.array(exerciseInfoSchema) });

/** Matches a URL outside a Markdown link. The hints have these because they target a terminal. */
const BARE_URL_PATTERN = /(?<!\]\()https:\/\/doc\.rust-lang\.org\/[^\s)]*[^\s.,)]/g;

/** The groups are the manual, the page without `.html`, and the anchor. */
const MANUAL_LINK_PATTERN =
  /\]\(https:\/\/doc\.rust-lang\.org\/(?:stable\/)?(book|rust-by-example|std)\/([^)#]*?)(?:\.html)?(#[^)]*)?\)/g;

/** In priority order. A topic's chapter is its first link that has the earliest prefix. */
const CHAPTER_PREFIXES = ['book/', 'rust-by-example/', 'api/'];

/** The introductions of these topics link to no chapter. */
const CHAPTERS_BY_TOPIC_NAME: Record<string, string> = {
  '22_clippy': 'book/appendix-04-useful-development-tools',
  '23_conversions': 'rust-by-example/conversion',
};

/** The first exercise explains Rustlings' terminal interface, which the app replaces. */
const FIRST_EXERCISE_NAME = 'intro1';
const FIRST_EXERCISE_SOURCE = `// This one already works. Tap Check, then Next.
//
// Each later exercise has an error for you to fix.
// Its TODO comments say where to look.

fn main() {
    println!("Welcome to Rustlings!");
}
`;
const FIRST_EXERCISE_TEXTS = {
  hint: 'There is nothing to fix here. Tap **Check**, then **Next**.',
  source: FIRST_EXERCISE_SOURCE,
  solution: FIRST_EXERCISE_SOURCE,
};

/** Returns the text of a file of the `rustlings` crate. */
type FileReader = (path: string) => string;

function convertLink(_link: string, manual: string, page: string, anchor = ''): string {
  const source = manual === 'std' ? 'api/std' : manual;
  return `](${source}/${page.replace(/\/$/, '/index')}${anchor})`;
}

/** Returns the words of the anchor or page, such as `vectors` for `ch08-01-vectors.html`. */
function describeUrl(url: string): string {
  const name = url.replace(/(\/index)?\.html$|\/$/, '').replace(/.*[/#.]/, '');
  return name.replace(/^ch[\d-]+/, '').replace(/-+/g, ' ');
}

/** Rewrites links into Rust's online manuals as doc addresses. */
function convertLinks(markdown: string): string {
  return markdown
    .trim()
    .replace(BARE_URL_PATTERN, (url) => `[${describeUrl(url)}](${url})`)
    .replace(MANUAL_LINK_PATTERN, convertLink);
}

function findChapterAddress(markdown: string): string | undefined {
  const hrefs = Array.from(markdown.matchAll(/\]\(([^)]+)\)/g), ([, href = '']) => href);
  return CHAPTER_PREFIXES.flatMap((prefix) => hrefs.filter((href) => href.startsWith(prefix)))[0];
}

function convertTopic(name: string, readText: FileReader): ExerciseTopic {
  const [heading = '', ...lines] = readText(`exercises/${name}/README.md`).split('\n');
  const introduction = convertLinks(lines.join('\n'));
  const chapterAddress = CHAPTERS_BY_TOPIC_NAME[name] ?? findChapterAddress(introduction) ?? null;
  return { name, title: heading.replace(/^# /, ''), introduction, chapterAddress };
}

function convertExercise(
  { name, dir, test, strict_clippy, hint }: z.infer<typeof exerciseInfoSchema>,
  readText: FileReader,
): Exercise {
  const path = `exercises/${dir}/${name}.rs`;
  return {
    name,
    path,
    topicName: dir,
    hasTests: test,
    isClippyStrict: strict_clippy,
    hint: convertLinks(hint),
    source: readText(path),
    solution: readText(`solutions/${dir}/${name}.rs`),
    ...(name === FIRST_EXERCISE_NAME && FIRST_EXERCISE_TEXTS),
  };
}

/** `infoText` is the `info.toml` of `rustlings-macros`, which has the order and the hints. */
export function convertRustlings(infoText: string, readText: FileReader): ExerciseCatalog {
  const { exercises } = infoSchema.parse(parseToml(infoText));
  const manifest = practiceManifestSchema.parse(parseToml(readText('dev-Cargo.toml')));
  return {
    manifest: { ...manifest, bin: [] },
    topics: uniq(exercises.map(({ dir }) => dir)).map((name) => convertTopic(name, readText)),
    exercises: exercises.map((exercise) => convertExercise(exercise, readText)),
  };
}
