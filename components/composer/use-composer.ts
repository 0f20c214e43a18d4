import { useCallback, useRef, useState } from "react";

import { type PickedPicture, PictureError, usePastedPictures } from "@/lib/pictures";
import { playHaptic } from "@/lib/platform/haptics";
import { findDraftProblem, isDraftEmpty } from "@/lib/threads/draft-validation";
import {
  addDraftPictures,
  type DraftPicture,
  getDraft,
  removeDraftPictures,
} from "@/lib/threads/drafts";
import { type Destination, sendDraft } from "@/lib/threads/send-draft";

export type ComposerErrorCode = PictureError["code"] | "unknown";

export interface ComposerOptions {
  draftKey: string;
  /** Returns null to block the send, after showing why. */
  getDestination: () => Destination | null;
  onQueued?: () => void;
}

interface ComposerActions {
  errorCode: ComposerErrorCode | null;
  isSending: boolean;
  submitDraft: () => Promise<void>;
  addPictures: (choosePictures: () => Promise<PickedPicture[]>) => Promise<void>;
  removePicture: (picture: DraftPicture) => void;
}

function getErrorCode(error: unknown): ComposerErrorCode {
  return error instanceof PictureError ? error.code : "unknown";
}

export function useComposer({
  draftKey,
  getDestination,
  onQueued,
}: ComposerOptions): ComposerActions {
  const [errorCode, setErrorCode] = useState<ComposerErrorCode | null>(null);
  const [isSending, setIsSending] = useState(false);
  // State would let a second press through before the next render.
  const isSendingRef = useRef(false);

  const reportError = useCallback((error: unknown) => setErrorCode(getErrorCode(error)), []);
  const appendPictures = useCallback(
    (pictures: PickedPicture[]) => {
      setErrorCode(null);
      return addDraftPictures(draftKey, pictures).catch(reportError);
    },
    [draftKey, reportError],
  );
  usePastedPictures(appendPictures);

  async function submitDraft(): Promise<void> {
    const draft = getDraft(draftKey);
    if (isSendingRef.current || isDraftEmpty(draft)) return;
    const destination = findDraftProblem(draft) ? null : getDestination();
    if (!destination) return playHaptic("warning");

    isSendingRef.current = true;
    setIsSending(true);
    setErrorCode(null);
    try {
      await sendDraft(draftKey, destination);
      playHaptic("impact");
      onQueued?.();
    } catch (error) {
      reportError(error);
    } finally {
      isSendingRef.current = false;
      setIsSending(false);
    }
  }

  return {
    errorCode,
    isSending,
    submitDraft,
    addPictures: (choosePictures) => choosePictures().then(appendPictures, reportError),
    removePicture: (picture) => {
      setErrorCode(null);
      removeDraftPictures(draftKey, [picture]).catch(reportError);
    },
  };
}
