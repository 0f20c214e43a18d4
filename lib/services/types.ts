import type { AddressBook } from "@/lib/platform/address-book-types";
import type { CallAudio } from "@/lib/platform/call-audio-types";
import type { SystemNotifications } from "@/lib/platform/notifications-types";
import type { SystemCallScreen } from "@/lib/platform/system-call-screen-types";
import type { TokenStorage } from "@/lib/platform/token-storage-types";

/** What an entry point supplies to the app. */
export interface Services {
  /** The server's origin, without `/api`. */
  serverUrl: string;
  /** Null in a browser. */
  addressBook: AddressBook | null;
  callAudio: CallAudio;
  notifications: SystemNotifications;
  systemCallScreen: SystemCallScreen;
  tokenStorage: TokenStorage;
}
