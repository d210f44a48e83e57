import editLine from '@iconify-icons/ri/edit-line';
import playLine from '@iconify-icons/ri/play-line';
import stopFill from '@iconify-icons/ri/stop-fill';
import { type ReactNode, use, useRef } from 'react';
import { View } from 'react-native';

import { showTab } from '@/hooks/navigation';
import { useApp, useAppStore } from '@/hooks/useApp';
import { RevealViewContext } from '@/hooks/useListReveal';
import { LocationOpenerContext } from '@/hooks/useOpenLocation';
import type { DocAddress } from '@/lib/learn/DocAddress';
import type { SourceLocation } from '@/lib/output/outputEvent';
import type { Example } from '@/lib/practice/Example';
import { selectActiveFile } from '@/stores/openFiles/selectors';
import { selectExampleRun } from '@/stores/practice/examplesStore';

import { Button } from '../ui/Button';
import { ExampleOutput } from './ExampleOutput';

const RUN_LABELS: Record<Example['subcommand'], string> = {
  run: 'Run example',
  test: 'Run tests',
  build: 'Compile example',
};

interface ExampleRunnerProps {
  example: Example;
  /** Returns the page at its current scroll position. */
  getPage: () => DocAddress;
}

/** Run and Edit under a listing, and its output. */
export function ExampleRunner({ example, getPage }: ExampleRunnerProps): ReactNode {
  const { examples, openFiles, scratches } = useApp().stores;
  const { startExample, stopExample } = examples.getState();
  const run = useAppStore('examples', (state) => selectExampleRun(state, example));
  const isActive = run?.result === null;
  const revealView = use(RevealViewContext);
  const viewRef = useRef<View>(null);
  // An earlier run is laid out again whenever its listing scrolls into view.
  const hasStartedRef = useRef(false);

  function runExample(): void {
    hasStartedRef.current = true;
    void startExample(example);
  }

  function revealOutput(): void {
    if (hasStartedRef.current && viewRef.current !== null) revealView(viewRef.current);
  }

  async function editExample(location?: SourceLocation): Promise<void> {
    if (!(await scratches.getState().editExample(example, getPage()))) return;
    showTab('/editor');
    const path = selectActiveFile(openFiles.getState())?.path;
    if (location?.path.endsWith('src/main.rs') && path !== undefined) {
      await openFiles.getState().openLocation({ ...location, path });
    }
  }

  return (
    <View ref={viewRef} className="border-t border-border" onLayout={revealOutput}>
      <View className="flex-row flex-wrap justify-between">
        <Button
          label={isActive ? 'Stop example' : RUN_LABELS[example.subcommand]}
          icon={isActive ? stopFill : playLine}
          variant="ghost"
          size="medium"
          haptic="medium"
          onPress={isActive ? () => void stopExample() : runExample}
        />
        <Button
          label="Edit"
          icon={editLine}
          variant="ghost"
          size="medium"
          onPress={() => void editExample()}
        />
      </View>
      {run && (
        <LocationOpenerContext value={editExample}>
          <ExampleOutput run={run} />
        </LocationOpenerContext>
      )}
    </View>
  );
}
