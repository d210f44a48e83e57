import type { RuntimeLayout } from '@/lib/runtime/layout';
import type { ToolchainManifest } from '@/lib/runtime/manifest';
import type { ProcessModule } from '@modules/toolchain/src/ProcessModule';

/** A computer with an extracted toolchain: this one, or an emulated arm64 one. */
export interface SandboxMachine {
  layout: RuntimeLayout;
  manifest: ToolchainManifest;
  /** The sandbox can write here. At first it holds only an empty `home/`. */
  dataDirectory: string;
  /** Starts each process inside the sandbox. */
  processModule: ProcessModule;
  /** Makes a server on this computer's loopback reachable at the same port on the machine's. */
  forwardPort: (protocol: 'TCP' | 'UDP', port: number) => Promise<void>;
}
