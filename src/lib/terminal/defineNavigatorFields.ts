// @xterm/headless reads these two strings as it loads, and React Native's navigator has neither.
const { navigator } = globalThis as { navigator?: { userAgent?: string; platform?: string } };
if (navigator !== undefined) {
  navigator.userAgent ??= 'ReactNative';
  navigator.platform ??= 'Linux';
}

export {};
