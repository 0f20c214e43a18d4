import * as SecureStore from "expo-secure-store";

import { createTokenStorage } from "./token-storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test("the token is stored so that a locked phone can read it", async () => {
  await createTokenStorage().writeToken("token-1");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session-token", "token-1", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
