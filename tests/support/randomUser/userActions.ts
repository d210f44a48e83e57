import { act } from '@testing-library/react-native';
import { attempt } from 'es-toolkit';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { isCommandAvailable } from '@/lib/commands/Command';
import type { Point } from '@/lib/grid/geometry';
import { selectCommands } from '@/stores/commands/CommandRegistry';
import { selectActiveFile } from '@/stores/openFiles/selectors';

import { getKeyboard } from '../TestKeyboardInput';
import { relaunchAndCompareText, undoAllAndCompareText } from './invariants';
import type { RandomSession } from './RandomSession';
import {
  getLabel,
  getName,
  type HostView,
  isEnabledControl,
  isOverlay,
  isScrollView,
  isSlider,
  isTextField,
  listReachableViews,
  scrollTo,
  touchControl,
} from './reachableViews';

interface UserAction {
  weight: number;
  performAction: (session: RandomSession, views: HostView[]) => Promise<void>;
}

const TAP_DURATION_MS = 50;
const LONG_PRESS_DURATION_MS = 600;
const SERVER_RESPONSE_DURATION_MS = 50;
const KEYBOARD_HEIGHT = 280;

/** The names that the test project uses in several files, and those that a rename gives them. */
const SHARED_NAME_PATTERN = /\b(counters|add|total|shapes)\b/g;

/** After a dot, the fake server offers completions. */
const CODE_FRAGMENTS = [...Array.from('()[]{}<>"\';, \n\n..é🦀'), 'c.c', 'add(', '//', 'x', 'let '];
const KEYS = 'Backspace Backspace Delete Enter Tab Tab Escape Home End PageDown'.split(' ');
const ARROW_KEYS = ['ArrowLeft', 'ArrowRight', 'ArrowUp', 'ArrowDown'];
const FIELD_TEXTS = ['', 'add', 'total', 'shapes', 'notes.md', 'a/b.rs', '3', '(', '.*', 'é 🦀'];
const SCROLL_OFFSETS = [0, 0, 30, 200, 5_000];
const WINDOW_SIZES = [
  { width: 360, height: 640 },
  { width: 640, height: 360 },
  { width: 1280, height: 800 },
];

function pickPoint({ random }: RandomSession): Point {
  return { x: 40 + random.pickInteger(160), y: 1 + random.pickInteger(300) };
}

function fireGesture(testId: string, ...points: Point[]) {
  const [, gesture] = attempt(() => getByGestureTestId(testId));
  const events = points.map(({ x, y }) => ({ x, y, absoluteX: x, absoluteY: y }));
  if (gesture === null) return;
  fireGestureHandler(gesture, [{ ...events[0], state: State.BEGAN }, ...events]);
}

async function touchRandomControl(session: RandomSession, views: HostView[], durationMs: number) {
  const control = session.random.pickItem(views.filter(isEnabledControl));
  const point = pickPoint(session);
  await session.runStep(`touch "${getName(control)}" for ${durationMs} ms`, () =>
    touchControl(control, point, durationMs),
  );
  return point;
}

async function tapControl(session: RandomSession, views: HostView[]) {
  await touchRandomControl(session, views, TAP_DURATION_MS);
}

async function longPressControl(session: RandomSession, views: HostView[]) {
  await touchRandomControl(session, views, LONG_PRESS_DURATION_MS);
}

/** Jest lays nothing out, so the second tap can land on any control that the first has left. */
async function doubleTapControl(session: RandomSession, views: HostView[]) {
  const point = await touchRandomControl(session, views, TAP_DURATION_MS);
  const controls = listReachableViews().filter(isEnabledControl);
  if (controls.length === 0) return;
  const control = session.random.pickItem(controls);
  await session.runStep(`second tap on "${getName(control)}"`, () =>
    touchControl(control, point, TAP_DURATION_MS),
  );
}

