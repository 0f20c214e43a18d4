import { getReleaseServerUrl } from "@/lib/config/server-url";
import { createCallAudio } from "@/lib/platform/call-audio";
import { createTokenStorage } from "@/lib/platform/token-storage";
import { registerApp } from "@/lib/register-app";

registerApp({
  serverUrl: getReleaseServerUrl(),
  callAudio: createCallAudio(),
  tokenStorage: createTokenStorage(),
});
