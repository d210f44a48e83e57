import { uniq } from 'es-toolkit';

export const STRING_LITERAL = String.raw`"(?:[^"\\]|\\[\s\S])*"`;

const PARAMETER = String.raw`stringify!\(\$\w+\)`;

/** A documentation line inside a macro: `#[doc = concat!("text", stringify!($Name))]`. */
export const DOC_TEMPLATE = String.raw`#\[doc = concat!\((?:${STRING_LITERAL}|${PARAMETER}|[\s,])*\)\]`;

const TEMPLATE_LINE_PATTERN = new RegExp(`^ *${DOC_TEMPLATE}`, 'gm');
const TEMPLATE_ARGUMENT_PATTERN = new RegExp(`${STRING_LITERAL}|\\$\\w+`, 'g');

function listTemplateArguments(template: string): string[] {
  return template.match(TEMPLATE_ARGUMENT_PATTERN) ?? [];
}

/** Returns the names of the macro parameters that the templates in `comment` use. */
export function listTemplateParameters(comment: string): string[] {
  const templateArguments = comment.match(TEMPLATE_LINE_PATTERN)?.flatMap(listTemplateArguments);
  const parameters = templateArguments?.filter((argument) => argument.startsWith('$')) ?? [];
  return uniq(parameters).map((parameter) => parameter.slice(1));
}

function parseStringLiteral(literal: string): string {
  return literal.slice(1, -1).replace(/\\(\n\s*|.)/g, (_escape, escapedText: string) => {
    const isLineContinuation = escapedText.startsWith('\n');
    if (isLineContinuation) return '';
    return escapedText === 'n' ? '\n' : escapedText;
  });
}

/** Returns the Markdown in `comment`. `bindings` has the value of each template parameter. */
export function parseDocComment(comment: string, bindings: Record<string, string>): string {
  const evaluateArgument = (argument: string): string =>
    argument.startsWith('$') ? (bindings[argument.slice(1)] ?? '') : parseStringLiteral(argument);
  return comment
    .replace(/^ *\/\/[/!] ?/gm, '')
    .replace(TEMPLATE_LINE_PATTERN, (template) =>
      listTemplateArguments(template).map(evaluateArgument).join(''),
    );
}
