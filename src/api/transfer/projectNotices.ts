import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import {
  isChannelSatisfied,
  parseToolchainChannel,
  TOOLCHAIN_FILE_NAMES,
} from '@/lib/rustToolchain';

import { readOptionalText } from '../files/readOptionalText';
import type { System } from '../System';

/** Far above any real toolchain file. The project is not trusted, so its size is checked. */
const MAX_TOOLCHAIN_FILE_BYTES = 64 * 1024;

type NoticeSystem = Pick<System, 'fileSystem' | 'toolchain'>;

async function readRequestedChannel(
  { fileSystem }: NoticeSystem,
  directory: string,
): Promise<string | null> {
  for (const path of TOOLCHAIN_FILE_NAMES.map((name) => `${directory}/${name}`)) {
    const text = await readOptionalText(fileSystem, path, MAX_TOOLCHAIN_FILE_BYTES);
    if (text !== null) return parseToolchainChannel(text);
  }
  return null;
}

/** Returns what the user should know about a project that has just been cloned or imported. */
export async function findProjectNotices(
  system: NoticeSystem,
  directory: string,
): Promise<string[]> {
  const notices = [];
  if ((await system.fileSystem.getFileInfo(`${directory}/${CARGO_MANIFEST_NAME}`)) === null) {
    notices.push(
      `This repository has no ${CARGO_MANIFEST_NAME} at its top level. You can edit it, but Run will not work.`,
    );
  }
  const channel = await readRequestedChannel(system, directory);
  if (channel === null) return notices;
  const tools = await system.toolchain.getToolVersions();
  const rustVersion = tools.find(({ name }) => name === 'rustc')?.version;
  if (rustVersion !== undefined && !isChannelSatisfied(channel, rustVersion)) {
    notices.push(
      `This project asks for Rust ${channel}. Peacrab builds it with Rust ${rustVersion}.`,
    );
  }
  return notices;
}
