import type { PickedPicture } from "./types";

/** A phone's text field accepts only text, so pictures come from the picker or the camera. */
export function usePastedPictures(_onPictures: (pictures: PickedPicture[]) => void): void {}
