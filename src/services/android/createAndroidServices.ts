import AsyncStorage from '@react-native-async-storage/async-storage';

import { requireProcessModule } from '@modules/toolchain/src/ProcessModule';
import { requireToolchainModule } from '@modules/toolchain/src/ToolchainModule';

import type { Services } from '../Services';
import { createAndroidDeviceService } from './androidDeviceService';
import { createAndroidDocumentService } from './androidDocumentService';
import { createAndroidFileSystemService } from './androidFileSystemService';
import { createAndroidHardwareKeyboardService } from './androidHardwareKeyboardService';
import { AndroidKeyboardInput } from './AndroidKeyboardInput';
import { createAndroidPackagingService } from './androidPackagingService';
import { createAndroidProcessService } from './androidProcessService';
import { createAndroidSoftKeyboardService } from './androidSoftKeyboardService';
import { createAndroidToolchainService, getRuntimeLayout } from './androidToolchainService';

export function createAndroidServices(): Services {
  const toolchainModule = requireToolchainModule();
  const fileSystem = createAndroidFileSystemService();
  return {
    process: createAndroidProcessService(requireProcessModule(), getRuntimeLayout(toolchainModule)),
    fileSystem,
    keyValue: AsyncStorage,
    toolchain: createAndroidToolchainService(toolchainModule, fileSystem),
    device: createAndroidDeviceService(),
    documents: createAndroidDocumentService(),
    packaging: createAndroidPackagingService(),
    KeyboardInput: AndroidKeyboardInput,
    softKeyboard: createAndroidSoftKeyboardService(),
    hardwareKeyboard: createAndroidHardwareKeyboardService(),
  };
}
