import { getDocumentAsync } from "expo-document-picker";

import type { LocalFile } from "@/lib/media";

/** Opens the system file picker for audio. Resolves to null when the user cancels. */
export async function pickAudioFile(): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: "audio/*" });
  const asset = assets?.[0];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? "application/octet-stream",
  };
}
