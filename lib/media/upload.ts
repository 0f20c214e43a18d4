import { apiClient, FILE_TRANSFER_TIMEOUT_MS } from "@/lib/api";

import { appendFormFile } from "./form-file";
import type { LocalFile } from "./types";

interface UploadOptions {
  /** The other parts of the multipart body. */
  fields?: Record<string, string>;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** POSTs `file` to `path` as the multipart part `file` and returns the JSON response. */
export async function uploadFile<Body>(
  path: string,
  file: LocalFile,
  { fields = {}, onProgress, signal }: UploadOptions = {},
): Promise<Body> {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  await appendFormFile(form, file);
  const response = await apiClient.post<Body>(path, form, {
    // Android rejects a multipart body under axios's default type; a browser adds the boundary.
    headers: { "Content-Type": "multipart/form-data" },
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
    signal,
  });
  return response.data;
}

/** Stores `file` on the server and returns its media key. */
export async function uploadMedia(file: LocalFile, options?: UploadOptions): Promise<string> {
  const { key } = await uploadFile<{ key: string }>("/media", file, options);
  return key;
}
