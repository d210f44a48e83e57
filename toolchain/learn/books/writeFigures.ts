import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join, parse } from 'node:path';

import { imageDimensionsFromData } from 'image-dimensions';

import { type Figure, listSpans } from '@/lib/markdown/tokens';

import type { ConvertedBook } from './ConvertedBook';
import { rasterizeSvg } from './rasterizeSvg';

/** In dp. A taller screenshot would fill a phone's screen and look like the app's own UI. */
const MAX_SCREENSHOT_HEIGHT = 480;

async function convertImage(path: string): Promise<{ png: Uint8Array; figure: Figure }> {
  const bytes = await readFile(path);
  if (path.endsWith('.svg')) return rasterizeSvg(bytes.toString());
  const header = imageDimensionsFromData(bytes);
  if (header?.type !== 'png') throw new Error(`Figure is neither SVG nor PNG: path=${path}`);
  const height = Math.min(header.height, MAX_SCREENSHOT_HEIGHT);
  const width = (header.width * height) / header.height;
  return { png: bytes, figure: { width, height, isLineArt: false } };
}

/**
 * Writes each image of `book` as a PNG below `outputDirectory`. Its token gets its size, and an
 * `href` relative to that directory.
 */
export async function writeFigures(
  { bookId, pages }: ConvertedBook,
  sourceDirectory: string,
  outputDirectory: string,
): Promise<void> {
  for (const { path, content } of pages) {
    for (const image of listSpans(content.blocks).filter((span) => span.type === 'image')) {
      const { png, figure } = await convertImage(join(sourceDirectory, dirname(path), image.href));
      image.href = `${bookId}/figures/${parse(image.href).name}.png`;
      image.figure = figure;
      await mkdir(join(outputDirectory, dirname(image.href)), { recursive: true });
      await writeFile(join(outputDirectory, image.href), png);
    }
  }
}
