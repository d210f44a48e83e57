import { convertRustlings } from './convertRustlings';

const FILES: Record<string, string> = {
  'dev-Cargo.toml':
    'bin = [{ name = "sums1", path = "a.rs" }]\n[package]\nname = "exercises"\nedition = "2024"\n[lints.clippy]\ntodo = "forbid"\n',
  'exercises/01_sums/README.md':
    '# Sums\n\nSee [options](https://doc.rust-lang.org/std/option/) and [loops](https://doc.rust-lang.org/stable/book/ch03-05.html#loops).\n',
  'exercises/01_sums/sums1.rs': 'task',
  'solutions/01_sums/sums1.rs': 'answer',
};

function convertSample(hint = '') {
  return convertRustlings(
    `[[exercises]]\nname = "sums1"\ndir = "01_sums"\nhint = "${hint}"`,
    (path) => FILES[path]!,
  );
}

test('an exercise has tests and a lenient Clippy unless it says otherwise', () => {
  expect(convertSample().exercises).toMatchObject([
    { name: 'sums1', source: 'task', solution: 'answer', hasTests: true, isClippyStrict: false },
  ]);
});

test('the manifest keeps the lints and drops the binaries', () => {
  expect(convertSample().manifest).toMatchObject({
    lints: { clippy: { todo: 'forbid' } },
    bin: [],
  });
});

test("a topic's chapter is its first link into the book", () => {
  expect(convertSample().topics).toMatchObject([
    { title: 'Sums', chapterAddress: 'book/ch03-05#loops' },
  ]);
});

test("a link to a module leads to the module's page", () => {
  expect(convertSample().topics[0]?.introduction).toContain('[options](api/std/option/index)');
});

test('a bare address in a hint becomes a link', () => {
  const { exercises } = convertSample(
    'Read https://doc.rust-lang.org/book/ch01-02-long-sums.html.',
  );

  expect(exercises[0]?.hint).toBe('Read [long sums](book/ch01-02-long-sums).');
});
