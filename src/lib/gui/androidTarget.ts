/** The compile target of GUI projects. Other projects compile for the toolchain's own glibc. */
export const ANDROID_TARGET = 'aarch64-linux-android';

/** The largest page size of an Android kernel. Segments and APK entries are aligned to it. */
export const ANDROID_PAGE_SIZE = 16_384;

/** The platform libraries that every app links. The toolchain holds an empty stub of each. */
export const PLATFORM_LIBRARIES = [
  'c',
  'm',
  'dl',
  'log',
  'android',
  'nativewindow',
  'EGL',
  'GLESv2',
  'GLESv3',
  'vulkan',
  'jnigraphics',
  'aaudio',
  'OpenSLES',
  'mediandk',
  'z',
];

/** The name under which both rustup and the bundled toolchain provide lld. */
export const ANDROID_LINKER = 'rust-lld';

/** Relative to rustc's sysroot. */
export const ANDROID_LIBRARY_DIRECTORY = `lib/rustlib/${ANDROID_TARGET}/lib`;

export const STARTUP_OBJECT_NAME = 'startup.o';

const LINKER_ARGS = [
  // The stubs are beside the standard library. On a phone, /usr maps into the toolchain.
  `-L/usr/${ANDROID_LIBRARY_DIRECTORY}`,
  `-l:${STARTUP_OBJECT_NAME}`,
  `-zmax-page-size=${ANDROID_PAGE_SIZE}`,
  `-zcommon-page-size=${ANDROID_PAGE_SIZE}`,
  // The start-up object registers exit and fork handlers that cannot be unregistered.
  '-znodelete',
  // An empty stub resolves no symbol, so --as-needed would drop its DT_NEEDED entry.
  '--no-as-needed',
  ...PLATFORM_LIBRARIES.map((name) => `-l${name}`),
];

/** Makes cargo link for `ANDROID_TARGET`. It has no effect on other targets. */
export const ANDROID_TARGET_ENVIRONMENT = {
  CARGO_TARGET_AARCH64_LINUX_ANDROID_LINKER: ANDROID_LINKER,
  CARGO_TARGET_AARCH64_LINUX_ANDROID_RUSTFLAGS: LINKER_ARGS.map((arg) => `-Clink-arg=${arg}`).join(
    ' ',
  ),
};
