import { mkdir, realpath } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';

import type { Environment } from '@/services/ProcessService';
import type { ToolchainService } from '@/services/ToolchainService';

/** What the computer's tools need to find each other, a proxy and its certificates. */
const INHERITED_VARIABLE_PATTERN =
  /^(PATH|TMPDIR|RUSTUP_\w+|SSL_CERT_(FILE|DIR)|GIT_SSL_CAINFO|CURL_CA_BUNDLE|(HTTPS?|NO)_PROXY)$/i;

function getInheritedVariables(): Environment {
  const entries = Object.entries(process.env as Environment);
  return Object.fromEntries(entries.filter(([name]) => INHERITED_VARIABLE_PATTERN.test(name)));
}

/** Uses the computer's own Rust and git, with a private home directory. */
export function createHostToolchainService(dataDirectory: string): ToolchainService {
  return {
    async getLayout() {
      await mkdir(join(dataDirectory, 'home'), { recursive: true });
      const canonicalDirectory = await realpath(dataDirectory);
      return {
        dataDirectory: canonicalDirectory,
        baseEnvironment: {
          HOME: join(canonicalDirectory, 'home'),
          LANG: 'C.UTF-8',
          TERM: 'xterm-256color',
          RUSTUP_HOME: join(homedir(), '.rustup'),
          ...getInheritedVariables(),
        },
      };
    },
  };
}
