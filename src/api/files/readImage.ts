import { fromByteArray } from 'base64-js';
import { imageDimensionsFromData } from 'image-dimensions';

import type { FileSystemService } from '@/services/FileSystemService';

/** The bytes are encoded on the JavaScript thread, which a larger file would block for too long. */
const MAX_IMAGE_SIZE_BYTES = 3 * 1024 * 1024;

/** Android refuses to draw a bitmap of more than 100 MB, and each pixel takes 4 bytes. */
const MAX_PIXEL_COUNT = 16_000_000;

export interface LoadedImage {
  uri: string;
  width: number;
  height: number;
}

/** Resolves to null for a file that is missing, too large or not a bitmap. */
export async function readImage(
  fileSystem: FileSystemService,
  path: string,
): Promise<LoadedImage | null> {
  const fileInfo = await fileSystem.getFileInfo(path);
  if (fileInfo?.kind !== 'file' || fileInfo.sizeBytes > MAX_IMAGE_SIZE_BYTES) return null;
  const bytes = await fileSystem.readFile(path);
  const header = imageDimensionsFromData(bytes);
  if (header === undefined) return null;
  const { type, width, height } = header;
  if (width * height === 0 || width * height > MAX_PIXEL_COUNT) return null;
  return { uri: `data:image/${type};base64,${fromByteArray(bytes)}`, width, height };
}
