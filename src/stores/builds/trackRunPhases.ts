import { omit } from 'es-toolkit';

import type { BuildObserver } from '@/api/build/createBuildContext';
import type { ProgramInput } from '@/api/build/ProgramConsole';
import type { RunningProgram } from '@/api/build/RunningProgram';

import type { BuildActivity, BuildsStore } from './BuildsState';

type PhaseObserver = Pick<
  BuildObserver,
  'display' | 'onStepStart' | 'onProgress' | 'onProgramStart' | 'onPauseChange'
>;

/** Lists a run in `activities` while it builds, and in `programs` once its program has started. */
export function trackRunPhases(
  store: BuildsStore,
  run: Pick<RunningProgram, 'runId' | 'projectId' | 'isRunTarget'>,
  onBuildEnd: () => void,
): PhaseObserver {
  const { runId } = run;
  const stopProgram = (): Promise<void> => store.getState().stopRun(runId);
  let stepLabel = '';

  /** A concurrent step can report after the run has ended. */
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
      programs: { ...programs, [runId]: { ...run, label, input, screen: null, stopProgram } },
    }));
  }

  function updateProgram(changes: Partial<RunningProgram>): void {
    const { programs } = store.getState();
    const program = programs[runId];
    if (program) store.setState({ programs: { ...programs, [runId]: { ...program, ...changes } } });
  }

  function createClosableInput(input: ProgramInput): ProgramInput {
    return {
      ...input,
      endInput() {
        input.endInput();
        updateProgram({ input: null });
      },
    };
  }

  return {
    display: {
      getSize: () => store.getState().displaySize,
      onResize: (listener) =>
        store.subscribe(({ displaySize }, previousState) => {
          if (displaySize !== previousState.displaySize) listener(displaySize);
        }),
      showScreen: (screen) => updateProgram({ screen }),
    },
    onStepStart(label) {
      stepLabel = label;
      setActivity({ stepLabel, progress: null });
    },
    onProgress: (progress) => setActivity({ stepLabel, progress }),
    onPauseChange: (isPaused) => updateProgram({ isPaused }),
    onProgramStart(label, input) {
      setProgram(label, input ? createClosableInput(input) : null);
      onBuildEnd();
    },
  };
}
