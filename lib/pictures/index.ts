export { pickPictures, takePicture } from "./pick-pictures";
export { shrinkPictures } from "./shrink-pictures";
export { type PickedPicture, PictureError, type ShrunkPicture } from "./types";
export { useIncomingPictures } from "./use-incoming-pictures";
