import checkboxBlankCircleLine from '@iconify-icons/ri/checkbox-blank-circle-line';
import closeCircleLine from '@iconify-icons/ri/close-circle-line';
import editCircleLine from '@iconify-icons/ri/edit-circle-line';
import { type ReactNode, useEffect } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useRevealOutput } from '@/hooks/useRunPanel';
import { findTests } from '@/lib/cargo/findTests';
import type { RunCommand } from '@/lib/cargo/RunCommand';
import type { Command } from '@/lib/commands/Command';
import type { OpenFile } from '@/lib/documents/OpenFile';
import type { Project } from '@/lib/model/project';
import { canHaveBreakpoints, selectBreakpoints } from '@/stores/debugger/breakpointsStore';
import { selectActiveFile } from '@/stores/openFiles/selectors';

import { RUN_COMMAND_ICONS } from '../run/runCommandIcons';
import { BreakpointDialog } from './BreakpointDialog';
import { DEBUG_CONTROLS } from './debugControls';

type CommandAction = Pick<Command, 'isEnabled' | 'runCommand' | 'scope'>;

/** Returns a function that creates the action of a command for the active Rust file. */
function useFileAction(): (run: (file: OpenFile) => unknown, isEnabled?: boolean) => CommandAction {
  const { openFiles } = useApp().stores;
  const hasFile = useAppStore('openFiles', (state) => canHaveBreakpoints(selectActiveFile(state)));
  return (run, isEnabled = true) => ({
    scope: 'editor',
    isEnabled: hasFile && isEnabled,
    runCommand() {
      const file = selectActiveFile(openFiles.getState());
      return file && run(file);
    },
  });
}

function useStartCommands(project: Project): Command[] {
  const { completion, feedback, runTargets, signatureHelp } = useApp().stores;
  const isDebugging = useAppStore('debugger', (state) => state.active !== null);
  const createFileAction = useFileAction();
  const revealOutput = useRevealOutput();

  async function startDebugging(command: RunCommand): Promise<void> {
    completion.getState().closeCompletions();
    signatureHelp.getState().closeSignature();
    if ((await runTargets.getState().startCommand(project, command)) !== null) revealOutput();
  }

  async function debugTestAtCursor({ content, cursorLine, path }: OpenFile): Promise<void> {
    const test = findTests(content.toString()).findLast(({ line }) => line <= cursorLine);
    if (test === undefined) {
      feedback.getState().showToast('Put the cursor in a test first');
      return;
    }
    const { kind, itemPath } = test;
    await startDebugging({ kind: 'debug', scope: { kind, filePath: path, itemPath } });
  }

  return [
    {
      id: 'debug',
      label: 'Debug',
      icon: RUN_COMMAND_ICONS.debug,
      // During a debug session the shortcut runs Continue instead.
      shortcuts: isDebugging ? [] : ['F5'],
      runCommand: () => startDebugging({ kind: 'debug' }),
    },
    {
      id: 'debugTest',
      label: 'Debug test at cursor',
      icon: RUN_COMMAND_ICONS.debug,
      ...createFileAction(debugTestAtCursor),
    },
  ];
}

function useBreakpointCommands({ id: projectId }: Project): Command[] {
  const { toggleBreakpoint, editBreakpoint, removeAllBreakpoints } =
    useApp().stores.breakpoints.getState();
  const count = useAppStore('breakpoints', (state) => selectBreakpoints(state, projectId).length);
  const createFileAction = useFileAction();
  return [
    {
      id: 'toggleBreakpoint',
      label: 'Toggle breakpoint',
      icon: checkboxBlankCircleLine,
      shortcuts: ['F9'],
      ...createFileAction((file) =>
        toggleBreakpoint({ fileId: file.id, line: file.cursorLine + 1 }),
      ),
    },
    {
      id: 'editBreakpoint',
      label: 'Edit breakpoint',
      icon: editCircleLine,
      ...createFileAction((file) => editBreakpoint({ fileId: file.id, line: file.cursorLine + 1 })),
    },
    {
      id: 'removeAllBreakpoints',
      label: 'Remove all breakpoints',
      icon: closeCircleLine,
      isEnabled: count > 0,
      runCommand: () => removeAllBreakpoints(projectId),
    },
  ];
}

function useSessionCommands(): Command[] {
  const active = useAppStore('debugger', (state) => state.active);
  const threadId = useAppStore('debugger', (state) => state.pause?.threadId);
  const createFileAction = useFileAction();
  if (active === null) return [];

  const { session, lineMap } = active;
  const isPaused = threadId !== undefined;
  const createStepAction = (step: (threadId: number) => Promise<void>): CommandAction => ({
    isEnabled: isPaused,
    runCommand: () => isPaused && step(threadId),
  });
  return [
    { ...DEBUG_CONTROLS.continue, isEnabled: isPaused, runCommand: session.continueProgram },
    { ...DEBUG_CONTROLS.pause, isEnabled: !isPaused, runCommand: session.pauseProgram },
    { ...DEBUG_CONTROLS.stepOver, ...createStepAction(session.stepOver) },
    { ...DEBUG_CONTROLS.stepInto, ...createStepAction(session.stepInto) },
    { ...DEBUG_CONTROLS.stepOut, ...createStepAction(session.stepOut) },
    {
      ...DEBUG_CONTROLS.runToCursor,
      placement: 'symbol',
      ...createFileAction(
        ({ path, cursorLine }) =>
          session.runToLine({ path, lineNumber: lineMap.getBuiltLine(path, cursorLine + 1) }),
        isPaused,
      ),
    },
  ];
}

/** Registers the debugger's commands, and opens its panel when the program stops. */
export function DebugCommands({ project }: { project: Project }): ReactNode {
  const { showRun } = useApp().stores.runPanel.getState();
  const editedLine = useAppStore('breakpoints', (state) => state.editedLine);
  const pausedRunId = useAppStore('debugger', ({ pause, active }) => pause && active?.runId);
  useEffect(() => {
    if (pausedRunId) showRun(pausedRunId);
  }, [showRun, pausedRunId]);
  useCommands([
    ...useStartCommands(project),
    ...useBreakpointCommands(project),
    ...useSessionCommands(),
  ]);
  return editedLine && <BreakpointDialog fileLine={editedLine} />;
}
