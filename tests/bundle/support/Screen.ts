import type { Step } from './screenSteps';

export interface Screen {
  name: string;
  /** The file in app/, without its extension. A sheet, menu or dialog has none. */
  route?: string;
  /** Replaces src/main.rs of `hello` before the app starts. */
  mainSource?: string;
  /** Changes the directory of `hello` before the app starts. */
  prepareProject?: (directory: string) => void;
  /** Navigate from Projects, on the phone of `preparePhoneForEachTest`, to the loaded screen. */
  steps: Step[];
}
