import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useShallow } from "zustand/react/shallow";

import {
  getSourceId,
  type PlaybackSource,
  type PlaybackStatus,
  stopPlayback,
  usePlaybackStore,
} from "./playback-store";

interface Playback {
  /** Whether the player holds this source, even if it is paused or has finished. */
  isSelected: boolean;
  status: PlaybackStatus;
  errorMessage: string | null;
}

/** Excludes the position, so that a component does not render on every status update. */
export function usePlayback(source: PlaybackSource): Playback {
  const sourceId = getSourceId(source);
  return usePlaybackStore(
    useShallow(({ sourceId: selectedId, status, errorMessage }): Playback =>
      selectedId === sourceId
        ? { isSelected: true, status, errorMessage }
        : { isSelected: false, status: "idle", errorMessage: null },
    ),
  );
}

export function usePlaybackPosition(source: PlaybackSource): number {
  const sourceId = getSourceId(source);
  return usePlaybackStore((state) => (state.sourceId === sourceId ? state.positionSec : 0));
}

/** Stops `source` when its controls disappear: its screen loses focus, or its row is recycled. */
export function useStopPlaybackOnBlur(source: PlaybackSource): void {
  const sourceId = getSourceId(source);
  useFocusEffect(
    useCallback(
      () => () => {
        if (usePlaybackStore.getState().sourceId === sourceId) stopPlayback();
      },
      [sourceId],
    ),
  );
}
