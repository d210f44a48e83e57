import { concatBytes, encodeUint16, encodeUint32 } from './bytes';
import { encodeChunk, encodeStringPool, encodeTypedValue, encodeUtf16 } from './resourceChunks';

const APP_PACKAGE_ID = 0x7f;
const MIPMAP_TYPE_ID = 1;
const PACKAGE_NAME_LENGTH = 128;
const PACKAGE_HEADER_SIZE = 288;
const TYPE_HEADER_SIZE = 84;
const ENTRY_HEADER_SIZE = 8;
const CONFIGURATION_SIZE = 64;
const CONFIGURATION_DENSITY_OFFSET = 14;

/** The highest density, so that Android only ever scales the icon down. */
const XXXHDPI_DENSITY = 640;

export const ICON_ENTRY_NAME = 'res/mipmap-xxxhdpi/icon.png';
export const ICON_RESOURCE_ID = (APP_PACKAGE_ID << 24) | (MIPMAP_TYPE_ID << 16);

function encodeConfiguration(): Uint8Array {
  const configuration = new Uint8Array(CONFIGURATION_SIZE);
  configuration.set(encodeUint32(CONFIGURATION_SIZE));
  configuration.set(encodeUint16(XXXHDPI_DENSITY), CONFIGURATION_DENSITY_OFFSET);
  return configuration;
}

function encodeMipmapType(): Uint8Array {
  const typeId = encodeUint32(MIPMAP_TYPE_ID);
  const entryCount = encodeUint32(1);
  return concatBytes(
    encodeChunk('tableTypeSpec', [typeId, entryCount], [encodeUint32(0)]),
    encodeChunk(
      'tableType',
      [typeId, entryCount, encodeUint32(TYPE_HEADER_SIZE + 4), encodeConfiguration()],
      [
        encodeUint32(0), // offset of the entry
        encodeUint16(ENTRY_HEADER_SIZE),
        encodeUint16(0), // flags
        encodeUint32(0), // index of the entry's name
        encodeTypedValue('string', 0),
      ],
    ),
  );
}

/** Encodes a `resources.arsc` whose only resource is the icon. */
export function encodeResourceTable(packageId: string): Uint8Array {
  const typeNames = encodeStringPool(['mipmap']);
  const packageName = packageId.slice(0, PACKAGE_NAME_LENGTH - 1).padEnd(PACKAGE_NAME_LENGTH, '\0');
  const packageChunk = encodeChunk(
    'tablePackage',
    [
      encodeUint32(APP_PACKAGE_ID),
      encodeUtf16(packageName),
      encodeUint32(PACKAGE_HEADER_SIZE), // typeStrings
      encodeUint32(0), // lastPublicType
      encodeUint32(PACKAGE_HEADER_SIZE + typeNames.length), // keyStrings
      encodeUint32(0), // lastPublicKey
      encodeUint32(0), // typeIdOffset
    ],
    [typeNames, encodeStringPool(['icon']), encodeMipmapType()],
  );
  const packageCount = encodeUint32(1);
  return encodeChunk('table', [packageCount], [encodeStringPool([ICON_ENTRY_NAME]), packageChunk]);
}
