import { uniq } from 'es-toolkit';

export const STRING_LITERAL = String.raw`"(?:[^"\\]|\\[\s\S])*"`;

const PARAMETER = String.raw`stringify!\(\$\w+\)|\$\w+`;
const ARGUMENT = `${STRING_LITERAL}|${PARAMETER}`;

/** A documentation line inside a macro: `#[doc = concat!("text", stringify!($Name), $value)]`. */
export const DOC_TEMPLATE = String.raw`#\[doc = concat!\((?:${ARGUMENT}|[\s,])*\)\]`;

const TEMPLATE_LINE_PATTERN = new RegExp(`^ *${DOC_TEMPLATE}`, 'gm');
const ARGUMENT_PATTERN = new RegExp(ARGUMENT, 'g');

function listArguments(template: string): string[] {
  return template.match(ARGUMENT_PATTERN) ?? [];
}

/** Returns the template arguments in `comment` whose value depends on the macro's invocation. */
export function listTemplateParameters(comment: string): string[] {
  const templateArguments = comment.match(TEMPLATE_LINE_PATTERN)?.flatMap(listArguments) ?? [];
  return uniq(templateArguments.filter((argument) => !argument.startsWith('"')));
}

function parseStringLiteral(literal: string): string {
  return literal.slice(1, -1).replace(/\\(\n\s*|.)/g, (_escape, escapedText: string) => {
    const isLineContinuation = escapedText.startsWith('\n');
    if (isLineContinuation) return '';
    return escapedText === 'n' ? '\n' : escapedText;
  });
}

/** Returns the Markdown in `comment`. `values` follows the order of `listTemplateParameters`. */
export function parseDocComment(comment: string, values: readonly string[]): string {
  const parameters = listTemplateParameters(comment);
  const evaluateArgument = (argument: string): string =>
    argument.startsWith('"')
      ? parseStringLiteral(argument)
      : (values[parameters.indexOf(argument)] ?? '');
  return comment
    .replace(/^ *\/\/[/!] ?/gm, '')
    .replace(TEMPLATE_LINE_PATTERN, (template) =>
      listArguments(template).map(evaluateArgument).join(''),
    );
}
