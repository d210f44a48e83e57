import type { RunConfiguration } from '@/lib/cargo/runConfiguration';
import { formatBytes } from '@/lib/formatBytes';
import type { PackageArtifact } from '@/lib/model/packageArtifact';
import { type PackageVariant, parsePackageValues } from '@/lib/model/packageOptions';

import type { BuildContext, BuildJob } from '../build/BuildJob';
import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';
import { readAndroidPackage } from './AndroidPackage';
import { assembleApk, signApk } from './apkWriter';
import { compileAndroidLibrary } from './compileAndroidLibrary';
import { listAssets } from './listAssets';
import { readPackageIcon } from './packageIcon';
import type { PackageStorage } from './PackageStorage';
import type { SigningKeys } from './SigningKeys';

export const PACKAGE_STEPS = ['compile', 'assemble', 'sign'] as const;

export type PackageStep = (typeof PACKAGE_STEPS)[number];

interface PackageJobOptions {
  system: Pick<System, 'directories' | 'fileSystem' | 'packaging' | 'processRunner'>;
  storage: PackageStorage;
  signingKeys: SigningKeys;
  variant: PackageVariant;
  /** Selects the package and features, so that the APK holds what Run shows. */
  configuration: RunConfiguration;
  onStepStart: (step: PackageStep) => void;
  onArtifact: (artifact: PackageArtifact) => void;
}

/** Each run reads the package details from the project, so a retry uses corrected ones. */
export function createPackageJob(jobOptions: PackageJobOptions): BuildJob {
  const { system, storage, signingKeys, variant, onStepStart, onArtifact } = jobOptions;
  const { packaging } = system;
  const configuration = { ...jobOptions.configuration, profile: variant };

  async function buildPackage(context: BuildContext, outputDirectory: string): Promise<void> {
    onStepStart('compile');
    // Read first, so that invalid package details are reported before the long compilation.
    const androidPackage = await readAndroidPackage(system, context, configuration.packageName);
    const icon = await readPackageIcon(system, androidPackage);
    const options = parsePackageValues({ ...androidPackage.details, variant });
    context.setCommand(`package ${options.packageId} ${options.version} (${variant})`);
    const libraryPath = await compileAndroidLibrary(system, context, configuration);

    context.startStep('Assembling');
    onStepStart('assemble');
    const fileName = `${options.packageId}-${options.version}-${variant}.apk`;
    const path = `${outputDirectory}/${fileName}`;
    // A build script can generate assets, so they are listed after it has run.
    const assets = await listAssets(system, androidPackage);
    const { maxSdkVersions } = androidPackage.metadata;
    const contents = { options, maxSdkVersions, libraryPath, icon, assets };
    const unsignedApk = await assembleApk(packaging, path, contents);

    context.startStep('Signing');
    onStepStart('sign');
    const sizeBytes = await signApk(packaging, unsignedApk, await signingKeys.getKey(variant));

    context.startStep('Saving');
    onArtifact(await storage.addArtifact(context.project.id, { path, sizeBytes, options }));
    context.writeOutput(`    Packaged ${fileName} (${formatBytes(sizeBytes)})\n`);
  }

  return {
    command: `package (${variant})`,
    runJob: (context) =>
      runInStagingDirectory(system, (directory) => buildPackage(context, directory)),
  };
}
