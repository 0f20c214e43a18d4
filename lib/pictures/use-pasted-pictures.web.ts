import { randomUUID } from "expo-crypto";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import type { PickedPicture } from "./types";

function readPictures(transfer: DataTransfer | null): PickedPicture[] {
  return Array.from(transfer?.files ?? [])
    .filter((file) => file.type.startsWith("image/"))
    .map((file) => ({ id: randomUUID(), uri: URL.createObjectURL(file) }));
}

/** Without this, the browser leaves the app to display a dropped file. */
function acceptFileDrag(event: DragEvent): void {
  if (event.dataTransfer?.types.includes("Files")) event.preventDefault();
}

/** Reports the pictures that are pasted into or dropped on the focused screen. */
export function usePastedPictures(onPictures: (pictures: PickedPicture[]) => void): void {
  useFocusEffect(
    useCallback(() => {
      function handlePaste(event: ClipboardEvent): void {
        const pictures = readPictures(event.clipboardData);
        if (pictures.length > 0) onPictures(pictures);
      }
      function handleDrop(event: DragEvent): void {
        acceptFileDrag(event);
        const pictures = readPictures(event.dataTransfer);
        if (pictures.length > 0) onPictures(pictures);
      }
      const controller = new AbortController();
      const options = { signal: controller.signal };
      document.addEventListener("paste", handlePaste, options);
      document.addEventListener("dragover", acceptFileDrag, options);
      document.addEventListener("drop", handleDrop, options);
      return () => controller.abort();
    }, [onPictures]),
  );
}
