import { once } from 'es-toolkit';

import { readKotlinModules } from '@tests/android/support/moduleDefinitions';

import type { Engine } from '../engine/Engine';

/** Returns each function and constant that the Kotlin source defines, as `Module.member`. */
export const listKotlinMembers = once(() =>
  readKotlinModules().flatMap(({ name, members }) =>
    Object.keys(members).map((memberName) => `${name}.${memberName}`),
  ),
);

/**
 * Exposes only those members of a stand-in that are in `kotlinMembers`. Reading another one is
 * recorded as an error, since the app may well catch the `TypeError` that follows.
 */
export function exposeKotlinModule(
  engine: Engine,
  moduleName: string,
  standIn: object,
  kotlinMembers: string[],
) {
  return new Proxy(engine.exposeModule(standIn), {
    get(module, memberName: string) {
      const path = `${moduleName}.${memberName}`;
      if (memberName === 'addListener' || kotlinMembers.includes(path)) return module[memberName];
      engine.errorMessages.push(`The Kotlin source does not define ${path}`);
      return undefined;
    },
  });
}
