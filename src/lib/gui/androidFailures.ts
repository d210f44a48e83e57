export const MISSING_ENTRY_POINT_MESSAGE =
  'This project has no Android entry point. Add the android-activity crate with its “native-activity” feature, and this function in src/lib.rs: #[unsafe(no_mangle)] fn android_main(app: android_activity::AndroidApp)';

/** Explanations of the build errors that only the Android target has. */
export const ANDROID_FAILURE_CAUSES = [
  {
    pattern:
      /symbol not found: (?:ANativeActivity_onCreate|android_main)|"native-activity" must be enabled/,
    getMessage: (): string => MISSING_ENTRY_POINT_MESSAGE,
  },
  {
    pattern: /failed to find tool "aarch64-linux-android/i,
    getMessage: (): string =>
      'A dependency compiles C or C++ for Android, which Peacrab cannot do. Look for a pure Rust feature of that crate, and use “native-activity” instead of “game-activity”.',
  },
  {
    // toolchain/android/newer_symbols.rs hides these symbols. The group is the symbol's name.
    pattern: /undefined hidden symbol: (?!_ZN|_R|anon\.)(\w+)\s/,
    getMessage: (symbolName: string): string =>
      `This app calls “${symbolName}”, which Android 11 does not have, so it would not start there. Turn off the feature that uses it, or look the function up at run time with dlsym.`,
  },
];
