import { createVariableTree, type TreeNode } from '@/lib/debugger/VariableTree';
import type { ValueReader } from '@/lib/values/DebugVariable';

import type { DebugSession, StackFrame, StopEvent } from './DebugSession';

interface FrameSelection {
  stopEvent: StopEvent;
  threadId: number;
  frame: StackFrame;
}

/** A stop of the program, with the values of the selected frame. */
export interface Pause extends FrameSelection {
  variables: TreeNode[];
  watches: TreeNode[];
}

/** Each function reports a new `Pause`, and does nothing while the program runs. */
export interface PauseInspector {
  /** Null means that the program has resumed. */
  setStop: (stopEvent: StopEvent | null) => void;
  selectFrame: (threadId: number, frame: StackFrame) => void;
  toggleNode: (key: string) => void;
  addPage: (key: string) => void;
  refreshValues: () => void;
}

interface PauseInspectorOptions {
  reader: ValueReader;
  getWatchExpressions: () => readonly string[];
  onPause: (pause: Pause) => void;
  onError: (error: unknown) => void;
}

/** Resolves to the thread's innermost frame in the project's code, or else to its innermost. */
export async function findProjectFrame(
  session: DebugSession,
  threadId: number,
): Promise<StackFrame | undefined> {
  const frames = await session.listFrames(threadId);
  return frames.find(({ isProjectCode }) => isProjectCode) ?? frames[0];
}

export function createPauseInspector(options: PauseInspectorOptions): PauseInspector {
  const { reader, getWatchExpressions, onPause, onError } = options;
  const tree = createVariableTree(reader.readChildren);
  let selection: FrameSelection | null = null;
  let latestRead: Promise<Pause> | null = null;

  async function readPause(frameSelection: FrameSelection): Promise<Pause> {
    const { threadId, frame } = frameSelection;
    if (frame.source === null || !frame.isProjectCode) {
      return { ...frameSelection, variables: [], watches: [] };
    }
    const location = { ...frame.source, threadId, frameIndex: frame.index };
    const scopeKey = `${threadId} ${frame.functionName}`;
    const [locals, watchResults] = await Promise.all([
      reader.readVariables(location),
      Promise.all(getWatchExpressions().map((text) => reader.readWatch(location, text))),
    ]);
    return {
      ...frameSelection,
      variables: await tree.readNodes(scopeKey, locals),
      watches: await tree.readNodes(`watch ${scopeKey}`, watchResults),
    };
  }

  function inspectSelection(newSelection: FrameSelection | null): void {
    selection = newSelection;
    latestRead = null;
    if (newSelection === null) return;
    const read = readPause(newSelection);
    latestRead = read;
    read.then(
      (pause) => {
        if (read === latestRead) onPause(pause);
      },
      (error: unknown) => {
        if (read !== latestRead) return;
        onPause({ ...newSelection, variables: [], watches: [] });
        onError(error);
      },
    );
  }

  return {
    setStop(stopEvent) {
      tree.commitValues();
      inspectSelection(
        stopEvent && { stopEvent, threadId: stopEvent.threadId, frame: stopEvent.frame },
      );
    },
    selectFrame: (threadId, frame) =>
      inspectSelection(selection && { ...selection, threadId, frame }),
    toggleNode(key) {
      tree.toggleNode(key);
      inspectSelection(selection);
    },
    addPage(key) {
      tree.addPage(key);
      inspectSelection(selection);
    },
    refreshValues: () => inspectSelection(selection),
  };
}
