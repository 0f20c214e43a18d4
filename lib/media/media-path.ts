export function getMediaPath(key: string): string {
  return `/media/${encodeURIComponent(key)}`;
}
