import './browser/installBrowserShims';

import { registerApp } from '@/registerApp';

import { BrowserKeyboardInput } from './browser/BrowserKeyboardInput';
import { simulatedKeyboard } from './browser/simulatedKeyboard';
import { createFakeServices } from './fake/createFakeServices';
import { connectToHost } from './host/rpc/connectToHost';

const systemServices =
  process.env.EXPO_PUBLIC_SERVICES === 'fake' ? createFakeServices() : connectToHost();

registerApp({
  ...systemServices,
  KeyboardInput: BrowserKeyboardInput,
  softKeyboard: simulatedKeyboard,
});
