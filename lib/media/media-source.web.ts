import { apiClient, FILE_TRANSFER_TIMEOUT_MS } from "@/lib/api";

import type { MediaSource } from "./types";

const objectUrlsByPath = new Map<string, string>();

/** A browser's media elements cannot send a token, so the file is fetched into a blob URL. */
export async function loadMediaSource(apiPath: string): Promise<MediaSource> {
  let uri = objectUrlsByPath.get(apiPath);
  if (!uri) {
    const { data: blob } = await apiClient.get<Blob>(apiPath, {
      responseType: "blob",
      timeout: FILE_TRANSFER_TIMEOUT_MS,
    });
    uri = URL.createObjectURL(blob);
    objectUrlsByPath.set(apiPath, uri);
  }
  return { uri };
}

export async function clearMediaCache(): Promise<void> {
  objectUrlsByPath.forEach((uri) => URL.revokeObjectURL(uri));
  objectUrlsByPath.clear();
}
