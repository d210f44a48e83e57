import { compact } from 'es-toolkit';

import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import { formatPathList } from '@/lib/formatPathList';
import {
  isChannelSatisfied,
  parseToolchainChannel,
  TOOLCHAIN_FILE_NAMES,
} from '@/lib/rustToolchain';

import { hasPath } from '../files/hasPath';
import { readOptionalText } from '../files/readOptionalText';
import { listMissingSubmodules, type SubmoduleSystem } from '../git/missingSubmodules';
import type { System } from '../System';

/** Far above any real toolchain file. The project is not trusted, so its size is checked. */
const MAX_TOOLCHAIN_FILE_BYTES = 64 * 1024;

type NoticeSystem = SubmoduleSystem & Pick<System, 'toolchain'>;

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

export interface ProjectNotice {
  message: string;
  /** True for missing submodules, unless the project has no repository to download them into. */
  canRetry?: boolean;
}

async function findManifestNotice(
  { fileSystem }: NoticeSystem,
  directory: string,
): Promise<ProjectNotice | null> {
  if (await hasPath(fileSystem, `${directory}/${CARGO_MANIFEST_NAME}`)) return null;
  return {
    message: `This repository has no ${CARGO_MANIFEST_NAME} at its top level. You can edit it, but Run will not work.`,
  };
}

async function findToolchainNotice(
  system: NoticeSystem,
  directory: string,
): Promise<ProjectNotice | null> {
  const channel = await readRequestedChannel(system, directory);
  if (channel === null) return null;
  const tools = await system.toolchain.getToolVersions();
  const rustVersion = tools.find(({ name }) => name === 'rustc')?.version;
  if (rustVersion === undefined || isChannelSatisfied(channel, rustVersion)) return null;
  return {
    message: `This project asks for Rust ${channel}. Peacrab builds it with Rust ${rustVersion}.`,
  };
}

async function findSubmoduleNotice(
  system: NoticeSystem,
  directory: string,
): Promise<ProjectNotice | null> {
  const names = (await listMissingSubmodules(system, directory)).map(({ path }) => `“${path}”`);
  if (names.length === 0) return null;
  const nameList = formatPathList(names).replaceAll('\n', ', ');
  const subject = names.length === 1 ? `submodule ${nameList} is` : `submodules ${nameList} are`;
  const canRetry = await hasPath(system.fileSystem, `${directory}/.git`);
  const hint = canRetry
    ? 'Peacrab can download only public ones, over HTTPS.'
    : 'Submodules come only with a clone.';
  return { message: `The ${subject} missing. ${hint}`, canRetry };
}

/** Returns the problems that can make a cloned or imported project build differently or fail. */
export async function findProjectNotices(
  system: NoticeSystem,
  directory: string,
): Promise<ProjectNotice[]> {
  return compact([
    await findManifestNotice(system, directory),
    await findToolchainNotice(system, directory),
    await findSubmoduleNotice(system, directory),
  ]);
}
