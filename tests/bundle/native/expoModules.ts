import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { asyncNoop, mapValues, noop } from 'es-toolkit';

import type { Engine } from '../engine/Engine';
import type { TextMeasurer } from '../fabric/TextMeasurer';
import { EXPORT_DIRECTORY } from '../support/exportedBundle';
import type { Phone } from '../support/Phone';
import { createNoOps, resolveTo } from './noOps';
import { ANDROID_API_LEVEL } from './reactNativeModules';

/** Rejects as Android does: with the POSIX name in the message, and not as `code`. */
async function readBytes(uri: string) {
  try {
    return await readFile(fileURLToPath(uri));
  } catch (error) {
    const { code = 'EIO', message } = error as NodeJS.ErrnoException;
    throw new Error(`${uri}: open failed: ${code} (${message})`, { cause: error });
  }
}

function createFileSystemModule(engine: Engine) {
  const exposed = engine.exposeModule({ readBytes }) as { readBytes: typeof readBytes };
  class FileSystemEntry {
    validatePath = noop;
    constructor(readonly uri: string) {}
    bytes = () => exposed.readBytes(this.uri);
  }
  return {
    FileSystemFile: FileSystemEntry,
    FileSystemDirectory: FileSystemEntry,
  };
}

function createClipboardModule() {
  let clipboardText = '';
  return {
    getStringAsync: () => Promise.resolve(clipboardText),
    setStringAsync(text: string) {
      clipboardText = text;
      return Promise.resolve(true);
    },
  };
}

function createSecureStoreModule(secrets: Map<string, string>) {
  return {
    getValueWithKeyAsync: (key: string) => Promise.resolve(secrets.get(key) ?? null),
    setValueWithKeyAsync(value: string, key: string) {
      secrets.set(key, value);
      return Promise.resolve();
    },
  };
}

/** The native modules of Expo's own packages. */
export function createExpoModules(engine: Engine, { loadFont }: TextMeasurer, phone: Phone) {
  const modules = {
    ExpoAsset: {
      downloadAsync: (_uri: string, hash: string) =>
        Promise.resolve(join(EXPORT_DIRECTORY, 'assets', hash)),
    },
    ExpoClipboard: createClipboardModule(),
    ExpoDevice: {
      manufacturer: 'Simulated',
      osVersion: '15',
      platformApiLevel: ANDROID_API_LEVEL,
      totalMemory: phone.totalMemoryBytes,
    },
    ExpoDocumentPicker: { getDocumentAsync: resolveTo({ canceled: true, assets: null }) },
    ExpoFontLoader: {
      getLoadedFonts: () => [],
      loadAsync(fontFamily: string, path: string) {
        loadFont(fontFamily, path);
        return Promise.resolve();
      },
    },
    ExpoHaptics: { performHapticsAsync: asyncNoop },
    ExpoIntentLauncher: {},
    ExpoLinking: { getLinkingURL: () => null },
    ExpoRouter: {},
    ExpoSecureStore: createSecureStoreModule(phone.secrets),
    ExpoSharing: { shareAsync: asyncNoop },
    ExpoSplashScreen: {
      ...createNoOps('hide'),
      preventAutoHideAsync: asyncNoop,
      internalPreventAutoHideAsync: asyncNoop,
      internalMaybeHideAsync: asyncNoop,
    },
    ExpoSystemUI: { setBackgroundColorAsync: asyncNoop },
    ExpoUI: {},
    ExponentConstants: {
      deviceName: 'Phone',
      executionEnvironment: 'bare',
      manifest: { scheme: 'peacrab' },
    },
  };
  return { ...mapValues(modules, engine.exposeModule), FileSystem: createFileSystemModule(engine) };
}
