import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { listStepVariables, listVariableHistory } from '@/lib/trace/stepVariables';
import type { TraceRecording, TraceStep } from '@/lib/trace/TraceRecording';
import type { DebugVariable } from '@/lib/values/DebugVariable';
import type { Trace } from '@/stores/trace/traceStore';

import { VariableRow } from '../debugger/VariableRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TraceDetailHeader } from './TraceDetailHeader';
import { TraceOutput, TraceOutputRow } from './TraceOutput';
import { TraceSlider } from './TraceSlider';
import { VariableHistoryList } from './VariableHistoryList';

interface TracePanelProps {
  trace: Trace;
  recording: TraceRecording;
}

interface HistoryRequest {
  step: TraceStep;
  variable: DebugVariable;
}

function TraceNotice({ trace, recording }: TracePanelProps): ReactNode {
  const { endReason } = recording;
  if (trace.isOutdated) {
    return (
      <Notice variant="banner" tone="warning" message="The code has changed since this trace." />
    );
  }
  const isLastStep = trace.stepIndex === trace.stepCount - 1;
  if (endReason === 'limit' && (isLastStep || trace.stepIndex === 0)) {
    const message = `Recording ended after ${trace.stepCount} steps. The program went on.`;
    return <Notice variant="banner" tone="info" message={message} />;
  }
  if (endReason === 'exit' || !isLastStep) return null;
  const message = `The program ${endReason === 'panic' ? 'panicked' : 'crashed'} after this step.`;
  return <Notice variant="banner" tone="error" message={message} />;
}

function HistoryView({
  trace,
  recording,
  step,
  variable,
  onClose,
}: TracePanelProps & HistoryRequest & { onClose: () => void }): ReactNode {
  const { steps } = recording;
  const { analysesByPath } = trace;
  const history = useMemo(
    () => listVariableHistory({ steps, analysesByPath }, step, variable),
    [steps, analysesByPath, step, variable],
  );
  const title =
    history.kind === 'iterations'
      ? `${variable.name}, each time at line ${step.lineNumber}`
      : `${variable.name}, at each change`;
  return (
    <>
      <TraceDetailHeader title={title} onClose={onClose} />
      <VariableHistoryList history={history} stepIndex={trace.stepIndex} />
    </>
  );
}

/** One step of a recording, over the slider that selects it. */
export function TracePanel(props: TracePanelProps): ReactNode {
  const { stepIndex, stepCount, analysesByPath } = props.trace;
  const { steps } = props.recording;
  const [view, setView] = useState<'variables' | 'output' | HistoryRequest>('variables');
  const showVariables = (): void => setView('variables');
  const step = steps[stepIndex];
  if (step === undefined) return null;
  const variables = listStepVariables({ steps, analysesByPath }, stepIndex);
  const output = props.recording.output.slice(0, step.outputLength);

  return (
    <View className="flex-1">
      {view === 'variables' && (
        <>
          <ScrollView className="flex-1" keyboardShouldPersistTaps="handled">
            <TraceNotice {...props} />
            {/* In a short panel, the newest variables matter most. */}
            {variables.reverse().map((variable) => (
              <VariableRow
                key={variable.name}
                name={variable.name}
                text={variable.summary}
                typeName={variable.type}
                isChanged={variable.isChanged}
                isUnavailable={variable.state !== 'live'}
                onPress={() => setView({ step, variable })}
              />
            ))}
            {variables.length === 0 && (
              <Text variant="caption" tone="mutedForeground" className="p-3">
                No variables at this line. Drag the slider to move through the run.
              </Text>
            )}
          </ScrollView>
          <TraceOutputRow output={output} onPress={() => setView('output')} />
        </>
      )}
      {view === 'output' && (
        <>
          <TraceDetailHeader title="Output so far" onClose={showVariables} />
          <TraceOutput output={output} />
        </>
      )}
      {typeof view === 'object' && <HistoryView {...props} {...view} onClose={showVariables} />}
      <TraceSlider stepIndex={stepIndex} stepCount={stepCount} />
    </View>
  );
}
