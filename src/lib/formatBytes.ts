const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'] as const;
const UNIT_FACTOR = 1024;

/** Formats a size for display, such as `512 B`, `1.5 GB` or `120 MB`. */
export function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unit: string = UNITS[0];
  for (const largerUnit of UNITS.slice(1)) {
    if (value < UNIT_FACTOR) break;
    value /= UNIT_FACTOR;
    unit = largerUnit;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${unit}`;
}
