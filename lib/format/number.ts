const COUNT_FORMAT = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });

/** "12,480" */
export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** "80%" for 176 of 221. `total` must not be 0. */
export function formatPercent(part: number, total: number): string {
  return `${Math.round((100 * part) / total)}%`;
}
