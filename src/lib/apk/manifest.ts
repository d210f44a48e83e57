import type { AndroidMetadata } from '../gui/androidMetadata';
import { type Orientation, ORIENTATION_CODES } from '../gui/orientation';
import { getVersionCode, type PackageFormValues } from '../model/packageOptions';
import { encodeBinaryXml, type XmlElement } from './binaryXml';
import { ICON_RESOURCE_ID } from './resourceTable';

/** Android 11 is the first whose libc exports the unwinder that Rust panics need. */
const MIN_SDK_VERSION = 30;
const TARGET_SDK_VERSION = 36;

/** `@android:style/Theme.DeviceDefault.NoActionBar` */
const THEME_RESOURCE_ID = 0x01030129;

// winit runs one event loop per process, so Android must never create a second activity in it.
const SINGLE_TASK_LAUNCH_MODE = 2;
const ALL_CONFIG_CHANGES = 0xd000ffff;

/** NativeActivity loads the library named `main` unless its metadata names another. */
export const LIBRARY_ENTRY_NAME = 'lib/arm64-v8a/libmain.so';

interface ManifestContents extends Pick<AndroidMetadata, 'maxSdkVersions'> {
  options: PackageFormValues;
  hasIcon: boolean;
}

function createActivityElement(orientation: Orientation): XmlElement {
  return {
    name: 'activity',
    attributes: {
      name: 'android.app.NativeActivity',
      exported: true,
      launchMode: SINGLE_TASK_LAUNCH_MODE,
      configChanges: ALL_CONFIG_CHANGES,
      screenOrientation: ORIENTATION_CODES[orientation],
    },
    children: [
      {
        name: 'intent-filter',
        children: [
          { name: 'action', attributes: { name: 'android.intent.action.MAIN' } },
          { name: 'category', attributes: { name: 'android.intent.category.LAUNCHER' } },
        ],
      },
    ],
  };
}

function createPermissionElement(name: string, maxSdkVersion: number | undefined): XmlElement {
  return {
    name: 'uses-permission',
    attributes: { name, ...(maxSdkVersion !== undefined && { maxSdkVersion }) },
  };
}

export function encodeManifest({ options, maxSdkVersions, hasIcon }: ManifestContents): Uint8Array {
  const { label, packageId, version, variant, orientation, permissions } = options;
  return encodeBinaryXml({
    name: 'manifest',
    attributes: { package: packageId, versionCode: getVersionCode(version), versionName: version },
    children: [
      {
        name: 'uses-sdk',
        attributes: { minSdkVersion: MIN_SDK_VERSION, targetSdkVersion: TARGET_SDK_VERSION },
      },
      ...permissions.map((name) => createPermissionElement(name, maxSdkVersions[name])),
      {
        name: 'application',
        attributes: {
          label,
          ...(hasIcon && { icon: { resourceId: ICON_RESOURCE_ID } }),
          theme: { resourceId: THEME_RESOURCE_ID },
          debuggable: variant === 'debug',
          hasCode: false,
          extractNativeLibs: false,
          // From API level 36, Android otherwise sends no key event for Back.
          enableOnBackInvokedCallback: false,
        },
        children: [createActivityElement(orientation)],
      },
    ],
  });
}
