/** Returns the value of the option `name`, given as `name=value` or as `name value`. */
export function findOption(args: readonly string[], name: string): string | undefined {
  if (args.includes(name)) return args[args.indexOf(name) + 1];
  return args.find((arg) => arg.startsWith(`${name}=`))?.slice(name.length + 1);
}
