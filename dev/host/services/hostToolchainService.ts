import { execFile } from 'node:child_process';
import { mkdir, realpath } from 'node:fs/promises';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import { noop, once } from 'es-toolkit';

import type { Environment } from '@/services/ProcessService';
import type { ToolchainLayout, ToolchainService, ToolVersion } from '@/services/ToolchainService';

import { prepareLanguageServer } from '../prepareLanguageServer';
import { prepareLearnContent } from '../prepareLearnContent';
import { OVERLAY_LIBRARY_NAME, prepareOverlayLibrary } from '../prepareOverlayLibrary';

/**
 * The inherited variables: those that locate the computer's tools, a proxy and its certificates.
 */
const INHERITED_VARIABLE_PATTERN =
  /^(PATH|TMPDIR|RUSTUP_\w+|SSL_CERT_(FILE|DIR)|GIT_SSL_CAINFO|CURL_CA_BUNDLE|(HTTPS?|NO)_PROXY)$/i;

const PHONE_GIT_CONFIG_PATH = join(__dirname, '../../../toolchain/runtime/files/etc/gitconfig');

const TOOL_NAMES = ['rustc', 'cargo', 'rust-analyzer', 'rustfmt', 'git'];

function getInheritedVariables(): Environment {
  const entries = Object.entries(process.env as Environment);
  return Object.fromEntries(entries.filter(([name]) => INHERITED_VARIABLE_PATTERN.test(name)));
}

/**
 * Pins one Rust, as on a phone. rustup would otherwise obey a project's `rust-toolchain.toml`,
 * which can name a program for Format to run before the project is trusted.
 */
async function pinToolchain(environment: Environment): Promise<Environment> {
  try {
    const env = environment as NodeJS.ProcessEnv;
    const { stdout } = await promisify(execFile)('rustup', ['show', 'active-toolchain'], { env });
    const [toolchainName = ''] = stdout.split(/\s/);
    return { RUSTUP_TOOLCHAIN: toolchainName, ...environment };
  } catch {
    // Rust was installed without rustup.
    return environment;
  }
}

async function createLayout(dataDirectory: string): Promise<ToolchainLayout> {
  await mkdir(join(dataDirectory, 'home'), { recursive: true });
  const canonicalDirectory = await realpath(dataDirectory);
  const environment = await pinToolchain({
    HOME: join(canonicalDirectory, 'home'),
    GIT_CONFIG_SYSTEM: PHONE_GIT_CONFIG_PATH,
    LANG: 'C.UTF-8',
    TERM: 'xterm-256color',
    RUSTUP_HOME: join(homedir(), '.rustup'),
    ...getInheritedVariables(),
  });
  const { binDirectory, stdSourceDirectory } = await prepareLanguageServer(environment);
  return {
    dataDirectory: canonicalDirectory,
    baseEnvironment: {
      ...environment,
      PATH: [binDirectory, environment.PATH].join(delimiter),
      // LD_PRELOAD cannot hold a path with a space, which the checkout's may have.
      LD_LIBRARY_PATH: await prepareOverlayLibrary(),
    },
    stdSourceDirectory,
    overlayLibrary: OVERLAY_LIBRARY_NAME,
  };
}

async function readToolVersion(name: string, environment: Environment): Promise<ToolVersion> {
  try {
    const env = environment as NodeJS.ProcessEnv;
    const { stdout } = await promisify(execFile)(name, ['--version'], { env });
    return { name, version: /\d+\.\d+\.\d+/.exec(stdout)?.[0] ?? stdout.trim() };
  } catch {
    return { name, version: 'not installed' };
  }
}

function rejectWithoutArchive(): Promise<never> {
  return Promise.reject(new Error('The dev host has no toolchain archive'));
}

/** Uses the computer's own Rust and git, with a private home directory. */
export function createHostToolchainService(dataDirectory: string): ToolchainService {
  const getLayout = once(() => createLayout(dataDirectory));
  return {
    getLayout,
    async getToolVersions() {
      const { baseEnvironment } = await getLayout();
      return Promise.all(TOOL_NAMES.map((name) => readToolVersion(name, baseEnvironment)));
    },
    prepareLearnContent: async (section) =>
      prepareLearnContent(section, (await getLayout()).baseEnvironment),
    getBundle: () => Promise.resolve(null),
    extractArchive: rejectWithoutArchive,
    cancelExtraction: noop,
    onExtractionProgress: () => noop,
    waitForFile: rejectWithoutArchive,
    cancelFileWait: noop,
  };
}
