import type { ReactElement } from "react";

import { FieldError } from "@/components/ui/field-error";
import { usePlayback } from "@/lib/playback/use-playback";

import { Waveform, type AudioTrack } from "./waveform";

/** The waveform that a row reveals once its `PlayButton` has been pressed. */
export function InlinePlayer(track: AudioTrack): ReactElement | null {
  const { isSelected, errorMessage } = usePlayback(track.source);
  if (!isSelected) return null;
  return errorMessage ? <FieldError message={errorMessage} /> : <Waveform {...track} />;
}
