import { spawnSync } from 'node:child_process';

import type { Environment } from '@/services/ProcessService';

interface Tool {
  command: string;
  feature: string;
  fixHint: string;
  isRequired?: boolean;
}

const TOOLS: Tool[] = [
  { command: 'cargo', feature: 'projects', fixHint: 'install Rust with rustup', isRequired: true },
  { command: 'git', feature: 'Clone and Git', fixHint: 'install git', isRequired: true },
  {
    command: 'rust-analyzer',
    feature: 'code intelligence',
    fixHint: 'run `rustup component add rust-analyzer rust-src`',
  },
  { command: 'rustfmt', feature: 'Format', fixHint: 'run `rustup component add rustfmt`' },
  { command: 'cargo-clippy', feature: 'Clippy', fixHint: 'run `rustup component add clippy`' },
  { command: 'gdb', feature: 'Debug and Trace', fixHint: 'install gdb' },
  { command: 'bash', feature: 'the terminal', fixHint: 'install bash' },
  { command: 'rg', feature: 'search and Open file', fixHint: 'install ripgrep' },
  { command: 'bsdtar', feature: 'Import and Save to storage', fixHint: 'install libarchive-tools' },
];

/** Names each missing tool on stderr. Returns false when the app cannot start without one. */
export function checkTools(environment: Environment): boolean {
  const env = environment as NodeJS.ProcessEnv;
  const missingTools = TOOLS.filter(
    ({ command }) => spawnSync(command, ['--version'], { env }).status !== 0,
  );
  for (const { command, feature, fixHint } of missingTools) {
    console.error(`Missing tool: ${command}, needed for ${feature}. To fix this, ${fixHint}.`);
  }
  return !missingTools.some((tool) => tool.isRequired);
}
