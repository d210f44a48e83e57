import { createStore, type StoreApi } from 'zustand/vanilla';

import { checkRequirements, type DeviceRequirements } from '@/api/device/requirements';
import type { System } from '@/api/System';
import {
  emptyTemporaryDirectory,
  extractToolchain,
  isToolchainInstalled,
  markToolchainInstalled,
  removeToolchain,
} from '@/api/toolchain/installation';
import { runTestProgram } from '@/api/toolchain/runTestProgram';
import { describeError, getErrorMessage } from '@/lib/errors';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { SettingsStore } from '../settings/settingsStore';

export interface SetupFailure {
  message: string;
  /** Technical text for a bug report. */
  details: string;
}

export type SetupPhase =
  | { name: 'idle' | 'checking' | 'warning' | 'testing' }
  | { name: 'extracting'; fraction: number }
  | { name: 'failed'; failure: SetupFailure };

interface SetupState {
  /** True on first run, after an interrupted setup, and after an update with a new toolchain. */
  isInstallationPending: boolean;
  phase: SetupPhase;
  requirements: DeviceRequirements | null;
  /** Checks the device, then installs. A first run on a device that fails stops at `warning`. */
  startSetup: () => Promise<void>;
  continueAfterWarning: () => Promise<void>;
  /** Opens the app without its tools until the next launch, so projects stay accessible. */
  skipInstallation: () => void;
  /** Asks for confirmation. Commands in the terminal can damage the toolchain. */
  reinstallToolchain: () => Promise<void>;
}

export type SetupStore = StoreApi<SetupState>;

interface SetupDependencies {
  system: System;
  feedback: FeedbackStore;
  settings: SettingsStore;
}

/** False also when the user has opened the app after a failed setup. */
export function isSetupComplete({ isInstallationPending, phase }: SetupState): boolean {
  return !isInstallationPending && phase.name === 'idle';
}

function listErrorMessages(error: unknown): string[] {
  const cause = error instanceof Error ? error.cause : undefined;
  return [getErrorMessage(error), ...(cause === undefined ? [] : listErrorMessages(cause))];
}

export async function createSetupStore({
  system,
  feedback,
  settings,
}: SetupDependencies): Promise<SetupStore> {
  const bundle = await system.toolchain.getBundle();
  const isInstallationPending = bundle !== null && !(await isToolchainInstalled(system, bundle));
  if (bundle !== null && !isInstallationPending) {
    emptyTemporaryDirectory(system, bundle).catch((error: unknown) => {
      feedback.getState().reportError('Cannot remove temporary files', error);
    });
  }

  return createStore<SetupState>()((set, get) => {
    async function showFailure(error: unknown, message = describeError(error)): Promise<void> {
      const lines = [await system.device.getDescription(), ...listErrorMessages(error)];
      set({ phase: { name: 'failed', failure: { message, details: lines.join('\n').trim() } } });
    }

    async function runInstallationSteps(abortSignal: AbortSignal): Promise<void> {
      if (bundle !== null) {
        const onProgress = (fraction: number): void =>
          set({ phase: { name: 'extracting', fraction } });
        onProgress(0);
        await extractToolchain(system, bundle, { abortSignal, onProgress });
      }
      set({ phase: { name: 'testing' } });
      await runTestProgram(system, abortSignal);
      if (bundle !== null) await markToolchainInstalled(system, bundle);
    }

    async function installToolchain(): Promise<void> {
      const abortController = new AbortController();
      const task = { label: 'Setting up Rust', onStopRequest: () => abortController.abort() };
      // Not awaited: the extraction runs while the permission dialog is open.
      if (!settings.getState().setupDone) void system.device.requestNotificationPermission();
      try {
        await system.foregroundTasks.runTask(task, () =>
          runInstallationSteps(abortController.signal),
        );
        await settings.getState().updateSettings({ setupDone: true });
        set({ isInstallationPending: false, phase: { name: 'idle' } });
      } catch (error) {
        await showFailure(error, abortController.signal.aborted ? 'Setup was stopped.' : undefined);
      }
    }

    /** Returns whether setup may continue without the warning. */
    async function checkDevice(): Promise<boolean> {
      // An old toolchain does not run with a new app's loader, and its storage counts as free.
      if (bundle !== null) await removeToolchain(system, bundle);
      const requirements = await checkRequirements(system.device);
      set({ requirements });
      const areRequirementsMet = requirements.storage.isMet && requirements.memory.isMet;
      return areRequirementsMet || settings.getState().setupDone;
    }

    return {
      isInstallationPending,
      phase: { name: 'idle' },
      requirements: null,
      async startSetup() {
        if (!['idle', 'warning', 'failed'].includes(get().phase.name)) return;
        set({ phase: { name: 'checking' } });
        try {
          if (await checkDevice()) await installToolchain();
          else set({ phase: { name: 'warning' } });
        } catch (error) {
          await showFailure(error);
        }
      },
      async continueAfterWarning() {
        if (get().phase.name === 'warning') await installToolchain();
      },
      skipInstallation: () => set({ isInstallationPending: false }),
      async reinstallToolchain() {
        const isConfirmed = await feedback.getState().requestConfirmation({
          title: 'Reinstall the Rust tools?',
          message: 'Your projects and settings are kept. A build that is running will fail.',
          confirmLabel: 'Reinstall',
        });
        if (isConfirmed) set({ isInstallationPending: true });
      },
    };
  });
}
