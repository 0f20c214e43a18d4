import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { getMediaPath } from "./media-path";
import { loadMediaSource } from "./media-source";
import type { MediaSource } from "./types";

/** The authenticated source of a stored file. Nothing is loaded while `key` is null. */
export function useMediaSource(key: string | null): UseQueryResult<MediaSource> {
  return useQuery({
    queryKey: ["media-source", key],
    queryFn: key === null ? skipToken : () => loadMediaSource(getMediaPath(key)),
    // A stored file never changes, so only a failed load is tried again.
    staleTime: (query) => (query.state.data ? "static" : 0),
    refetchInterval: false,
    // A source holds the token on phones and a short-lived blob URL on the web.
    meta: { persist: false },
  });
}
