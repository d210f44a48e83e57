import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import ts from 'typescript';

/** The parameter count of each function, and null for each constant. */
type ModuleMembers = Record<string, number | null>;

interface KotlinModule {
  className: string;
  name: string;
  members: ModuleMembers;
}

/** Matches `Function("name") { a: A, b: B ->`, with or without the parameters. */
const KOTLIN_MEMBER_PATTERN =
  /(Function|Constant)(?:<.*>)?\("(\w+)"\) \{(?:\s*(\w+:[\w\s:,<>?]*)->)?/g;

function listModuleFiles(pathPattern: RegExp): string[] {
  const paths = readdirSync('modules', { recursive: true, encoding: 'utf8' });
  return paths.filter((path) => pathPattern.test(path)).map((path) => join('modules', path));
}

function parseKotlinModule(path: string): KotlinModule {
  const source = readFileSync(path, 'utf8');
  const members: ModuleMembers = {};
  for (const [, kind, name, parameters = ''] of source.matchAll(KOTLIN_MEMBER_PATTERN)) {
    const parameterCount = [...parameters.matchAll(/\w+: (?!Promise\b)/g)].length;
    members[name!] = kind === 'Constant' ? null : parameterCount;
  }
  return {
    className: `${/^package (.+)$/m.exec(source)![1]!}.${basename(path, '.kt')}`,
    name: /Name\("(\w+)"\)/.exec(source)![1]!,
    members,
  };
}

export function readKotlinModules(): KotlinModule[] {
  return listModuleFiles(/\/src\/main\/.*Module\.kt$/).map(parseKotlinModule);
}

function getTypeMembers(checker: ts.TypeChecker, type: ts.Type): ModuleMembers {
  // Every Expo module inherits addListener.
  const properties = type.getProperties().filter(({ name }) => name !== 'addListener');
  return Object.fromEntries(
    properties.map((property) => {
      const [signature] = checker.getTypeOfSymbol(property).getCallSignatures();
      return [property.name, signature?.parameters.length ?? null];
    }),
  );
}

/** Returns, by module name, the members of the type in each `requireNativeModule` call. */
export function readTypeScriptModules(): Record<string, ModuleMembers> {
  const configFile = ts.readConfigFile('tsconfig.json', (path) => ts.sys.readFile(path));
  const { options } = ts.parseJsonConfigFileContent(configFile.config, ts.sys, process.cwd());
  const paths = listModuleFiles(/\/src\/\w+Module\.ts$/);
  const program = ts.createProgram(paths, { ...options, types: [] });
  const checker = program.getTypeChecker();
  const modules: Record<string, ModuleMembers> = {};

  function visitNode(node: ts.Node): void {
    if (ts.isCallExpression(node) && node.expression.getText() === 'requireNativeModule') {
      const { text: name } = node.arguments[0] as ts.StringLiteral;
      modules[name] = getTypeMembers(checker, checker.getTypeAtLocation(node));
    }
    node.forEachChild(visitNode);
  }

  for (const path of paths) visitNode(program.getSourceFile(path)!);
  return modules;
}
