import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import type { BuildRun } from '@/lib/model/buildRun';

import { Pressable } from '../ui/Pressable';
import { Sheet } from '../ui/Sheet';
import { SheetList } from '../ui/SheetList';
import { RunSummary } from './RunSummary';

interface RunHistorySheetProps {
  isOpen: boolean;
  runs: readonly BuildRun[];
  selectedRunId: string | undefined;
  onSelect: (runId: string) => void;
  onClose: () => void;
}

export function RunHistorySheet({
  isOpen,
  runs,
  selectedRunId,
  onSelect,
  onClose,
}: RunHistorySheetProps): ReactNode {
  function selectRun(run: BuildRun): void {
    onSelect(run.id);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title="Earlier runs" onClose={onClose}>
      <SheetList
        data={runs}
        keyExtractor={(run) => run.id}
        onActivateItem={selectRun}
        renderItem={({ item: run }) => (
          <Pressable
            role="button"
            aria-selected={run.id === selectedRunId}
            className={clsx(
              'border-b border-border px-4 py-3 active:bg-muted',
              run.id === selectedRunId && 'bg-selection',
            )}
            onPress={() => selectRun(run)}
          >
            <RunSummary run={run} />
          </Pressable>
        )}
      />
    </Sheet>
  );
}
