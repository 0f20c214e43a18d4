import { i18n } from "@/lib/i18n";

import type { Call } from "./types";

/** The transcript fields that a call and its voicemail have in common. */
export type Transcribed = Pick<Call, "transcript" | "transcriptState" | "transcriptSegments">;

/** The transcript, or its state in words. Null if none was requested. */
export function describeTranscript({ transcript, transcriptState }: Transcribed): string | null {
  if (transcriptState === "none") return null;
  if (transcriptState === "ready") return transcript || i18n.t("calls:transcript.empty");
  return i18n.t(`calls:transcript.${transcriptState}`);
}
