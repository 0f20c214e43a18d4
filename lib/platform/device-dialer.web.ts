export const CAN_OPEN_DEVICE_DIALER: boolean = false;

/** A browser cannot tell whether a `tel:` link opened a dialer, so this never reports success. */
export async function openDeviceDialer(digits: string): Promise<boolean> {
  const isTouchDevice = window.matchMedia("(pointer: coarse)").matches;
  if (isTouchDevice) window.open(`tel:${digits}`);
  return false;
}
