import './browser/installBrowserShims';
import './browser/installScreenShims';
import './browser/installTouchShims';

import { registerApp } from '@/registerApp';

import { createBrowserDocuments } from './browser/browserDocuments';
import { createBrowserHardwareKeyboard } from './browser/browserHardwareKeyboard';
import { BrowserKeyboardInput } from './browser/BrowserKeyboardInput';
import { simulatedKeyboard } from './browser/simulatedKeyboard';
import { createFakeServices } from './fake/createFakeServices';
import { connectToHost } from './host/rpc/connectToHost';

const systemServices =
  process.env.EXPO_PUBLIC_SERVICES === 'fake' ? createFakeServices() : connectToHost();

registerApp({
  ...systemServices,
  documents: createBrowserDocuments(systemServices),
  KeyboardInput: BrowserKeyboardInput,
  softKeyboard: simulatedKeyboard,
  hardwareKeyboard: createBrowserHardwareKeyboard(),
});
