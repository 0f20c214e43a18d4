import { useMutation } from "@tanstack/react-query";

import { getMediaPath, openDownload } from "@/lib/media";
import type { Attachment } from "@/lib/threads/types";

/** Passes an attachment of any type to the system, to be viewed, saved or shared. */
export function useOpenAttachment() {
  return useMutation({
    mutationFn: ({ key, filename, mime }: Attachment) =>
      openDownload({ path: getMediaPath(key), fileName: filename || key, mimeType: mime }),
  });
}
