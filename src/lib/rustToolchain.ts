import { parse as parseToml } from 'smol-toml';
import { z } from 'zod';

/** In the order in which rustup looks for them. */
export const TOOLCHAIN_FILE_NAMES = ['rust-toolchain', 'rust-toolchain.toml'] as const;

const toolchainFileSchema = z.object({ toolchain: z.object({ channel: z.string() }) });

/** Returns the channel that a toolchain file names, as TOML or as the legacy single word. */
export function parseToolchainChannel(text: string): string | null {
  if (/^[\w.-]+$/.test(text.trim())) return text.trim();
  try {
    return toolchainFileSchema.parse(parseToml(text)).toolchain.channel;
  } catch {
    return null;
  }
}

/** Whether rustup could resolve `channel` to the stable release `rustVersion`, such as 1.95.0. */
export function isChannelSatisfied(channel: string, rustVersion: string): boolean {
  const [release = ''] = channel.split('-');
  return release === 'stable' || `${rustVersion}.`.startsWith(`${release}.`);
}
