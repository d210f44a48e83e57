import { sortBy } from 'es-toolkit';

import { concatBytes, encodeUint16, encodeUint32 } from './bytes';
import { type ChunkType, encodeChunk, encodeStringPool, encodeTypedValue } from './resourceChunks';

const ANDROID_NAMESPACE = 'http://schemas.android.com/apk/res/android';
const NO_STRING = encodeUint32(0xffffffff);
const BOOLEAN_TRUE = 0xffffffff;
const ELEMENT_HEADER_SIZE = 20;
const ATTRIBUTE_SIZE = 20;

/** The attributes of the `android` namespace. Android finds them by resource id, not by name. */
const ATTRIBUTE_IDS = new Map([
  ['theme', 0x01010000],
  ['label', 0x01010001],
  ['icon', 0x01010002],
  ['name', 0x01010003],
  ['hasCode', 0x0101000c],
  ['debuggable', 0x0101000f],
  ['exported', 0x01010010],
  ['launchMode', 0x0101001d],
  ['screenOrientation', 0x0101001e],
  ['configChanges', 0x0101001f],
  ['minSdkVersion', 0x0101020c],
  ['versionCode', 0x0101021b],
  ['versionName', 0x0101021c],
  ['targetSdkVersion', 0x01010270],
  ['maxSdkVersion', 0x01010271],
  ['extractNativeLibs', 0x010104ea],
  ['enableOnBackInvokedCallback', 0x0101066c],
]);

/** A string is always stored as text, even one that looks like a number or `@string/name`. */
type AttributeValue = string | number | boolean | { resourceId: number };

export interface XmlElement {
  name: string;
  /** A name that is not in `ATTRIBUTE_IDS` has no namespace. */
  attributes?: Record<string, AttributeValue>;
  children?: XmlElement[];
}

/** Returns the index of `text` in `stringPool`, adding it when it is new. */
function internString(stringPool: string[], text: string): number {
  if (!stringPool.includes(text)) stringPool.push(text);
  return stringPool.indexOf(text);
}

function encodeStringReference(stringPool: string[], text: string): Uint8Array {
  return encodeUint32(internString(stringPool, text));
}

function encodeValue(stringPool: string[], value: AttributeValue): Uint8Array {
  switch (typeof value) {
    case 'string':
      return encodeTypedValue('string', internString(stringPool, value));
    case 'number':
      return encodeTypedValue('integer', value >>> 0);
    case 'boolean':
      return encodeTypedValue('boolean', value ? BOOLEAN_TRUE : 0);
    default:
      return encodeTypedValue('reference', value.resourceId);
  }
}

function encodeAttribute(stringPool: string[], name: string, value: AttributeValue): Uint8Array {
  return concatBytes(
    ATTRIBUTE_IDS.has(name) ? encodeStringReference(stringPool, ANDROID_NAMESPACE) : NO_STRING,
    encodeStringReference(stringPool, name),
    typeof value === 'string' ? encodeStringReference(stringPool, value) : NO_STRING,
    encodeValue(stringPool, value),
  );
}

function encodeNode(type: ChunkType, body: Uint8Array[]): Uint8Array {
  const lineNumber = encodeUint32(1);
  const comment = NO_STRING;
  return encodeChunk(type, [lineNumber, comment], body);
}

function encodeElement(stringPool: string[], element: XmlElement): Uint8Array {
  const { name, attributes = {}, children = [] } = element;
  const qualifiedName = [NO_STRING, encodeStringReference(stringPool, name)];
  // Android's attribute lookup assumes ascending resource ids.
  const sortedAttributes = sortBy(Object.entries(attributes), [
    ([attributeName]) => ATTRIBUTE_IDS.get(attributeName) ?? Infinity,
  ]);
  return concatBytes(
    encodeNode('xmlStartElement', [
      ...qualifiedName,
      encodeUint16(ELEMENT_HEADER_SIZE),
      encodeUint16(ATTRIBUTE_SIZE),
      encodeUint16(sortedAttributes.length),
      encodeUint16(0), // idIndex
      encodeUint16(0), // classIndex
      encodeUint16(0), // styleIndex
      ...sortedAttributes.map((attribute) => encodeAttribute(stringPool, ...attribute)),
    ]),
    ...children.map((child) => encodeElement(stringPool, child)),
    encodeNode('xmlEndElement', qualifiedName),
  );
}

export function encodeBinaryXml(root: XmlElement): Uint8Array {
  // Entry N of the resource map is the id of string N, so the attribute names come first.
  const stringPool = [...ATTRIBUTE_IDS.keys()];
  const namespace = ['android', ANDROID_NAMESPACE].map((text) =>
    encodeStringReference(stringPool, text),
  );
  const elements = encodeElement(stringPool, root);
  return encodeChunk(
    'xml',
    [],
    [
      encodeStringPool(stringPool),
      encodeChunk('xmlResourceMap', [], [...ATTRIBUTE_IDS.values()].map(encodeUint32)),
      encodeNode('xmlStartNamespace', namespace),
      elements,
      encodeNode('xmlEndNamespace', namespace),
    ],
  );
}
