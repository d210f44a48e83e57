import { applyTemplate } from '@/api/packaging/applyTemplate';
import type { TemplateName } from '@/lib/gui/templates';
import { isRunActive } from '@/lib/model/buildRun';
import {
  IDENTITY_FIELDS,
  type PackageFormField,
  type PackageFormValues,
  type PackageVariant,
} from '@/lib/model/packageOptions';
import type { Project } from '@/lib/model/project';
import type { AppRuntime } from '@/stores/startApp';
import type { StandInServices } from '@dev/StandInServices';

import { createRunDriver } from '../runs';
import { waitUntil } from '../waitUntil';
import { SAMPLE_OPTIONS } from './sampleApk';

/** A template has up to 200 dependencies to download and compile. */
export const TEMPLATE_BUILD_TIMEOUT_MS = 40 * 60_000;

export function createGuiProject(
  { system, stores }: AppRuntime,
  templateName: TemplateName = 'canvas',
  name = 'demo',
) {
  return stores.projects.getState().createProject({
    name,
    packageKind: 'lib',
    applyTemplate: (directory) => applyTemplate(system.fileSystem, templateName, directory),
  });
}

/** Saves the sample identity and `overrides` as the form does, then packages the project. */
export async function buildPackage(
  app: AppRuntime,
  project: Project,
  overrides: Partial<PackageFormValues> = {},
) {
  const values = { ...SAMPLE_OPTIONS, ...overrides };
  const fields = [...IDENTITY_FIELDS, ...(Object.keys(overrides) as PackageFormField[])];
  await app.stores.packaging.getState().saveFormValues(project, values, fields);
  return packageProject(app, project, values.variant);
}

/** Packages the project with the details that it holds. Rejects, with the log, unless it succeeds. */
export async function packageProject(
  app: AppRuntime,
  project: Project,
  variant: PackageVariant = 'debug',
) {
  const { packaging } = app.stores;
  const runId = await packaging.getState().startPackaging(project, variant);
  const { getRun, waitForRunEnd } = createRunDriver(app, project);
  await waitUntil(() => !isRunActive(getRun(runId!)), TEMPLATE_BUILD_TIMEOUT_MS);
  const result = await waitForRunEnd(runId);
  if (result.state !== 'succeeded')
    throw new Error(`Packaging failed: failure=${JSON.stringify(result.failure)}\n${result.text}`);
  const artifact = packaging.getState().artifacts[0]!;
  return { artifact, apkPath: `${app.system.directories.data}/${artifact.filePath}` };
}

export async function getOnlyFilePath({ fileSystem }: StandInServices, directory: string) {
  const entries = await fileSystem.listDirectory(directory);
  if (entries.length !== 1) throw new Error(`Expected one file: entryCount=${entries.length}`);
  return `${directory}/${entries[0]!.name}`;
}

/** Makes the simulated picker return a file with the content `bytes`. */
export async function setPickedFile({ documents, fileSystem }: StandInServices, bytes: Uint8Array) {
  const path = `${documents.storageDirectory}/picked-file`;
  await fileSystem.createDirectory(documents.storageDirectory);
  await fileSystem.writeFileAtomically(path, bytes);
  documents.state.pickedPath = path;
}
