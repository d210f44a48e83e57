import type { ComponentType } from 'react';

import type { DeviceService } from './DeviceService';
import type { DocumentService } from './DocumentService';
import type { FileSystemService } from './FileSystemService';
import type { HardwareKeyboardService } from './HardwareKeyboardService';
import type { KeyboardInputProps } from './KeyboardInput';
import type { KeyValueService } from './KeyValueService';
import type { PackagingService } from './PackagingService';
import type { ProcessService } from './ProcessService';
import type { SoftKeyboardService } from './SoftKeyboardService';
import type { ToolchainService } from './ToolchainService';

/** The services that need no React, which is all that stores and API clients use. */
export interface SystemServices {
  process: ProcessService;
  fileSystem: FileSystemService;
  keyValue: KeyValueService;
  toolchain: ToolchainService;
  device: DeviceService;
  documents: DocumentService;
  packaging: PackagingService;
}

/** The services that only components use. */
export interface KeyboardServices {
  KeyboardInput: ComponentType<KeyboardInputProps>;
  softKeyboard: SoftKeyboardService;
  hardwareKeyboard: HardwareKeyboardService;
}

/** Everything that the app needs from its platform. An entry point passes it to `registerApp`. */
export type Services = SystemServices & KeyboardServices;
