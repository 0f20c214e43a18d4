import { createAddressBook } from "@/lib/platform/address-book";
import { createSystemNotifications } from "@/lib/platform/notifications";
import { createSystemCallScreen } from "@/lib/platform/system-call-screen";
import { createTokenStorage } from "@/lib/platform/token-storage";
import { registerApp } from "@/lib/register-app";

import { createBrowserAddressBook } from "./fake-address-book";
import { getDevServerUrl } from "./server-url";
import { createSilentCallAudio } from "./silent-call-audio";

registerApp({
  serverUrl: getDevServerUrl(),
  addressBook: createAddressBook() ?? createBrowserAddressBook(),
  callAudio: createSilentCallAudio(),
  notifications: createSystemNotifications(),
  systemCallScreen: createSystemCallScreen(),
  tokenStorage: createTokenStorage(),
});
