import type { LocalFile } from "./types";

export async function appendFormFile(form: FormData, file: LocalFile): Promise<void> {
  const blob = await (await fetch(file.uri)).blob();
  form.append("file", new File([blob], file.name, { type: file.mimeType }));
}
