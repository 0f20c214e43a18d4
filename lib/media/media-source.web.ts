import { apiClient, FILE_TRANSFER_TIMEOUT_MS } from "@/lib/api";

import { getMediaPath } from "./media-path";
import type { MediaSource } from "./types";

const objectUrlsByKey = new Map<string, string>();

/** A browser's media elements cannot send a token, so the file is fetched into a blob URL. */
export async function loadMediaSource(key: string): Promise<MediaSource> {
  let uri = objectUrlsByKey.get(key);
  if (!uri) {
    const { data: blob } = await apiClient.get<Blob>(getMediaPath(key), {
      responseType: "blob",
      timeout: FILE_TRANSFER_TIMEOUT_MS,
    });
    uri = URL.createObjectURL(blob);
    objectUrlsByKey.set(key, uri);
  }
  return { uri };
}

export async function clearMediaCache(): Promise<void> {
  objectUrlsByKey.forEach((uri) => URL.revokeObjectURL(uri));
  objectUrlsByKey.clear();
}
