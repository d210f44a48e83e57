import type { RunConfiguration } from '@/lib/cargo/runConfiguration';
import { formatBytes } from '@/lib/formatBytes';
import type { PackageArtifact } from '@/lib/model/packageArtifact';
import type { PackageOptions } from '@/lib/model/packageOptions';

import type { BuildContext, BuildJob } from '../build/BuildJob';
import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';
import { assembleApk, signApk } from './apkWriter';
import { compileAndroidLibrary } from './compileAndroidLibrary';
import type { PackageStorage } from './PackageStorage';
import type { SigningKeys } from './SigningKeys';

export const PACKAGE_STEPS = ['compile', 'assemble', 'sign'] as const;

export type PackageStep = (typeof PACKAGE_STEPS)[number];

interface PackageJobOptions {
  system: Pick<System, 'directories' | 'fileSystem' | 'packaging'>;
  storage: PackageStorage;
  signingKeys: SigningKeys;
  options: PackageOptions;
  /** Selects the package and features, so that the APK holds what Run shows. */
  configuration: RunConfiguration;
  onStepStart: (step: PackageStep) => void;
  onArtifact: (artifact: PackageArtifact) => void;
}

export function createPackageJob(jobOptions: PackageJobOptions): BuildJob {
  const { system, storage, signingKeys, options, onStepStart, onArtifact } = jobOptions;
  const { packaging } = system;
  const { packageId, version, variant } = options;
  const configuration = { ...jobOptions.configuration, profile: variant };
  const fileName = `${packageId}-${version}-${variant}.apk`;

  async function buildPackage(context: BuildContext, apkPath: string): Promise<void> {
    const projectId = context.project.id;

    onStepStart('compile');
    const libraryPath = await compileAndroidLibrary(packaging, context, configuration);

    context.startStep('Assembling');
    onStepStart('assemble');
    const icon = await storage.readIcon(projectId);
    const unsignedApk = await assembleApk(packaging, apkPath, { options, libraryPath, icon });

    context.startStep('Signing');
    onStepStart('sign');
    const sizeBytes = await signApk(packaging, unsignedApk, await signingKeys.getKey(variant));

    context.startStep('Saving');
    onArtifact(await storage.addArtifact(projectId, { path: apkPath, sizeBytes, options }));
    context.writeOutput(`    Packaged ${fileName} (${formatBytes(sizeBytes)})\n`);
  }

  return {
    command: `package ${packageId} ${version} (${variant})`,
    runJob: (context) =>
      runInStagingDirectory(system, (directory) =>
        buildPackage(context, `${directory}/${fileName}`),
      ),
  };
}
