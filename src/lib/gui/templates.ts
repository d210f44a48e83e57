import templateFiles from './templateFiles.json';

/** The crate name in `templates/`, which each new project replaces with its own. */
const PLACEHOLDER_CRATE_NAME = 'template-app';

export type TemplateName = keyof typeof templateFiles;

export function renderTemplate(
  templateName: TemplateName,
  crateName: string,
): { relativePath: string; text: string }[] {
  return Object.entries(templateFiles[templateName]).map(([relativePath, text]) => ({
    relativePath,
    text: text.replaceAll(PLACEHOLDER_CRATE_NAME, crateName),
  }));
}
