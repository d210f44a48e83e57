import type { ReactNode } from 'react';

import { useApp, useAppStore } from '@/hooks/useApp';
import { formatCount } from '@/lib/formatCount';
import type { Trace } from '@/stores/trace/traceStore';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { TracePanel } from './TracePanel';

function RecordingBanner({ runId, trace }: { runId: string; trace: Trace }): ReactNode {
  const { setVisible } = useApp().stores.trace.getState();
  const hasSucceeded = useAppStore('builds', (state) => state.runs[runId]?.state === 'succeeded');
  const { recording, stepCount } = trace;
  const countText = formatCount(stepCount, 'step');
  if (stepCount === 0) {
    return (
      recording &&
      hasSucceeded && (
        <Notice
          variant="banner"
          tone="info"
          message="Nothing was recorded: the traced code did not run."
        />
      )
    );
  }
  if (recording === null)
    return <Notice variant="banner" tone="info" message={`Recording… ${countText}`} />;
  return (
    <Notice variant="banner" tone="info" message={`Recorded ${countText}`}>
      <Button variant="ghost" label="Show trace" onPress={() => setVisible(true)} />
    </Notice>
  );
}

/** Shows the run's trace, if it has one, in place of `children`, which are its output and input. */
export function TracedRun({ runId, children }: { runId: string; children: ReactNode }): ReactNode {
  const job = useApp().stores.builds.getState().findJob(runId);
  const trace = useAppStore('trace', (state) => (state.trace?.job === job ? state.trace : null));
  if (trace?.isVisible && trace.recording)
    return <TracePanel trace={trace} recording={trace.recording} />;
  return (
    <>
      {trace && <RecordingBanner runId={runId} trace={trace} />}
      {children}
    </>
  );
}
