import type { LocalFile } from "./types";

export async function appendFormFile(form: FormData, file: LocalFile): Promise<void> {
  // React Native reads a part of this shape from disk; the DOM's types do not describe it.
  const part = { uri: file.uri, name: file.name, type: file.mimeType };
  form.append("file", part as unknown as Blob);
}
