import { createStore, type StoreApi } from 'zustand/vanilla';

import type { System } from '@/api/System';
import {
  areBuildToolsUnpacked,
  serveBuildToolsRequests,
  unpackBuildTools,
} from '@/api/toolchain/buildTools';
import { describeError } from '@/lib/errors';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { LanguageServerStore } from '../language/LanguageServerState';
import { isSetupComplete, type SetupStore } from './setupStore';

type BuildToolsPhase =
  | { name: 'idle' }
  | { name: 'unpacking'; fraction: number }
  /** Requests are refused. One build starts many tools, and each would begin to unpack again. */
  | { name: 'failed'; message: string };

/** C++, CMake, Perl, Python and libclang, which are unpacked when a process first starts one. */
interface BuildToolsState {
  phase: BuildToolsPhase;
  /** The number of successful unpackings, for subscribers that must refresh after one. */
  unpackCount: number;
  /** Never rejects: a failure becomes the phase. */
  unpackTools: () => Promise<void>;
  /** Also has the language server run the build scripts that failed for lack of the tools. */
  retryUnpacking: () => Promise<void>;
  cancelUnpacking: () => void;
  dismissFailure: () => void;
  dispose: () => void;
}

export type BuildToolsStore = StoreApi<BuildToolsState>;

interface BuildToolsDependencies {
  system: System;
  feedback: FeedbackStore;
  setup: SetupStore;
  languageServer: LanguageServerStore;
}

export async function createBuildToolsStore({
  system,
  feedback,
  setup,
  languageServer,
}: BuildToolsDependencies): Promise<BuildToolsStore> {
  const bundle = await system.toolchain.getBundle();
  let requestsController = new AbortController();
  let unpackController = new AbortController();
  let pendingUnpack: Promise<void> | null = null;

  const setPhase = (phase: BuildToolsPhase): void => store.setState({ phase });
  const hasFailed = (): boolean => store.getState().phase.name === 'failed';
  const cancelUnpacking = (): void => unpackController.abort();

  async function unpackMissingTools(abortSignal: AbortSignal): Promise<void> {
    if (bundle === null || (await areBuildToolsUnpacked(system, bundle))) return;
    const onProgress = (fraction: number): void => setPhase({ name: 'unpacking', fraction });
    onProgress(0);
    await system.foregroundTasks.runTask(
      { label: 'Unpacking extra build tools', onStopRequest: cancelUnpacking },
      () => unpackBuildTools(system, bundle, { abortSignal, onProgress }),
    );
  }

  async function attemptUnpack(): Promise<void> {
    unpackController = new AbortController();
    const { signal } = unpackController;
    try {
      await unpackMissingTools(signal);
      store.setState(({ unpackCount }) => ({
        phase: { name: 'idle' },
        unpackCount: unpackCount + 1,
      }));
    } catch (error) {
      const message = signal.aborted ? 'Unpacking was stopped.' : describeError(error);
      setPhase(requestsController.signal.aborted ? { name: 'idle' } : { name: 'failed', message });
    }
    pendingUnpack = null;
  }

  function unpackTools(): Promise<void> {
    pendingUnpack ??= attemptUnpack();
    return pendingUnpack;
  }

  async function handleRequest(): Promise<void> {
    await (hasFailed() ? pendingUnpack : unpackTools());
  }

  function startServing(): void {
    if (bundle === null) return;
    requestsController = new AbortController();
    serveBuildToolsRequests(system, bundle, requestsController.signal, handleRequest).catch(
      (error: unknown) => {
        feedback.getState().reportError('Cannot prepare the extra build tools', error);
      },
    );
  }

  function stopServing(): void {
    requestsController.abort();
    cancelUnpacking();
  }

  // Setup replaces the root directory, which holds both the requests and the tools.
  const unsubscribe = setup.subscribe((state, previousState) => {
    if (isSetupComplete(state) === isSetupComplete(previousState)) return;
    if (isSetupComplete(state)) startServing();
    else stopServing();
  });

  const store = createStore<BuildToolsState>()(() => ({
    phase: { name: 'idle' },
    unpackCount: 0,
    unpackTools,
    async retryUnpacking() {
      await unpackTools();
      if (!hasFailed()) languageServer.getState().restartServer();
    },
    cancelUnpacking,
    dismissFailure: () => setPhase({ name: 'idle' }),
    dispose() {
      unsubscribe();
      stopServing();
    },
  }));
  if (isSetupComplete(setup.getState())) startServing();
  return store;
}
