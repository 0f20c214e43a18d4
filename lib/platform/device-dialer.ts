import * as Linking from "expo-linking";

export function canOpenDeviceDialer(): boolean {
  return true;
}

/** Opens the device's own dialer. Resolves with false if there is none, as on most tablets. */
export function openDeviceDialer(digits: string): Promise<boolean> {
  return Linking.openURL(`tel:${digits}`).catch(() => false);
}
