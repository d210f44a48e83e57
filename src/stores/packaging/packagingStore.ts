import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BuildJob } from '@/api/build/BuildJob';
import { createPackageJob, type PackageStep } from '@/api/packaging/packageJob';
import { createPackageStorage } from '@/api/packaging/PackageStorage';
import { createSigningKeys } from '@/api/packaging/SigningKeys';
import type { System } from '@/api/System';
import { APK_MIME_TYPE } from '@/lib/apk/mimeType';
import type { PackageArtifact } from '@/lib/model/packageArtifact';
import type { PackageVariant } from '@/lib/model/packageOptions';
import type { Project } from '@/lib/model/project';
import { getBaseName } from '@/lib/paths';

import type { BuildsStore } from '../builds/BuildsState';
import { type RunTargetsStore, selectConfiguration } from '../cargo/runTargetsStore';
import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import type { ProjectsStore } from '../projects/ProjectsState';
import type { SetupStore } from '../setup/setupStore';
import type { ExportStore } from '../transfer/exportStore';
import { createPackageFormActions, type PackageFormActions } from './packageFormActions';
import { createReleaseKeyActions, type ReleaseKeyActions } from './releaseKeyActions';

interface PackagingState extends PackageFormActions, ReleaseKeyActions {
  /** The artifacts of all projects. The newest comes first. */
  artifacts: readonly PackageArtifact[];
  /** Each project's latest job since the app started. A retry runs the same job again. */
  latestJobs: Readonly<Record<string, { job: BuildJob; step: PackageStep }>>;
  /** Uses the saved details. Resolves to the queued run's id, or to null when the user declined. */
  startPackaging: (project: Project, variant: PackageVariant) => Promise<string | null>;
  shareArtifact: (artifact: PackageArtifact) => Promise<void>;
  saveArtifact: (artifact: PackageArtifact) => Promise<boolean>;
  installArtifact: (artifact: PackageArtifact) => Promise<void>;
  /** Asks for confirmation first. */
  deleteArtifact: (artifact: PackageArtifact) => Promise<void>;
}

export type PackagingStore = StoreApi<PackagingState>;

interface PackagingDependencies {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  builds: BuildsStore;
  runTargets: RunTargetsStore;
  exports: ExportStore;
  setup: SetupStore;
}

export async function createPackagingStore(
  dependencies: PackagingDependencies,
): Promise<PackagingStore> {
  const { system, feedback, projects, builds, runTargets, setup } = dependencies;
  const { documents } = system;
  const { reportError, requestConfirmation } = feedback.getState();
  const storage = createPackageStorage(system);
  const signingKeys = createSigningKeys(system);
  const storedArtifacts = await storage.listArtifacts();

  function reportFailure(summary: string, operation: Promise<void>): Promise<void> {
    return operation.catch((error: unknown) => reportError(summary, error));
  }

  async function startPackaging(project: Project, variant: PackageVariant): Promise<string | null> {
    function setStep(step: PackageStep): void {
      store.setState(({ latestJobs }) => ({
        latestJobs: { ...latestJobs, [project.id]: { job, step } },
      }));
    }

    const job = createPackageJob({
      system,
      storage,
      signingKeys,
      variant,
      configuration: selectConfiguration(runTargets.getState(), project.id),
      onStepStart: setStep,
      onArtifact: (artifact) =>
        store.setState(({ artifacts }) => ({ artifacts: [artifact, ...artifacts] })),
    });
    if (variant === 'release' && !(await store.getState().prepareReleaseKey())) return null;
    setStep('compile');
    return builds.getState().startBuild(project, job);
  }

  async function removeArtifact(artifact: PackageArtifact): Promise<void> {
    await storage.deleteArtifact(artifact);
    store.setState(({ artifacts }) => ({
      artifacts: artifacts.filter(({ id }) => id !== artifact.id),
    }));
  }

  const store = createStore<PackagingState>()(() => ({
    ...createPackageFormActions(dependencies),
    ...createReleaseKeyActions({ ...dependencies, signingKeys }),
    artifacts: storedArtifacts,
    latestJobs: {},
    startPackaging,
    shareArtifact: (artifact) =>
      reportFailure(
        'Cannot share',
        documents.shareFile(storage.getArtifactPath(artifact), APK_MIME_TYPE),
      ),
    saveArtifact: (artifact) =>
      dependencies.exports
        .getState()
        .saveFile(storage.getArtifactPath(artifact), getBaseName(artifact.filePath)),
    installArtifact: (artifact) =>
      reportFailure('Cannot install', documents.installPackage(storage.getArtifactPath(artifact))),
    async deleteArtifact(artifact) {
      const isConfirmed = await requestConfirmation({
        title: `Delete ${artifact.label} ${artifact.version}?`,
        message: 'The installed app and copies that you saved or shared are kept.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) await reportFailure('Cannot delete the package', removeArtifact(artifact));
    },
  }));

  projects.getState().onProjectRemoved(({ id }) => {
    store.setState(({ artifacts, latestJobs }) => ({
      artifacts: artifacts.filter((artifact) => artifact.projectId !== id),
      latestJobs: omit(latestJobs, [id]),
    }));
    void reportFailure('Cannot delete the package list', storage.deleteProjectRecords(id));
    void reportFailure('Cannot delete the package details', store.getState().deleteFormRecords(id));
  });

  /** A project must hold its details before the user saves or commits it. A workspace needs cargo. */
  function migrateAfterSetup(): void {
    if (setup.getState().isInstallationPending) return;
    for (const project of projects.getState().projects) {
      if (project.kind === 'gui') void store.getState().migrateStoredOptions(project);
    }
  }
  migrateAfterSetup();
  setup.subscribe(migrateAfterSetup);
  return store;
}
