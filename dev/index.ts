import { createSystemNotifications } from "@/lib/platform/notifications";
import { createSystemCallScreen } from "@/lib/platform/system-call-screen";
import { createTokenStorage } from "@/lib/platform/token-storage";
import { registerApp } from "@/lib/register-app";

import { getDevServerUrl } from "./server-url";
import { createSilentCallAudio } from "./silent-call-audio";

registerApp({
  serverUrl: getDevServerUrl(),
  callAudio: createSilentCallAudio(),
  notifications: createSystemNotifications(),
  systemCallScreen: createSystemCallScreen(),
  tokenStorage: createTokenStorage(),
});
