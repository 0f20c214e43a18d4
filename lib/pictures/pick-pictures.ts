import { randomUUID } from "expo-crypto";
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { type PickedPicture, PictureError } from "./types";

function convertResult(result: ImagePickerResult): PickedPicture[] {
  return (result.assets ?? []).map(({ uri }) => ({ id: randomUUID(), uri }));
}

/** Opens the system's photo picker, which needs no permission. Cancelling gives an empty list. */
export async function pickPictures(): Promise<PickedPicture[]> {
  return convertResult(
    await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
    }),
  );
}

export async function takePicture(): Promise<PickedPicture[]> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new PictureError("camera_permission_denied", "Camera permission is denied");
  return convertResult(await launchCameraAsync({ mediaTypes: "images" }));
}
