import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { parse as parseToml } from 'smol-toml';

import { parseAndroidMetadata, updateAndroidMetadata } from './androidMetadata';
import { ORIENTATIONS } from './orientation';

const PACKAGE = '[package] # kept\nname = "demo" # kept\n';
const DEPENDENCIES = '\n# kept\n[dependencies]\nwinit = { version = "0.30" } # kept\n';

const METADATA_NOTATIONS = [
  '',
  '\n[package.metadata.docs.rs]\nall-features = true # kept\n',
  '\n[package.metadata.android.application]\nlabel = """\nOld"""\nicon = \'@mipmap/a\'\n',
  '\n[package.metadata.android] # kept\nuses_permission = [\n  { name = "A" },\n  { name = "B" }\n]\n',
  '\n[package.metadata.android]\nuses_permission = [\n\t{ name = "A" },\n\t{ name = "B" },\n] # kept\n',
  '\n[[package.metadata.android.uses_permission]]\nname = "A"\n\n[[package.metadata.android.uses_permission]]\nname = "B"\n',
  'metadata.android.package = "a.b" # kept\nmetadata."android".application.icon = "@mipmap/a"\n',
  'metadata = { android = { application = { icon = "x" }, uses_permission = [{name="A"}] } }\n',
  'metadata = {}\n',
];

const manifests = fc
  .record({
    bom: fc.constantFrom('', '\uFEFF'),
    metadata: fc.constantFrom(...METADATA_NOTATIONS),
    dependencies: fc.constantFrom('', DEPENDENCIES),
    lineEnding: fc.constantFrom('\n', '\r\n'),
    finalNewline: fc.constantFrom('', '\n'),
  })
  .map(({ bom, metadata, dependencies, lineEnding, finalNewline }) =>
    (bom + (PACKAGE + metadata + dependencies).trimEnd() + finalNewline).replaceAll(
      '\n',
      lineEnding,
    ),
  );

const changes = fc.record(
  {
    label: fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
    packageId: fc.constantFrom('a.b', 'com.example.demo'),
    version: fc.constantFrom('1.0.0', '2.1.0'),
    orientation: fc.constantFrom(...ORIENTATIONS),
    permissions: fc.subarray(['A', 'B', 'C']),
    iconResource: fc.constantFrom(null, '@mipmap/b'),
  },
  { requiredKeys: [] },
);

const editedManifests = fc
  .tuple(manifests, fc.array(changes, { maxLength: 3 }))
  .map(([originalText, edits]) => ({
    originalText,
    text: edits.reduce(updateAndroidMetadata, originalText),
  }));

function parseSortedValues(text: string) {
  const { details, iconResource = null } = parseAndroidMetadata(text);
  return { ...details, iconResource, permissions: details.permissions?.sort() };
}

test('an update changes its values and no other', () => {
  fc.assert(
    fc.property(editedManifests, changes, ({ text }, change) => {
      expect(parseSortedValues(updateAndroidMetadata(text, change))).toEqual({
        ...parseSortedValues(text),
        ...change,
      });
    }),
    { numRuns: 300 },
  );
});

test('updates keep the comments', () => {
  fc.assert(
    fc.property(editedManifests, ({ originalText, text }) => {
      expect(text.match(/# kept/g)).toEqual(originalText.match(/# kept/g));
    }),
  );
});

test('updates keep the other tables', () => {
  const parseOtherTables = (text: string) => omit(parseToml(text), ['package']);

  fc.assert(
    fc.property(editedManifests, ({ originalText, text }) => {
      expect(parseOtherTables(text)).toEqual(parseOtherTables(originalText));
    }),
  );
});

test('updates keep the BOM and the line ending', () => {
  const getFormat = (text: string) => [text[0], new Set(text.match(/\r?\n|\r/g))];

  fc.assert(
    fc.property(editedManifests, ({ originalText, text }) => {
      expect(getFormat(text)).toEqual(getFormat(originalText));
    }),
  );
});

test('an unchanged value keeps its notation', () => {
  const text = `${PACKAGE}metadata.android.package = 'a.b'\n`;

  expect(updateAndroidMetadata(text, { packageId: 'a.b' })).toBe(text);
});

test('a permission that stays keeps its last API level', () => {
  const text = `${PACKAGE}metadata.android.uses_permission = [{ name = "A", max_sdk_version = 32 }]`;

  const metadata = parseAndroidMetadata(updateAndroidMetadata(text, { permissions: ['A', 'B'] }));

  expect(metadata.maxSdkVersions).toEqual({ A: 32 });
});

test.each([
  ['metadata = [', 'syntax error on line 3'],
  ['metadata.android.application.label = 5', 'package.metadata.android.application.label'],
  ['metadata.android.application.activity.orientation = "up"', 'activity.orientation'],
])('the error for %s names its cause', (line, expectedMessage) => {
  expect(() => parseAndroidMetadata(PACKAGE + line)).toThrow(expectedMessage);
});
