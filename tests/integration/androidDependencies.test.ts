import { UserError } from '@/lib/errors';

import { formatManifest, startLoopbackRegistry } from '../support/loopbackRegistry';
import { createRunFixture } from '../support/runs';
import { createTestHostServices } from '../support/testServices';

const CRATES = [
  { name: 'macroquad', version: '0.4.16', source: '', dependencyNames: ['miniquad'] },
  { name: 'miniquad', version: '0.4.11', source: '' },
  { name: 'iced', version: '0.14.0', source: '', dependencyNames: ['iced_winit'] },
  { name: 'iced_winit', version: '0.14.1', source: '' },
];

const ACCEPTED_MESSAGE = 'The build would start now';

/** Resolves to the message that ends Run. Nothing is compiled. */
async function runWithSections(manifestSections: string, files = {}) {
  const services = await createTestHostServices();
  jest
    .spyOn(services.packaging, 'prepareAndroidTarget')
    .mockRejectedValue(new UserError(ACCEPTED_MESSAGE));
  const { system, runToEnd } = await createRunFixture(services, {
    'Cargo.toml': formatManifest('hello', manifestSections),
    ...files,
  });
  await startLoopbackRegistry(system, CRATES);
  return (await runToEnd()).failure?.message;
}

test.each([
  ['macroquad', 'their own Java code'],
  ['iced', 'The iced template'],
])(
  'a project that uses %s is told why it cannot run, not to add an entry point',
  async (name, reason) => {
    expect(await runWithSections(`[dependencies]\n${name} = "*"`)).toContain(reason);
  },
);

test('accepts an unsupported crate that only other platforms use', async () => {
  const sections = `[target.'cfg(not(target_os = "android"))'.dependencies]\niced = "*"`;

  expect(await runWithSections(sections, { 'src/lib.rs': '' })).toBe(ACCEPTED_MESSAGE);
});

test('accepts an unsupported crate that the project patches', async () => {
  const sections = '[dependencies]\niced = "*"\n[patch.crates-io]\niced_winit.path = "fork"';
  const files = {
    'src/lib.rs': '',
    'fork/Cargo.toml': formatManifest('iced_winit', '', '0.14.1'),
    'fork/src/lib.rs': '',
  };

  expect(await runWithSections(sections, files)).toBe(ACCEPTED_MESSAGE);
});
