import templateFiles from './templateFiles.json';

/** The crate name in `templates/`, which each new project replaces with its own. */
const PLACEHOLDER_CRATE_NAME = 'template-app';

export type TemplateName = keyof typeof templateFiles;

/** The file that a new project opens. Each template's README and the guide name the same file. */
export const TEMPLATE_START_PATHS: Record<TemplateName, string> = {
  canvas: 'src/sketch.rs',
  egui: 'src/bill_splitter.rs',
  iced: 'src/checklist.rs',
  slint: 'ui/scoreboard.slint',
  wgpu: 'src/fractal.rs',
};

export function renderTemplate(
  templateName: TemplateName,
  crateName: string,
): { relativePath: string; text: string }[] {
  return Object.entries(templateFiles[templateName]).map(([relativePath, text]) => ({
    relativePath,
    text: text.replaceAll(PLACEHOLDER_CRATE_NAME, crateName),
  }));
}
