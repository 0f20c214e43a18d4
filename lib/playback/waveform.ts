/**
 * Resamples `peaks` to `barCount` values from 0 to 1, relative to the loudest. Each bar takes the
 * maximum of its range, so that a short sound stays visible.
 */
export function resamplePeaks(peaks: readonly number[], barCount: number): number[] {
  const loudestPeak = Math.max(0, ...peaks);
  return Array.from({ length: barCount }, (_, barIndex) => {
    if (loudestPeak === 0) return 0;
    const start = Math.floor((barIndex * peaks.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((barIndex + 1) * peaks.length) / barCount));
    return Math.max(...peaks.slice(start, end)) / loudestPeak;
  });
}
