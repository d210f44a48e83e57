import { createKeyboardSession } from '@/api/keyboard/KeyboardSession';
import { TEXT_COMMANDS } from '@/lib/editor/commands/commandTable';
import type { Clipboard } from '@/lib/editor/commands/EditorCommand';
import { FOLD_COMMANDS } from '@/lib/editor/folding/foldCommands';
import type { EditorGeometry } from '@/lib/editor/layout/editorGeometry';
import type { KeyboardInputEvent } from '@/services/KeyboardInput';
import { createEditorActions } from '@/stores/editor/EditorActions';
import { createEditorDocument } from '@/stores/editor/EditorDocument';
import { createEditorViewStore } from '@/stores/editor/editorViewStore';
import { trackTouchControls } from '@/stores/editor/trackTouchControls';
import { createFakeServices } from '@dev/fake/createFakeServices';

import { formatMarkedText, parseMarkedText } from './markedText';
import { createSimulatedKeyboard } from './SimulatedKeyboard';
import { createTestProject, startTestApp } from './testApp';

/** A viewport of 20 rows and 35 columns. */
const VIEWPORT_SIZE = 400;
const GEOMETRY: EditorGeometry = {
  metrics: { fontSize: 14, cellWidth: 10, rowHeight: 20 },
  gutterWidth: 40,
  wrapOptions: { columnCount: 35, tabWidth: 4 },
  isWrapped: true,
};

function createTestClipboard() {
  let clipboardText = '';
  return {
    readText: () => Promise.resolve(clipboardText),
    writeText(text) {
      clipboardText = text;
      return Promise.resolve();
    },
  } satisfies Clipboard;
}

/** Opens `markedText` in the real stores and connects a simulated keyboard, without React. */
export async function openTestEditor(markedText: string) {
  const { doc, selection } = parseMarkedText(markedText);
  const app = await startTestApp(createFakeServices());
  const { openFiles, commands } = app.stores;
  const { directory } = await createTestProject(app, 'hello', { 'src/main.rs': doc.toString() });
  const fileId = (await openFiles.getState().openFile(`${directory}/src/main.rs`))!;
  const editor = createEditorDocument(openFiles, fileId);
  editor.dispatchTransaction({ selection });

  const viewStore = createEditorViewStore(VIEWPORT_SIZE, VIEWPORT_SIZE);
  trackTouchControls(editor, viewStore);
  const clipboard = createTestClipboard();
  const actions = createEditorActions({
    target: editor,
    viewStore,
    geometry: GEOMETRY,
    clipboard,
    commands,
  });
  commands.getState().registerCommands('text', TEXT_COMMANDS.map(actions.bindCommand));
  commands.getState().registerCommands('folding', FOLD_COMMANDS.map(actions.bindCommand));
  const deliverEvent = (event: KeyboardInputEvent) =>
    session.handleInput({ ...editor, ...actions }, event);
  let delayedEvents: KeyboardInputEvent[] | null = null;
  const keyboard = createSimulatedKeyboard((event) => {
    if (delayedEvents === null) deliverEvent(event);
    else delayedEvents.push(event);
  });
  const session = createKeyboardSession(keyboard.setContext);
  session.startDocument(editor.getState());
  editor.onTransaction(session.handleTransaction);

  return {
    stores: app.stores,
    editor,
    actions,
    viewStore,
    geometry: GEOMETRY,
    clipboard,
    keyboard,
    getText: () => formatMarkedText(editor.getState()),
    undoEdit: () => openFiles.getState().undoEdit(fileId),
    /** Keeps the keyboard's events in flight until `runSteps` has returned. */
    delayInput: (runSteps: () => void) => {
      const events: KeyboardInputEvent[] = [];
      delayedEvents = events;
      runSteps();
      delayedEvents = null;
      events.forEach(deliverEvent);
    },
  };
}
