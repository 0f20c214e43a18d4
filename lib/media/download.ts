import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { apiClient, FILE_TRANSFER_TIMEOUT_MS } from "@/lib/api";

import type { Download } from "./types";

/** An attachment's name comes from its sender, so it must not be read as a path. */
function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[^\p{L}\p{N}._-]+/gu, "-").replace(/^\.+/, "") || "file";
}

/** Downloads a file and opens the system sheet, from which it can be viewed, saved or shared. */
export async function openDownload({ path, params, fileName, mimeType }: Download): Promise<void> {
  const { data } = await apiClient.get<ArrayBuffer>(path, {
    params,
    responseType: "arraybuffer",
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  // Only the latest download is kept, so customers' files do not accumulate on the device.
  const directory = new Directory(Paths.cache, "downloads");
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, sanitizeFileName(fileName));
  file.create();
  file.write(new Uint8Array(data));
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
