import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { getLogoElements, LOGO_COLORS } from '@/theme/logo';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/images');
const LOGO_GRID_SIZE = 96;

/** Keeps the logo inside the circle that launchers never mask. */
const SAFE_ZONE_MARGIN = 24;

const IMAGES = [
  { name: 'icon', width: 1024, margin: 0, color: LOGO_COLORS.crab, background: LOGO_COLORS.tile },
  { name: 'adaptive-icon', width: 1024, margin: SAFE_ZONE_MARGIN, color: LOGO_COLORS.crab },
  { name: 'monochrome-icon', width: 1024, margin: SAFE_ZONE_MARGIN, color: '#ffffff' },
  { name: 'notification-icon', width: 96, margin: -8, color: '#ffffff' },
  { name: 'splash-icon', width: 1024, margin: 0, color: LOGO_COLORS.crab },
];

for (const { name, width, margin, color, background } of IMAGES) {
  const viewSize = LOGO_GRID_SIZE + 2 * margin;
  const viewBox = [-margin, -margin, viewSize, viewSize].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${getLogoElements(color)}</svg>`;
  const image = new Resvg(svg, { background, fitTo: { mode: 'width', value: width } }).render();
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.png`), image.asPng());
}
