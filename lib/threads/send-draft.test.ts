import { loadOutbox } from "@/lib/outbox";
import { MAIN_NUMBER } from "@/test/factories/accounts";
import { createPictureFile } from "@/test/fakes/image-manipulator";

import { addDraftPictures, getDraft, loadDrafts, moveDraft, updateDraft } from "./drafts";
import { sendDraft } from "./send-draft";

jest.mock("expo-file-system", () => jest.requireActual("@/test/fakes/in-memory-file-system"));
jest.mock("expo-image-manipulator", () => jest.requireActual("@/test/fakes/image-manipulator"));

const USER_ID = "user-a";
const DESTINATION = {
  threadId: null,
  numberId: MAIN_NUMBER.id,
  counterpartE164s: ["+12125550142"],
};

beforeEach(async () => {
  await loadOutbox(USER_ID);
  await loadDrafts(USER_ID);
});

it("leaves no copy of a draft that is moved while it is being sent", async () => {
  updateDraft("source", { body: "Here is the valve." });
  await addDraftPictures("source", [{ id: "valve", uri: createPictureFile() }]);

  const sending = sendDraft("source", DESTINATION);
  moveDraft("source", "target");
  await sending;

  expect(getDraft("target")).toMatchObject({ body: "", pictures: [] });
});

it("moves a draft after its send has failed", async () => {
  updateDraft("source", { body: "Here is the valve.", pictures: [{ id: "missing-file" }] });
  await expect(sendDraft("source", DESTINATION)).rejects.toThrow("missing-file");

  moveDraft("source", "target");

  expect(getDraft("target").body).toBe("Here is the valve.");
});
