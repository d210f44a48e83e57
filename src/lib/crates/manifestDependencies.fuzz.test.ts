import fc from 'fast-check';

import { listManifestDependencies, setDependencyFeatures } from './manifestDependencies';

/** Each notation that TOML has for an entry with the features `a` and `b`, or with none. */
const ENTRY_FORMATTERS = [
  (name: string) => `[%]\n${name} = "1" # note`,
  (name: string) => `[%]\n"${name}" = {}`,
  (name: string) => `[%]\n  ${name} = {version="1",features=["a",'b',],default_features=false}`,
  (name: string) => `[%]\n${name} = { features = [\n  "a", # note\n  "b"\n], version = "1" }`,
  (name: string) => `[%]\n${name} = { features = [\n  "a", "b",\n] }`,
  (name: string) => `[%]\n${name} = { features = [ "a" # note\n  , "b"\n  ] }`,
  (name: string) => `[%]\n${name} = { default-features = false, features = ["a", "b", "a"] }`,
  (name: string) => `[%]\n${name}.workspace = true`,
  (name: string) => `[%]\n${name}.features = ["a", "b"]\n${name}.version = "1"`,
  (name: string) => `[%.${name}] # note\nversion = "1"`,
  (name: string) => `[%.${name}]\nfeatures = [\n  "a",\n  "b",\n]\ndefault-features = false`,
  (name: string) => `[%.${name}]\ndefault-features = true`,
];

const TABLE_NAMES = ['dependencies', "target.'cfg(unix)'.dev-dependencies", 'build_dependencies'];

const manifestArbitrary = fc
  .record({
    formatters: fc.array(fc.constantFrom(...ENTRY_FORMATTERS), { minLength: 1, maxLength: 3 }),
    prefix: fc.constantFrom('', '\uFEFF', '[package]\nname = "demo"\n\n'),
    suffix: fc.constantFrom('', '\n', '\n\n[features]\n'),
    lineEnding: fc.constantFrom('\n', '\r\n'),
  })
  .map(({ formatters, prefix, suffix, lineEnding }) => {
    const entries = formatters.map((formatEntry, index) =>
      formatEntry(`crate-${index}`).replace('%', TABLE_NAMES[index]!),
    );
    return (prefix + entries.join('\n') + suffix).replaceAll('\n', lineEnding);
  });

const selectionArbitrary = fc.record({
  features: fc.shuffledSubarray(['a', 'b', 'c', 'serde/std']),
  hasDefaultFeatures: fc.boolean(),
});

function listRequests(manifestText: string) {
  return listManifestDependencies(manifestText).map(({ request }) => ({
    ...request,
    features: new Set(request.features),
  }));
}

test('choosing features changes them and nothing else, in any notation', () => {
  fc.assert(
    fc.property(manifestArbitrary, fc.nat(), selectionArbitrary, (text, indexSeed, selection) => {
      const dependencies = listManifestDependencies(text);
      const index = indexSeed % dependencies.length;
      const expectedRequests = listRequests(text);
      Object.assign(expectedRequests[index]!, selection, { features: new Set(selection.features) });

      const editedText = setDependencyFeatures(text, dependencies[index]!, selection);

      expect(listRequests(editedText)).toEqual(expectedRequests);
    }),
    { numRuns: 500 },
  );
});
