import { apiClient, FILE_TRANSFER_TIMEOUT_MS } from "@/lib/api";

import type { Download } from "./types";

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Saves a file through the browser's downloads. */
export async function openDownload({ path, params, fileName }: Download): Promise<void> {
  const { data } = await apiClient.get<ArrayBuffer>(path, {
    params,
    responseType: "arraybuffer",
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  const link = document.createElement("a");
  // A blob URL has the app's origin, so it gets a type that no browser renders as a page.
  link.href = URL.createObjectURL(new Blob([data], { type: "application/octet-stream" }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}
