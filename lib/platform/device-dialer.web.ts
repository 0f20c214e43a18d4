/** A touch screen is a browser's only sign that it runs on a phone. */
export function canOpenDeviceDialer(): boolean {
  return window.matchMedia("(pointer: coarse)").matches;
}

/** A browser cannot tell whether a `tel:` link opened a dialer, so this never reports success. */
export async function openDeviceDialer(digits: string): Promise<boolean> {
  if (canOpenDeviceDialer()) window.open(`tel:${digits}`);
  return false;
}
