import { randomUUID } from "node:crypto";

import { fileSizesByUri, originalUrisByUri } from "./in-memory-file-system";

interface FakeImage {
  width: number;
  height: number;
  /** The encoded size per pixel at full quality. */
  bytesPerPixel: number;
}

const imagesByUri = new Map<string, FakeImage>();

/** Creates a file that is not a decodable picture, and returns its URI. */
export function createFile(): string {
  const uri = `file:///cache/${randomUUID()}.heic`;
  fileSizesByUri.set(uri, 1);
  return uri;
}

/** Creates a decodable picture and returns its URI. */
export function createPictureFile(overrides: Partial<FakeImage> = {}): string {
  const uri = createFile();
  imagesByUri.set(uri, { width: 4_000, height: 3_000, bytesPerPixel: 0.2, ...overrides });
  return uri;
}

function createImageRef(image: FakeImage): object {
  return {
    ...image,
    release: () => {},
    saveAsync: async ({ compress }: { compress: number }) => {
      const { width, height, bytesPerPixel } = image;
      const uri = `file:///cache/${randomUUID()}.jpg`;
      fileSizesByUri.set(uri, Math.round(width * height * bytesPerPixel * compress));
      return { uri, width, height };
    },
  };
}

export const SaveFormat = { JPEG: "jpeg" };

export const ImageManipulator = {
  manipulate(source: string | FakeImage): object {
    let image =
      typeof source === "string"
        ? imagesByUri.get(originalUrisByUri.get(source) ?? source)
        : source;
    return {
      release: () => {},
      resize: ({ width, height = 0 }: Partial<FakeImage>) => {
        if (!image) return;
        const scale = width ? width / image.width : height / image.height;
        image = { ...image, width: image.width * scale, height: image.height * scale };
      },
      renderAsync: async () => {
        if (!image) throw new Error("source is not a picture");
        return createImageRef(image);
      },
    };
  },
};
