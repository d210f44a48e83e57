const LITERAL_PATTERN = /\bb?r(#*)".*?"\1|"(?:[^"\\]|\\.)*"|'(?:[^'\\]|\\.)'/g;
const ASSIGNMENT_PATTERN = /(^|[^=!<>.]|<<|>>)=(?!=)/;

/** gdb would execute an assignment in `expression`, and so change the debugged program. */
export function hasAssignment(expression: string): boolean {
  return ASSIGNMENT_PATTERN.test(expression.replace(LITERAL_PATTERN, '""'));
}
