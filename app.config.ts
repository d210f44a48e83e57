// Lets this file and the config plugin import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { LOGO_COLORS } from './src/theme/logo';

const config: ExpoConfig = {
  name: 'Peacrab',
  slug: 'peacrab',
  scheme: 'peacrab',
  version,
  platforms: ['android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  android: {
    package: 'dev.peacrab.ide',
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: LOGO_COLORS.tile,
    },
    // Lets the app hand a package that it built to the system installer.
    permissions: ['android.permission.REQUEST_INSTALL_PACKAGES'],
    // Expo's template and libraries ask for these. Storage access goes through the system picker,
    // and touch feedback needs no permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      './modules/toolchain/plugin/withToolchain.ts',
      {
        toolchainDirectory: 'toolchain/dist/arm64',
        notificationIconPath: 'assets/images/notification-icon.png',
      },
    ],
    'expo-router',
    ['expo-build-properties', { android: { minSdkVersion: 30, buildArchs: ['arm64-v8a'] } }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LOGO_COLORS.tile,
      },
    ],
  ],
};

export default config;
