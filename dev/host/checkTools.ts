import { spawnSync } from 'node:child_process';

import type { Environment } from '@/services/ProcessService';

interface Tool {
  command: string;
  feature: string;
  remedy: string;
  isRequired?: boolean;
}

const TOOLS: Tool[] = [
  { command: 'cargo', feature: 'projects', remedy: 'install Rust with rustup', isRequired: true },
  { command: 'git', feature: 'Clone and Git', remedy: 'install git', isRequired: true },
  {
    command: 'rust-analyzer',
    feature: 'code intelligence',
    remedy: 'run `rustup component add rust-analyzer rust-src`',
  },
  { command: 'rustfmt', feature: 'Format', remedy: 'run `rustup component add rustfmt`' },
  { command: 'cargo-clippy', feature: 'Clippy', remedy: 'run `rustup component add clippy`' },
  { command: 'gdb', feature: 'Debug and Trace', remedy: 'install gdb' },
  { command: 'bash', feature: 'the terminal', remedy: 'install bash' },
  { command: 'rg', feature: 'search and Open file', remedy: 'install ripgrep' },
  { command: 'bsdtar', feature: 'Import and Save to storage', remedy: 'install libarchive-tools' },
];

/** Names each missing tool on stderr. Returns false when the app cannot start without one. */
export function checkTools(environment: Environment): boolean {
  const env = environment as NodeJS.ProcessEnv;
  const missingTools = TOOLS.filter(
    ({ command }) => spawnSync(command, ['--version'], { env }).status !== 0,
  );
  for (const { command, feature, remedy } of missingTools) {
    console.error(`Missing tool: ${command}, needed for ${feature}. To fix this, ${remedy}.`);
  }
  return !missingTools.some((tool) => tool.isRequired);
}
