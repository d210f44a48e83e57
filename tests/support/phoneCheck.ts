import type { PhoneCheck } from '@/api/device/phoneCheck/PhoneCheck';
import { runPhoneCheck } from '@/api/device/phoneCheck/runPhoneCheck';
import type { System } from '@/api/System';
import { encodeUtf8 } from '@/lib/utf8';
import type { Environment } from '@/services/ProcessService';
import type { StandInServices } from '@dev/StandInServices';

import { startLoopbackRegistry } from './loopbackRegistry';
import { startTestApp } from './testApp';

/** Serves the crate of the network check, which then never asks crates.io. */
export function startCheckRegistry(system: System) {
  return startLoopbackRegistry(system, [{ name: 'itoa', version: '1.0.0', source: '' }]);
}

export async function createPhoneCheckFixture(services: StandInServices) {
  const { system, stores } = await startTestApp(services);
  const { spawn } = services.process;

  function writeCargoConfig(text: string) {
    const configPath = `${system.directories.cargoHome}/config.toml`;
    return system.fileSystem.writeFileAtomically(configPath, encodeUtf8(text));
  }

  return {
    ...(await startCheckRegistry(system)),
    services,
    system,
    writeCargoConfig,
    runCheck: (check: PhoneCheck) => runPhoneCheck(system, check, new AbortController().signal),
    runAutomaticChecks: async () => {
      await stores.phoneCheck.getState().runAutomaticChecks();
      return stores.phoneCheck.getState().results;
    },
    replaceRegistry: (indexUrl: string) =>
      writeCargoConfig(
        `source.crates-io.replace-with = "test"\nsource.test.registry = "${indexUrl}"\n`,
      ),
    /** Adds `variables` to the environment of every later process. */
    injectVariables: (variables: Environment) => {
      services.process.spawn = (program, args, cwd, env, options) =>
        spawn(program, args, cwd, { ...env, ...variables }, options);
    },
  };
}
