import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

import { MAX_ATTACHMENT_BYTES, TARGET_ATTACHMENT_BYTES } from "@/constants/message-limits";

import { getFileSize } from "./file-size";
import { type PickedPicture, PictureError, type ShrunkPicture } from "./types";

interface Encoding {
  maxSide: number;
  quality: number;
}

const BEST_ENCODING: Encoding = { maxSide: 1_600, quality: 0.8 };
/** The last one is the lowest at which a label or a serial number is still legible. */
const SMALLER_ENCODINGS: Encoding[] = [
  { maxSide: 1_280, quality: 0.7 },
  { maxSide: 1_024, quality: 0.6 },
  { maxSide: 800, quality: 0.55 },
];

/** Encoding from pixels leaves all metadata behind, the location included. */
async function encodeImage(image: ImageRef, encoding: Encoding): Promise<ShrunkPicture> {
  const context = ImageManipulator.manipulate(image);
  if (Math.max(image.width, image.height) > encoding.maxSide) {
    context.resize(
      image.width >= image.height ? { width: encoding.maxSide } : { height: encoding.maxSide },
    );
  }
  const resizedImage = await context.renderAsync();
  const { uri, width, height } = await resizedImage.saveAsync({
    format: SaveFormat.JPEG,
    compress: encoding.quality,
  });
  resizedImage.release();
  context.release();
  return { uri, width, height, bytes: await getFileSize(uri) };
}

async function shrinkPicture(uri: string, targetBytes: number): Promise<ShrunkPicture> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    let picture = await encodeImage(image, BEST_ENCODING);
    for (const encoding of SMALLER_ENCODINGS) {
      if (picture.bytes > targetBytes) picture = await encodeImage(image, encoding);
    }
    image.release();
    return picture;
  } catch (cause) {
    throw new PictureError("picture_unreadable", `Cannot decode the picture at ${uri}`, { cause });
  } finally {
    context.release();
  }
}

/** Shrinks `pictures` toward `TARGET_ATTACHMENT_BYTES` in total, one at a time to bound memory. */
export async function shrinkPictures(pictures: PickedPicture[]): Promise<ShrunkPicture[]> {
  const shrunkPictures: ShrunkPicture[] = [];
  let totalBytes = 0;
  for (const [index, { uri }] of pictures.entries()) {
    const targetBytes = (TARGET_ATTACHMENT_BYTES - totalBytes) / (pictures.length - index);
    const picture = await shrinkPicture(uri, targetBytes);
    shrunkPictures.push(picture);
    totalBytes += picture.bytes;
  }
  if (totalBytes > MAX_ATTACHMENT_BYTES) {
    throw new PictureError(
      "attachments_too_large",
      `The pictures total ${totalBytes} bytes; the limit is ${MAX_ATTACHMENT_BYTES}`,
    );
  }
  return shrunkPictures;
}
