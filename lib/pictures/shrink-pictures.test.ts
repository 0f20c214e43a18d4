import { TARGET_ATTACHMENT_BYTES } from "@/constants/message-limits";
import { createPictureFile } from "@/test/fakes/image-manipulator";

import { shrinkPictures } from "./shrink-pictures";
import type { PickedPicture } from "./types";

jest.mock("expo-file-system", () => jest.requireActual("@/test/fakes/in-memory-file-system"));
jest.mock("expo-image-manipulator", () => jest.requireActual("@/test/fakes/image-manipulator"));

function pickPictures(
  count: number,
  image?: Parameters<typeof createPictureFile>[0],
): PickedPicture[] {
  return Array.from({ length: count }, (_, index) => ({
    id: String(index),
    uri: createPictureFile(image),
  }));
}

it("keeps one picture at the largest size", async () => {
  expect(await shrinkPictures(pickPictures(1))).toMatchObject([{ width: 1_600, height: 1_200 }]);
});

it("limits the height of a portrait picture", async () => {
  const pictures = pickPictures(1, { width: 3_000, height: 4_000 });
  expect(await shrinkPictures(pictures)).toMatchObject([{ width: 1_200, height: 1_600 }]);
});

it("does not enlarge a small picture", async () => {
  const pictures = pickPictures(1, { width: 400, height: 300 });
  expect(await shrinkPictures(pictures)).toMatchObject([{ width: 400, height: 300 }]);
});

it("fits ten pictures in the target size together", async () => {
  const pictures = await shrinkPictures(pickPictures(10));
  const totalBytes = pictures.reduce((sum, { bytes }) => sum + bytes, 0);
  expect(totalBytes).toBeLessThanOrEqual(TARGET_ATTACHMENT_BYTES);
});

it("exceeds the target rather than make detailed pictures illegible", async () => {
  const pictures = await shrinkPictures(pickPictures(10, { bytesPerPixel: 1 }));
  expect(pictures.map(({ width }) => width)).toEqual(Array(10).fill(800));
});

it("rejects pictures that stay over the limit", async () => {
  await expect(shrinkPictures(pickPictures(10, { bytesPerPixel: 3 }))).rejects.toMatchObject({
    code: "attachments_too_large",
  });
});

it("rejects a file that is not a picture", async () => {
  await expect(shrinkPictures([{ id: "1", uri: "file:///cache/notes.txt" }])).rejects.toMatchObject(
    {
      code: "picture_unreadable",
    },
  );
});
