import type { Environment } from './ProcessService';

export interface ToolchainLayout {
  /** Canonical path of the directory that holds everything the app stores. */
  dataDirectory: string;
  /** The variables that every child process needs on this platform, such as `PATH` and `HOME`. */
  baseEnvironment: Environment;
}

export interface ToolchainService {
  /** Constant for the life of the app process, and available before the toolchain is extracted. */
  getLayout: () => Promise<ToolchainLayout>;
}
