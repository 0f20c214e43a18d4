import type { TokenStorage } from "./token-storage-types";

const TOKEN_KEY = "session-token";

export function createTokenStorage(): TokenStorage {
  return {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  };
}
