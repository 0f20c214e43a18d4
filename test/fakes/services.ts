import { createFakeAddressBook } from "@/dev/fake-address-book";
import { createSilentCallAudio } from "@/dev/silent-call-audio";
import type { TokenStorage } from "@/lib/platform/token-storage-types";
import type { Services } from "@/lib/services";

import { createFakeNotifications } from "./notifications";
import { createFakeSystemCallScreen } from "./system-call-screen";

export function createFakeTokenStorage(initialToken: string | null = null): TokenStorage {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    serverUrl: "http://127.0.0.1:8000",
    addressBook: createFakeAddressBook([]),
    callAudio: createSilentCallAudio(),
    notifications: createFakeNotifications(),
    systemCallScreen: createFakeSystemCallScreen(),
    tokenStorage: createFakeTokenStorage(),
    ...overrides,
  };
}
