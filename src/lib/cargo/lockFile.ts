import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

const lockFileSchema = z.object({
  package: z.array(z.object({ name: z.string(), source: z.string().optional() })).default([]),
});

/** Lists the members, path dependencies and `[patch]` paths in the text of a Cargo.lock. */
export function listLocalPackageNames(lockText: string): string[] {
  const packages = lockFileSchema.parse(parseToml(lockText)).package;
  return packages.filter(({ source }) => source === undefined).map(({ name }) => name);
}
