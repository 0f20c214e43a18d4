export { openDownload } from "./download";
export { getMediaPath } from "./media-path";
export { clearMediaCache, loadMediaSource } from "./media-source";
export type { LocalFile } from "./types";
export { uploadFile, uploadMedia } from "./upload";
export { useMediaSource } from "./use-media-source";