async function fillField({ random, runStep }: RandomSession, views: HostView[]) {
  const field = random.pickItem(views.filter(isTextField));
  const text = random.pickItem(FIELD_TEXTS);
  await runStep(`fill "${getName(field)}" with "${text}"`, () => field.props.onChangeText?.(text));
  const filledField = listReachableViews()
    .filter(isTextField)
    .find((view) => getName(view) === getName(field));
  if (random.pickInteger(3) === 0) return;
  await runStep('submit the field', () =>
    filledField?.props.onSubmitEditing?.({ nativeEvent: { text } } as never),
  );
}

async function typeFragment({ random, runStep }: RandomSession) {
  const method = random.pickInteger(5) === 0 ? 'setComposingText' : 'commitText';
  for (const character of random.pickItem(CODE_FRAGMENTS)) {
    await runStep(`${method} ${JSON.stringify(character)}`, () => getKeyboard()[method](character));
  }
}

function pressKey({ random, runStep }: RandomSession) {
  const key = random.pickItem([...KEYS, ...ARROW_KEYS]);
  const modifiers = random.pickItem([{}, {}, { isShiftPressed: true }, { isCtrlPressed: true }]);
  return runStep(`press ${key} ${JSON.stringify(modifiers)}`, () =>
    getKeyboard().pressKey(key, modifiers),
  );
}

async function touchCode(session: RandomSession) {
  const { random, runStep } = session;
  const point = pickPoint(session);
  const testIds = random.pickItem([
    ['code-tap'],
    ['code-tap', 'code-tap'],
    ['code-tap', 'code-tap', 'code-tap'],
    ['code-tap', 'cursor-handle-tap'],
    ['code-long-press'],
  ]);
  for (const testId of testIds) {
    await runStep(`${testId} at ${JSON.stringify(point)}`, () => fireGesture(testId, point));
  }
}

function dragHandle(session: RandomSession) {
  const testId = `${session.random.pickItem(['start', 'end', 'cursor'])}-handle-drag`;
  const points = [pickPoint(session), pickPoint(session)];
  return session.runStep(`${testId} along ${JSON.stringify(points)}`, () =>
    fireGesture(testId, ...points),
  );
}

function runCommand({ random, runStep, getApp }: RandomSession) {
  const registry = getApp().stores.commands.getState();
  const { id } = random.pickItem(
    selectCommands(registry).filter((command) => isCommandAvailable(command, 'code')),
  );
  return runStep(`run the command ${id}`, () => registry.runCommand(id));
}

/** Chance alone would seldom reach an edit of several files. */
async function runSymbolCommand({ random, runStep, getApp }: RandomSession, commandId: string) {
  const { system, stores } = getApp();
  const { openFile, dispatchTransaction } = stores.openFiles.getState();
  const path = `${system.directories.workspace}/hello/src/main.rs`;
  await runStep('open main.rs', () => void openFile(path));
  const file = selectActiveFile(stores.openFiles.getState());
  const names = Array.from(file?.content.toString().matchAll(SHARED_NAME_PATTERN) ?? []);
  if (file === undefined || names.length === 0) return;
  const { index: anchor } = random.pickItem(names);
  await runStep(`move the cursor to offset ${anchor}`, () =>
    dispatchTransaction(file.id, { selection: { anchor } }),
  );
  await runStep(`run the command ${commandId}`, () =>
    stores.commands.getState().runCommand(commandId),
  );
  await act(() => jest.advanceTimersByTimeAsync(SERVER_RESPONSE_DURATION_MS));
}

async function renameSymbol(session: RandomSession) {
  await runSymbolCommand(session, 'renameSymbol');
  const views = listReachableViews();
  if (views.some(isTextField)) await fillField(session, views);
}

async function applyCodeAction(session: RandomSession) {
  await runSymbolCommand(session, 'codeActions');
  const actions = listReachableViews().filter(
    (view) => isEnabledControl(view) && getName(view).startsWith('Rename to '),
  );
  if (actions.length > 0) await tapControl(session, actions);
}

