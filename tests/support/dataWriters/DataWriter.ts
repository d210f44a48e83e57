import { selectActiveProject } from '@/stores/projects/ProjectsState';
import type { AppRuntime } from '@/stores/startApp';
import type { FakeServices } from '@dev/fake/createFakeServices';
import type { StandInServices } from '@dev/StandInServices';

export const PROJECT_DIRECTORY = '/data/workspace/hello';

/** An app with the project `hello`. `storage` is never interrupted, and `services` can be. */
export interface WriterContext extends AppRuntime {
  storage: FakeServices;
  services: StandInServices;
}

/** A user's action that changes stored data. */
export interface DataWriter {
  name: string;
  prepareData?: (context: WriterContext) => unknown;
  /** It also runs after a relaunch, as the user's second attempt. */
  writeData: (context: WriterContext) => unknown;
  /** Runs after a relaunch. Each value must be wholly old or wholly new, whatever the others are. */
  readData: (context: WriterContext) => Promise<object> | object;
}

export function getActiveProject({ stores }: WriterContext) {
  return selectActiveProject(stores.projects.getState())!;
}

export function readProjectFile({ storage }: WriterContext, path: string) {
  return storage.fileSystem.readText(`${PROJECT_DIRECTORY}/${path}`);
}

export function writeProjectFile({ storage }: WriterContext, path: string, text: string) {
  storage.fileSystem.writeText(`${PROJECT_DIRECTORY}/${path}`, text);
}
