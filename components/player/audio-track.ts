import type { Schemas } from "@/lib/api";

import type { AudioTrack } from "./waveform";

export function buildAudioTrack({
  mediaKey,
  durationSec,
  peaks,
}: Schemas["Recording"]): AudioTrack {
  return { source: { mediaKey }, durationSec, peaks };
}
