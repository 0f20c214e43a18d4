/** A picture as the user chose it, before it is shrunk. */
export interface PickedPicture {
  id: string;
  uri: string;
}

/** A JPEG without metadata, in a temporary file. */
export interface ShrunkPicture {
  uri: string;
  width: number;
  height: number;
  bytes: number;
}

export type PictureErrorCode =
  "attachments_too_large" | "camera_permission_denied" | "picture_unreadable";

export class PictureError extends Error {
  override readonly name = "PictureError";

  constructor(
    readonly code: PictureErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
