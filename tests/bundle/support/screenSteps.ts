import type { App } from './App';
import type { TextPattern } from './queries';
import { chooseMenuItem, openTab, runEditorCommand } from './steps';

export type Step = (app: App) => unknown;

export function tapTab(label: string): Step {
  return (app) => openTab(app, label);
}

export function tapButton(name: TextPattern): Step {
  return (app) => app.tapControl(name);
}

export function longPressButton(name: TextPattern): Step {
  return (app) => app.longPressButton(name);
}

export function tapText(text: TextPattern): Step {
  return (app) => app.tapText(text);
}

export function longPressText(text: TextPattern): Step {
  return (app) => app.longPressText(text);
}

export function tapMenuItem(buttonLabel: string, itemLabel: string): Step {
  return (app) => chooseMenuItem(app, buttonLabel, itemLabel);
}

export function runCommand(label: string): Step {
  return (app) => runEditorCommand(app, label);
}

/** Runs a command that no menu has. */
export function runPaletteCommand(label: string): Step {
  return async (app) => {
    await runEditorCommand(app, 'All commands');
    await app.fillField('Palette', `>${label}`);
    await app.tapControl(new RegExp(`^${label}`));
  };
}

export function fillField(label: string, text: string): Step {
  return (app) => app.fillField(label, text);
}

export function typeText(text: string): Step {
  return (app) => app.typeText(text);
}

export function findButton(name: TextPattern): Step {
  return (app) => app.findControl(name);
}

export function findText(text: TextPattern): Step {
  return (app) => app.findText(text);
}

export function findLabel(label: TextPattern): Step {
  return (app) => app.findLabel(label);
}

export function pressBack(app: App): Promise<void> {
  return app.pressBack();
}

/** The app sees the error, but it does not fail the test. */
export function throwUncaughtError({ engine }: App): void {
  engine.runTask(() => {
    throw new engine.realm.Error('Planted error');
  });
  expect(engine.errorMessages.splice(0)).toEqual([expect.stringContaining('Planted error')]);
}
