import { cp, readdir, rm } from 'node:fs/promises';

import { createLanguageSession } from './languageSession';
import { formatManifest } from './loopbackRegistry';
import { createTestHostServices } from './testServices';

/** Downloads a published crate as a dependency, then makes its sources the project's own. */
export async function openPublishedCrate(name: string, version: string) {
  const session = await createLanguageSession(await createTestHostServices(), {
    'Cargo.toml': formatManifest('demo', `[dependencies]\n${name} = "=${version}"`),
  });
  const { downloadDependencies } = session.stores.dependencies.getState();
  await downloadDependencies(session.project);

  const sourceDirectory = `${session.system.directories.cargoHome}/registry/src`;
  const [registryName] = await readdir(sourceDirectory);
  await session.stores.openFiles.getState().closeFile(session.getActiveFile().id);
  await rm(session.directory, { recursive: true });
  await cp(`${sourceDirectory}/${registryName!}/${name}-${version}`, session.directory, {
    recursive: true,
  });
  await downloadDependencies(session.project);
  return session;
}
