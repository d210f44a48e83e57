import { readFileSync } from 'node:fs';

import { setPickedFile } from '../packaging/guiProject';
import { SAMPLE_ICON, SAMPLE_OPTIONS } from '../packaging/sampleApk';
import {
  type DataWriter,
  getActiveProject,
  PROJECT_DIRECTORY,
  readProjectFile,
  type WriterContext,
  writeProjectFile,
} from './DataWriter';

const OTHER_ICON = new Uint8Array(readFileSync('assets/images/notification-icon.png'));

async function chooseIcon(context: WriterContext, bytes: Uint8Array) {
  await setPickedFile({ ...context.services, fileSystem: context.storage.fileSystem }, bytes);
  await context.stores.packaging.getState().chooseIcon(getActiveProject(context));
}

async function readIcon(context: WriterContext) {
  const icon = await context.stores.packaging.getState().readIcon(getActiveProject(context));
  return { iconByteCount: icon?.length };
}

/** The writers of the debugger, Run, Dependencies and Build & Package. */
export const PROJECT_WRITERS: DataWriter[] = [
  {
    name: 'a breakpoint',
    async writeData({ stores }) {
      const fileId = await stores.openFiles.getState().openFile(`${PROJECT_DIRECTORY}/src/main.rs`);
      stores.breakpoints.getState().setBreakpoint({ fileId: fileId!, line: 2 }, { hitCount: 3 });
    },
    readData: ({ stores }) => ({
      breakpoints: Object.values(stores.breakpoints.getState().breakpointsByProject)
        .flat()
        .map(({ line, hitCount }) => ({ line, hitCount })),
    }),
  },
  {
    name: 'the run target',
    writeData: (context) =>
      context.stores.runTargets
        .getState()
        .updateConfiguration(getActiveProject(context).id, { argumentsText: '--fast' }),
    readData: ({ stores }) => ({
      configurations: Object.values(stores.runTargets.getState().configurations),
    }),
  },
  {
    name: 'the features of a dependency',
    prepareData(context) {
      const manifestText = readProjectFile(context, 'Cargo.toml');
      writeProjectFile(context, 'Cargo.toml', `${manifestText}rand = "1"\n`);
    },
    async writeData(context) {
      const { dependencies, runTargets } = context.stores;
      const project = getActiveProject(context);
      const cargoPackage = (await runTargets.getState().loadWorkspace(project.id)).packages[0]!;
      await dependencies
        .getState()
        .setFeatures({ project, cargoPackage }, cargoPackage.dependencies[0]!, {
          features: ['serde'],
          hasDefaultFeatures: false,
        });
    },
    readData: (context) => ({ manifest: readProjectFile(context, 'Cargo.toml') }),
  },
  {
    name: 'the package details',
    writeData: (context) =>
      context.stores.packaging
        .getState()
        .saveFormValues(getActiveProject(context), { ...SAMPLE_OPTIONS, version: '2.' }, [
          'label',
          'version',
        ]),
    readData: (context) =>
      context.stores.packaging.getState().readFormValues(getActiveProject(context)),
  },
  {
    name: 'the first icon',
    writeData: (context) => chooseIcon(context, SAMPLE_ICON),
    readData: readIcon,
  },
  {
    name: 'another icon',
    prepareData: (context) => chooseIcon(context, SAMPLE_ICON),
    writeData: (context) => chooseIcon(context, OTHER_ICON),
    readData: readIcon,
  },
];
