import type { BuildObserver } from '@/api/build/createBuildContext';
import type { RunRecorder } from '@/api/build/RunRecorder';
import type { ProgramInput } from '@/api/cargo/streamCargo';

import type { RunActivity, RunInput } from './BuildsState';

type ActivityObserver = Omit<BuildObserver, 'onCommandChange' | 'onDependencyStatus'>;

const IDLE_ACTIVITY: RunActivity = {
  stepLabel: '',
  progress: null,
  hasProgramStarted: false,
  input: null,
};

/** Records a job's output, and turns its other reports into a `RunActivity`. */
export function createRunObserver(
  recorder: RunRecorder,
  onActivityChange: (activity: RunActivity) => void,
): ActivityObserver {
  let activity = IDLE_ACTIVITY;

  function updateActivity(changes: Partial<RunActivity>): void {
    activity = { ...activity, ...changes };
    onActivityChange(activity);
  }

  function createRunInput(programInput: ProgramInput): RunInput {
    return {
      sendLine: programInput.sendLine,
      endInput() {
        programInput.endInput();
        updateActivity({ input: null });
      },
    };
  }

  return {
    onOutputEvent: recorder.recordEvent,
    onStepStart: (stepLabel) => updateActivity({ ...IDLE_ACTIVITY, stepLabel }),
    onProgress: (progress) => updateActivity({ progress }),
    onProgramStart(stepLabel, programInput) {
      const input = programInput ? createRunInput(programInput) : null;
      updateActivity({ stepLabel, progress: null, hasProgramStarted: true, input });
    },
  };
}
