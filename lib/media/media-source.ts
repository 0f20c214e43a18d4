import { Image } from "expo-image";

import { getApiUrl, getAuthHeaders } from "@/lib/api";

import type { MediaSource } from "./types";

/** Native players and image views stream the file themselves, with the token as a header. */
export async function loadMediaSource(apiPath: string): Promise<MediaSource> {
  return { uri: getApiUrl(apiPath), headers: getAuthHeaders() };
}

export async function clearMediaCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
