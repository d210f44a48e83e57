import { omit } from 'es-toolkit';

import type { BuildObserver } from '@/api/build/createBuildContext';
import type { RunningProgram } from '@/api/build/RunningProgram';
import type { ProgramInput } from '@/api/cargo/streamCargo';

import type { BuildActivity, BuildsStore } from './BuildsState';

type PhaseObserver = Pick<BuildObserver, 'onStepStart' | 'onProgress' | 'onProgramStart'>;

/** Lists a run in `activities` while it builds, and in `programs` once its program has started. */
export function trackRunPhases(
  store: BuildsStore,
  run: Pick<RunningProgram, 'runId' | 'projectId' | 'isRunTarget'>,
  onBuildEnd: () => void,
): PhaseObserver {
  const { runId } = run;
  const stopProgram = (): Promise<void> => store.getState().stopRun(runId);
  let stepLabel = '';

  /** A concurrent step, or a tap on End input, can report after the run has ended. */
  function isRunning(): boolean {
    return store.getState().runs[runId]?.state === 'running';
  }

  function setActivity(activity: BuildActivity): void {
    if (!isRunning()) return;
    store.setState(({ activities }) => ({ activities: { ...activities, [runId]: activity } }));
  }

  function setProgram(label: string, input: ProgramInput | null): void {
    if (!isRunning()) return;
    store.setState(({ activities, programs }) => ({
      activities: omit(activities, [runId]),
      programs: { ...programs, [runId]: { ...run, label, input, stopProgram } },
    }));
  }

  function createClosableInput(label: string, input: ProgramInput): ProgramInput {
    return {
      sendLine: input.sendLine,
      endInput() {
        input.endInput();
        setProgram(label, null);
      },
    };
  }

  return {
    onStepStart(label) {
      stepLabel = label;
      setActivity({ stepLabel, progress: null });
    },
    onProgress: (progress) => setActivity({ stepLabel, progress }),
    onProgramStart(label, input) {
      setProgram(label, input ? createClosableInput(label, input) : null);
      onBuildEnd();
    },
  };
}
