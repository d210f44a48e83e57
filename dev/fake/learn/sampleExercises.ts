import {
  CATALOG_FILE_NAME,
  type ExerciseCatalog,
  LICENSE_FILE_NAME,
} from '@/lib/practice/exercises';

const GREETING_SOURCE = 'fn main() {\n    println!("Ready to practice");\n}\n';

function formatLegsSource(value: string): string {
  return `// TODO: A crab has ten legs.\nfn main() {\n    let legs: i32 = ${value};\n    println!("Legs: {legs}");\n}\n`;
}

function formatClawsSource(statement: string): string {
  return `// TODO: Make the test pass.\nfn main() {}\n\n#[test]\nfn has_two_claws() {\n    ${statement}\n}\n`;
}

/** Written for the fake. The real tools give each task and solution the same result as it does. */
export const SAMPLE_CATALOG: ExerciseCatalog = {
  manifest: { package: { name: 'exercises', edition: '2024' } },
  topics: [
    {
      name: 'basics',
      title: 'Basics',
      introduction: 'A value has [one type](book/ch01-00-getting-started).',
      chapterAddress: 'book/ch01-00-getting-started',
    },
    {
      name: 'tests',
      title: 'Tests',
      introduction: 'A test fails by panicking.',
      chapterAddress: null,
    },
  ],
  exercises: [
    {
      name: 'greeting',
      path: 'exercises/basics/greeting.rs',
      topicName: 'basics',
      hasTests: false,
      isClippyStrict: false,
      hint: 'Nothing is wrong here.',
      source: GREETING_SOURCE,
      solution: GREETING_SOURCE,
    },
    {
      name: 'legs',
      path: 'exercises/basics/legs.rs',
      topicName: 'basics',
      hasTests: false,
      isClippyStrict: true,
      hint: 'A number has no quotes.',
      source: formatLegsSource('"ten"'),
      solution: formatLegsSource('10'),
    },
    {
      name: 'claws',
      path: 'exercises/tests/claws.rs',
      topicName: 'tests',
      hasTests: true,
      isClippyStrict: false,
      hint: 'Replace the `panic!`.',
      source: formatClawsSource('panic!("not counted");'),
      solution: formatClawsSource('assert_eq!(["left", "right"].len(), 2);'),
    },
  ],
};

export function formatSampleExerciseFiles(): Map<string, string> {
  return new Map([
    [CATALOG_FILE_NAME, JSON.stringify(SAMPLE_CATALOG)],
    [LICENSE_FILE_NAME, 'The MIT License\n'],
  ]);
}
