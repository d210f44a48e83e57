import { readKotlinModules, readTypeScriptModules } from './support/moduleDefinitions';
import { runExpo } from './support/runExpo';

interface AutolinkingResult {
  modules: { projects?: { modules: { classifier: string }[] }[] }[];
}

const kotlinModules = readKotlinModules();

test('autolinking finds exactly the module classes that exist', async () => {
  const args = ['resolve', '--platform', 'android', '--json'];
  const result = JSON.parse(await runExpo('expo-modules-autolinking', args)) as AutolinkingResult;

  const linkedClassNames = result.modules
    .flatMap(({ projects = [] }) => projects.flatMap(({ modules }) => modules))
    .map(({ classifier }) => classifier)
    .filter((className) => className.startsWith('dev.peacrab.'));

  expect(linkedClassNames.sort()).toEqual(kotlinModules.map(({ className }) => className).sort());
});

test.each(Object.entries(readTypeScriptModules()))(
  '%s has the same functions and parameter counts in Kotlin and TypeScript',
  (name, expectedMembers) => {
    expect(kotlinModules.find((module) => module.name === name)?.members).toEqual(expectedMembers);
  },
);
