import { listDrawnViews } from '../fabric/NativeView';
import type { App } from './App';
import type { TextPattern } from './queries';
import { waitFor } from './waitFor';

export async function expectText(app: App, text: TextPattern): Promise<void> {
  await app.findText(text);
}

export async function createProject(app: App, name: string, kindLabel = 'Binary'): Promise<void> {
  await app.tapControl('New');
  await app.fillField('Project name', name);
  await app.tapControl(kindLabel, 'radio');
  await app.tapControl('Create');
  await app.findLabel('Code editor');
}

export async function openTab(app: App, label: string): Promise<void> {
  await app.tapControl(label, 'tab');
}

export async function chooseMenuItem(
  app: App,
  buttonLabel: string,
  itemLabel: string,
): Promise<void> {
  await app.tapControl(buttonLabel);
  await app.tapControl(itemLabel, 'menuitem');
}

export async function runEditorCommand(app: App, label: string): Promise<void> {
  await openTab(app, 'Editor');
  await chooseMenuItem(app, 'More commands', label);
}

/** Opens the Editor on the prepared phone, and waits until the language server responds. */
export async function openAnalyzedEditor(app: App): Promise<void> {
  await openTab(app, 'Editor');
  await app.findLabel('Warning on line 2');
  await waitFor(app, () => {
    const labels = listDrawnViews(app.surface.root).map(({ props }) => props.accessibilityLabel);
    expect(labels).not.toContain('Indexing');
  });
}
