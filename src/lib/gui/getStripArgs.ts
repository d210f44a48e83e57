import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

import type { RunConfiguration } from '../cargo/runConfiguration';

const profileSchema = z.object({ debug: z.unknown(), strip: z.unknown() }).partial();
const manifestSchema = z.object({ profile: z.record(z.string(), profileSchema).default({}) });

/** The values of `debug` that turn debug information off. */
const NO_DEBUG_VALUES: unknown[] = [undefined, false, 0, 'none'];

/**
 * Returns rustc's arguments that strip an Android library, unless the manifest's profile sets
 * `strip` or asks for debug information. Those sections are most of the file, and no debugger
 * attaches to an app.
 */
export function getStripArgs(manifestText: string, profile: RunConfiguration['profile']): string[] {
  const profileName = profile === 'debug' ? 'dev' : 'release';
  const settings = manifestSchema.parse(parseToml(manifestText)).profile[profileName];
  const hasOwnSetting = settings?.strip !== undefined || !NO_DEBUG_VALUES.includes(settings?.debug);
  return hasOwnSetting ? [] : ['-Cstrip=symbols'];
}
