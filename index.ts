import { getReleaseServerUrl } from "@/lib/config/server-url";
import { createAddressBook } from "@/lib/platform/address-book";
import { createCallAudio } from "@/lib/platform/call-audio";
import { createSystemNotifications } from "@/lib/platform/notifications";
import { createSystemCallScreen } from "@/lib/platform/system-call-screen";
import { createTokenStorage } from "@/lib/platform/token-storage";
import { registerApp } from "@/lib/register-app";

registerApp({
  serverUrl: getReleaseServerUrl(),
  addressBook: createAddressBook(),
  callAudio: createCallAudio(),
  notifications: createSystemNotifications(),
  systemCallScreen: createSystemCallScreen(),
  tokenStorage: createTokenStorage(),
});
