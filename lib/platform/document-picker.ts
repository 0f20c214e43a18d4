import { getDocumentAsync } from "expo-document-picker";

import type { LocalFile } from "@/lib/media";

export interface PickedDocument extends LocalFile {
  /** Zero if the file's provider does not report a size. */
  byteCount: number;
}

/** Opens the system file picker. Resolves to null when the user cancels. */
export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType || "application/octet-stream",
    byteCount: asset.size ?? 0,
  };
}
