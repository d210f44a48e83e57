const ESCAPES: Record<string, string> = { '\n': '\\n', '\r': '\\r', '\0': '\\000' };

/** gdb recognizes options such as `--thread` only without quotes. */
function quoteArgument(argument: string): string {
  if (/^[\w-]+$/.test(argument)) return argument;
  const escapeCharacter = (character: string): string => ESCAPES[character] ?? `\\${character}`;
  return `"${argument.replace(/["\\\n\r\0]/g, escapeCharacter)}"`;
}

/** Returns one line, whatever `args` contain. gdb repeats `token` in the command's result. */
export function formatMiCommand(token: number, operation: string, args: readonly string[]): string {
  return `${token}${[operation, ...args.map(quoteArgument)].join(' ')}\n`;
}
