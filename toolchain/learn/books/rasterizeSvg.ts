import { type RenderedImage, Resvg } from '@resvg/resvg-js';

import type { Figure } from '@/lib/markdown/tokens';

/** Pixels per dp on the highest-density common phones. */
const PIXEL_RATIO = 3;

/** The app's own typeface, so that the result does not depend on this computer's fonts. */
const FONT_OPTIONS = {
  loadSystemFonts: false,
  fontFiles: [
    require.resolve('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
  ],
  defaultFontFamily: 'IBM Plex Sans',
  serifFamily: 'IBM Plex Sans',
};

/** Graphviz sized the boxes for Times, which is this much narrower. */
const FONT_SIZE_FACTOR = 0.88;

/** Scales a diagram's text to about the font size of the page. */
const DP_PER_GRAPH_UNIT = 1.2;

/** The width in dp of an SVG that is not a diagram. Only the mascot images are such. */
const DRAWING_WIDTH = 96;

/** Sets each pixel's opacity to its darkness, and lightens gray fills to keep text legible. */
const LINE_ART_FILTER = `<filter id="line-art" color-interpolation-filters="sRGB">
  <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  -1 0 0 1 0"/>
  <feComponentTransfer><feFuncA type="gamma" exponent="1.5"/></feComponentTransfer>
</filter>`;

const BYTES_PER_PIXEL = 4;
const WHITE = 255;

export interface RasterizedSvg {
  png: Uint8Array;
  figure: Figure;
}

/** Returns the bounds of the pixels that are not white. Many diagrams have wide, uneven margins. */
function findContentBounds({
  pixels,
  width,
  height,
}: RenderedImage): Record<'x' | 'y' | 'width' | 'height', number> {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[(y * width + x) * BYTES_PER_PIXEL] === WHITE) continue;
      [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x), y];
    }
  }
  return { x: left, y: top, width: right - left + 1, height: bottom - top + 1 };
}

function rasterizeDiagram(svg: string, graphScale: number): RasterizedSvg {
  const [viewBox, viewBoxWidth] = /viewBox="\S+ \S+ (\S+) \S+"/.exec(svg) ?? [];
  const graphWidth = Number(viewBoxWidth) / graphScale;
  const source = svg
    // The original's size is meant for a web page, and can be a percentage.
    .replace(/<svg[^>]*>/, `<svg xmlns="http://www.w3.org/2000/svg" ${viewBox}>`)
    .replace(/(?<=font-size=")[\d.]+/g, (size) => String(Number(size) * FONT_SIZE_FACTOR));
  const image = new Resvg(source, {
    font: FONT_OPTIONS,
    background: 'white',
    fitTo: { mode: 'width', value: Math.round(graphWidth * DP_PER_GRAPH_UNIT * PIXEL_RATIO) },
  }).render();
  const { x, y, width, height } = findContentBounds(image);
  const mask = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}">
    ${LINE_ART_FILTER}
    <image width="${image.width}" height="${image.height}" filter="url(#line-art)"
      href="data:image/png;base64,${image.asPng().toString('base64')}"/>
  </svg>`;
  return {
    png: new Resvg(mask, { font: FONT_OPTIONS }).render().asPng(),
    figure: { width: width / PIXEL_RATIO, height: height / PIXEL_RATIO, isLineArt: true },
  };
}

/** The books' diagrams are Graphviz's, in black and gray. They become line art. */
export function rasterizeSvg(svg: string): RasterizedSvg {
  const graphScale = /class="graph" transform="scale\(([\d.]+)/.exec(svg)?.[1];
  if (graphScale !== undefined) return rasterizeDiagram(svg, Number(graphScale));
  const fitTo = { mode: 'width', value: DRAWING_WIDTH * PIXEL_RATIO } as const;
  const image = new Resvg(svg, { font: FONT_OPTIONS, fitTo }).render();
  const figure = { width: DRAWING_WIDTH, height: image.height / PIXEL_RATIO, isLineArt: false };
  return { png: image.asPng(), figure };
}
