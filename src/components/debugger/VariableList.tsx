import addLine from '@iconify-icons/ri/add-line';
import closeLine from '@iconify-icons/ri/close-line';
import { isEqual } from 'es-toolkit';
import { memo, type ReactNode, useRef, useState } from 'react';
import { FlatList } from 'react-native';

import type { Pause, PauseInspector } from '@/api/debugger/PauseInspector';
import { useApp } from '@/hooks/useApp';
import type { TreeNode } from '@/lib/debugger/VariableTree';
import { UserError } from '@/lib/errors';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { PromptDialog } from '../ui/PromptDialog';
import { Text } from '../ui/Text';
import { StopNotice } from './StopNotice';
import { VariableRow } from './VariableRow';

interface VariableListProps {
  pause: Pause;
  inspector: PauseInspector;
}

function WatchDialog({ onAdd, onClose }: { onAdd: () => void; onClose: () => void }): ReactNode {
  const { addWatch } = useApp().stores.debugger.getState();

  function submitExpression(text: string): void {
    if (text.trim() === '') throw new UserError('Enter an expression.');
    addWatch(text.trim());
    onAdd();
  }

  return (
    <PromptDialog
      title="Add watch"
      label="Expression"
      placeholder="total / count"
      confirmLabel="Add"
      onSubmit={submitExpression}
      onClose={onClose}
    />
  );
}

interface NodeRowProps {
  node: TreeNode;
  isWatch: boolean;
  inspector: PauseInspector;
}

/** Memoized by value, because a step recreates every node but changes few of them. */
const NodeRow = memo(function NodeRow({ node, isWatch, inspector }: NodeRowProps): ReactNode {
  const { removeWatch } = useApp().stores.debugger.getState();
  if (node.kind === 'nextPage') {
    const label = `Show more (${node.remainingCount} left)`;
    const showPage = (): void => inspector.addPage(node.parentKey);
    return <Button label={label} variant="ghost" size="medium" onPress={showPage} />;
  }
  const { name, summary, state, type, children } = node.variable;
  return (
    <VariableRow
      name={name}
      text={summary}
      typeName={type}
      depth={node.depth}
      isChanged={node.isChanged}
      isUnavailable={state !== 'live'}
      isExpanded={children === null ? undefined : node.isExpanded}
      onPress={children === null ? undefined : () => inspector.toggleNode(node.key)}
    >
      {isWatch && node.depth === 0 && (
        <IconButton
          icon={closeLine}
          label={`Remove watch ${name}`}
          onPress={() => removeWatch(name)}
        />
      )}
    </VariableRow>
  );
}, isEqual);

/** The watch expressions and the variables of the selected frame, as one tree. */
export function VariableList({ pause, inspector }: VariableListProps): ReactNode {
  const [isAddingWatch, setIsAddingWatch] = useState(false);
  const listRef = useRef<FlatList<TreeNode>>(null);
  const scrollToWatches = (): void =>
    listRef.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <>
      <FlatList
        ref={listRef}
        accessibilityLabel="Variables"
        data={[...pause.watches, ...pause.variables]}
        keyboardShouldPersistTaps="always"
        renderItem={({ item, index }) => (
          <NodeRow node={item} isWatch={index < pause.watches.length} inspector={inspector} />
        )}
        ListHeaderComponent={<StopNotice stopEvent={pause.stopEvent} />}
        ListEmptyComponent={
          <Text variant="caption" tone="mutedForeground" className="p-3">
            {pause.frame.isProjectCode
              ? 'No variables here yet. Step to see them appear.'
              : 'This thread is outside your code. Choose another under Stack.'}
          </Text>
        }
        ListFooterComponent={
          <Button
            label="Add watch"
            icon={addLine}
            variant="ghost"
            size="medium"
            className="self-start"
            onPress={() => setIsAddingWatch(true)}
          />
        }
      />
      {isAddingWatch && (
        <WatchDialog onAdd={scrollToWatches} onClose={() => setIsAddingWatch(false)} />
      )}
    </>
  );
}
