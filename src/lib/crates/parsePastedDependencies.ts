import { attempt, compact, pick } from 'es-toolkit';
import { split as splitArguments } from 'shlex';

import { CRATE_NAME_PATTERN, type DependencyRequest, SOURCE_KEYS } from './DependencyRequest';
import { listManifestDependencies } from './manifestDependencies';

const CARGO_ADD_PATTERN = /^[$>%]?\s*cargo add\s/;
const VALUE_OPTIONS = ['features', 'rename', 'target', ...SOURCE_KEYS] as const;
const FLAG_OPTIONS = [
  'dev',
  'build',
  'optional',
  'no-default-features',
  'default-features',
] as const;

type AddOptions = Partial<Record<(typeof VALUE_OPTIONS | typeof FLAG_OPTIONS)[number], string>>;

function parseAddArgs(args: readonly string[]): { specs: string[]; options: AddOptions } {
  const remainingArgs = args.flatMap((arg) => /^(--[\w-]+)=(.*)$/.exec(arg)?.slice(1) ?? arg);
  const specs: string[] = [];
  const options: AddOptions = {};
  for (let arg = remainingArgs.shift(); arg !== undefined; arg = remainingArgs.shift()) {
    const longArg = arg === '-F' ? '--features' : arg;
    const valueOption = VALUE_OPTIONS.find((name) => longArg === `--${name}`);
    const flagOption = FLAG_OPTIONS.find((name) => longArg === `--${name}`);
    if (valueOption) {
      options[valueOption] = compact([options[valueOption], remainingArgs.shift()]).join(',');
    } else if (flagOption) options[flagOption] = '';
    else specs.push(arg);
  }
  return { specs, options };
}

/** With several crates, a feature is written `crate/feature`. */
function selectFeatures(crateName: string, featureList = ''): string[] {
  return compact(featureList.split(/[\s,]+/))
    .filter((feature) => !feature.includes('/') || feature.startsWith(`${crateName}/`))
    .map((feature) => feature.slice(feature.indexOf('/') + 1));
}

function parseAddCommand(line: string): DependencyRequest[] {
  const argumentText = line.replace(CARGO_ADD_PATTERN, '').replace(/(^|\s)#.*/, '');
  const { specs, options } = parseAddArgs(splitArguments(argumentText));
  return specs.map((spec) => {
    const [name = '', versionRequirement] = spec.split('@');
    return {
      name,
      versionRequirement,
      kind: (['dev', 'build'] as const).find((kind) => kind in options) ?? 'normal',
      features: selectFeatures(name, options.features),
      hasDefaultFeatures: !('no-default-features' in options),
      isOptional: 'optional' in options,
      alias: options.rename,
      platform: options.target,
      source: pick(options, SOURCE_KEYS),
    };
  });
}

function parseManifestLines(lines: readonly string[]): DependencyRequest[] {
  const hasHeader = lines.find((line) => !line.startsWith('#'))?.startsWith('[');
  const text = [...(hasHeader ? [] : ['[dependencies]']), ...lines].join('\n');
  return listManifestDependencies(text).map(({ request }) => request);
}

/** True for text that should be parsed as dependencies to add, and not as a search query. */
export function isPastedDependencyText(text: string): boolean {
  return /[=@]|\bcargo add\b/.test(text);
}

/**
 * Parses the notations of READMEs and books: lines of Cargo.toml with or without their header,
 * `cargo add` commands, or `name@version`. Returns no request unless all of the text is valid.
 */
export function parsePastedDependencies(text: string): DependencyRequest[] {
  const lines = text
    // Web pages and soft keyboards substitute these characters.
    .replace(/[“”]/g, '"')
    .replace(/\u00A0/g, ' ')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !/^(```|\.\.\.$)/.test(line));
  const isCommand = lines.some((line) => CARGO_ADD_PATTERN.test(line) || /^[\w-]+@/.test(line));
  const [, requests] = attempt(() =>
    isCommand ? lines.flatMap(parseAddCommand) : parseManifestLines(lines),
  );
  return requests?.every(({ name }) => CRATE_NAME_PATTERN.test(name)) ? requests : [];
}
