export { pickPictures, takePicture } from "./pick-pictures";
export { shrinkPictures } from "./shrink-pictures";
export { type PickedPicture, PictureError, type ShrunkPicture } from "./types";
export { usePastedPictures } from "./use-pasted-pictures";
