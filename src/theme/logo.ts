export const LOGO_COLORS = { crab: '#e58a3a', tile: '#211d1b' } as const;

/** SVG elements on a 96 by 96 grid: a round crab whose claws are a pair of braces. */
export function getLogoElements(color: string): string {
  const body = 'M48 39c12.5 0 21 7.5 21 18s-8.5 18-21 18-21-7.5-21-18 8.5-18 21-18z';
  const leftEye = 'M40.5 49a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7z';
  const rightEye = 'M55.5 49a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7z';
  const mouth = 'M43 61a5 4.5 0 0 0 10 0z';
  const claw = 'M29 21c-6 0-7 2-7 6s-1 6.5-6 6.5c5 0 6 2.5 6 6.5s1 6 7 6h4';
  const legs = 'M29 59l-9 1-3 4M32 67l-7 4-1 5';
  const limbs = `<path d="${claw}${legs}" fill="none" stroke="${color}" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>`;
  return [
    `<path d="${body}${leftEye}${rightEye}${mouth}" fill="${color}" fill-rule="evenodd"/>`,
    limbs,
    `<g transform="matrix(-1 0 0 1 96 0)">${limbs}</g>`,
  ].join('');
}