function scrollView({ random, runStep }: RandomSession, views: HostView[]) {
  const view = random.pickItem(views.filter(isScrollView));
  const offset = random.pickItem(SCROLL_OFFSETS);
  return runStep(`scroll "${getLabel(view) ?? ''}" to ${offset}`, () => scrollTo(view, offset));
}

function moveSlider({ random, runStep }: RandomSession, views: HostView[]) {
  const slider = random.pickItem(views.filter(isSlider));
  const { minimumValue = 0, maximumValue = 0, onChange } = slider.props;
  const value = random.pickItem([minimumValue, maximumValue]);
  return runStep(`slide "${getName(slider)}" to ${value}`, () =>
    onChange?.({ nativeEvent: { value } } as never),
  );
}

function pressBack({ runStep }: RandomSession, [firstView]: HostView[]) {
  return runStep('press Back', () => {
    if (firstView?.type === 'Modal') firstView.props.onRequestClose?.({} as never);
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
}

function resizeWindow({ random, runStep, getApp }: RandomSession) {
  const size = random.pickItem(WINDOW_SIZES);
  const keyboardHeight = random.pickItem([0, KEYBOARD_HEIGHT]);
  return runStep(`resize to ${JSON.stringify({ ...size, keyboardHeight })}`, () => {
    Dimensions.set({ window: { ...Dimensions.get('window'), ...size } });
    getApp().setKeyboardHeight(keyboardHeight);
  });
}

/** Lists the actions that every screen has. One has the weight 0 while `views` lacks its control. */
export function listControlActions(views: HostView[]): UserAction[] {
  const hasControl = views.some(isEnabledControl);
  return [
    { weight: views.some(isTextField) ? 30 : 0, performAction: fillField },
    { weight: hasControl ? 30 : 0, performAction: tapControl },
    { weight: hasControl ? 5 : 0, performAction: doubleTapControl },
    { weight: hasControl ? 4 : 0, performAction: longPressControl },
    { weight: views.some(isScrollView) ? 6 : 0, performAction: scrollView },
    { weight: views.some(isSlider) ? 6 : 0, performAction: moveSlider },
    { weight: 2, performAction: resizeWindow },
    { weight: 1, performAction: relaunchAndCompareText },
  ];
}

/** Adds the Editor's actions, and those that lead back to it. */
export function listUserActions(views: HostView[]): UserAction[] {
  const hasLabel = (pattern: RegExp) => views.some((view) => pattern.test(getLabel(view) ?? ''));
  const hasCode = hasLabel(/^Code input$/);
  const completions = hasLabel(/^Completions$/)
    ? views.filter((view) => view.props.role === 'menuitem' && isEnabledControl(view))
    : [];
  const editorTabs = views.filter((view) => isEnabledControl(view) && getName(view) === 'Editor');

  return [
    { weight: hasCode ? 110 : 0, performAction: typeFragment },
    { weight: hasCode ? 70 : 0, performAction: pressKey },
    { weight: hasCode ? 30 : 0, performAction: touchCode },
    { weight: hasCode ? 30 : 0, performAction: runCommand },
    { weight: hasCode ? 10 : 0, performAction: renameSymbol },
    { weight: hasCode ? 5 : 0, performAction: applyCodeAction },
    { weight: hasLabel(/^(Selection end|Cursor handle)$/) ? 30 : 0, performAction: dragHandle },
    {
      weight: completions.length > 0 ? 200 : 0,
      performAction: (session) => tapControl(session, completions),
    },
    {
      weight: !hasCode && editorTabs.length > 0 ? 40 : 0,
      performAction: (session) => tapControl(session, editorTabs),
    },
    { weight: hasCode || views.some(isOverlay) ? 3 : 20, performAction: pressBack },
    { weight: hasCode ? 3 : 0, performAction: undoAllAndCompareText },
    ...listControlActions(views),
  ];
}
