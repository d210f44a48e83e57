const CUBE_START_INDEX = 16;
const CUBE_SIZE = 6;
const GRAY_START_INDEX = 232;

function getCubeIntensity(coordinate: number): number {
  return coordinate === 0 ? 0 : 55 + 40 * coordinate;
}

/** Looks `index` up in xterm's 256 colors: the theme's 16, a 6 by 6 by 6 cube, and 24 grays. */
export function getPaletteColor(index: number, themeColors: readonly string[]): string {
  const themeColor = themeColors[index];
  if (themeColor !== undefined) return themeColor;
  if (index >= GRAY_START_INDEX) {
    const intensity = 8 + 10 * (index - GRAY_START_INDEX);
    return `rgb(${intensity}, ${intensity}, ${intensity})`;
  }
  const intensities = [CUBE_SIZE ** 2, CUBE_SIZE, 1].map((stride) =>
    getCubeIntensity(Math.floor((index - CUBE_START_INDEX) / stride) % CUBE_SIZE),
  );
  return `rgb(${intensities.join(', ')})`;
}
