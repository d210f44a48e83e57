import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTerminalResize } from '@/hooks/terminal/useTerminalResize';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useCellMetrics } from '@/hooks/useCellMetrics';

import { DebugPanel } from '../debugger/DebugPanel';
import { TracedRun } from '../trace/TracedRun';
import { ProgramTerminal } from './ProgramTerminal';
import { RunLog } from './RunLog';
import { StdinBar } from './StdinBar';

/** The height in dp of the extra keys of `ProgramTerminal`, with their divider. */
const KEY_ROW_HEIGHT = 45;

interface RunContentProps {
  runId: string;
  /** How much the view grows for a full-screen program. */
  extraHeight?: number;
}

/** Reports the size that a terminal would have here, since a program can read it only once. */
function LineOutput({ runId, extraHeight = 0 }: RunContentProps): ReactNode {
  const { resizeDisplay } = useApp().stores.builds.getState();
  const { setFocus } = useApp().stores.runPanel.getState();
  const input = useAppStore('builds', (state) => state.programs[runId]?.input);
  const metrics = useCellMetrics(useAppStore('settings', (state) => state.fontSize));
  const handleLayout = useTerminalResize(metrics, resizeDisplay, extraHeight - KEY_ROW_HEIGHT);
  return (
    <View className="flex-1" onLayout={handleLayout}>
      <RunLog runId={runId} />
      {input && <StdinBar input={input} onFocus={() => setFocus(true)} />}
    </View>
  );
}

/** A run's output and its program's input. */
export function RunContent(props: RunContentProps): ReactNode {
  const { runId } = props;
  const screen = useAppStore('builds', (state) => state.programs[runId]?.screen);
  return (
    <DebugPanel runId={runId}>
      <TracedRun runId={runId}>
        {screen ? (
          <ProgramTerminal key={runId} {...screen} />
        ) : (
          <LineOutput key={runId} {...props} />
        )}
      </TracedRun>
    </DebugPanel>
  );
}
