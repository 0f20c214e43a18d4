import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { apiMock, buildErrorBody } from "@/test/api-mock";
import { buildImportReport } from "@/test/factories/contacts";
import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { ImportScreen } from "./import-screen";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

async function chooseFile(size = 100): Promise<void> {
  const asset = { uri: "file:///customers.csv", name: "customers.csv", size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  await renderScreen(<ImportScreen />);
  await pressButton(/^From a CSV file/);
}

function getSentFields(name: string): unknown[] {
  return apiMock.history.post.flatMap((request) => (request.data as FormData).getAll(name));
}

beforeEach(() => {
  apiMock.onPost("/contacts/import").reply(200, buildImportReport());
});

test("choosing a file previews it without importing", async () => {
  await chooseFile();

  expect(await screen.findByText("(212) 555-0142 · Muñoz Café")).toBeOnTheScreen();
  expect(getSentFields("dryRun")).toEqual(["true"]);
});

test("confirming the preview imports the file", async () => {
  await chooseFile();

  await pressButton("Import 2 contacts");

  expect(await screen.findByText("2 contacts are ready for your team.")).toBeOnTheScreen();
  expect(getSentFields("dryRun")).toEqual(["true", "false"]);
});

test("a corrected column applies to the preview and the import", async () => {
  await chooseFile();
  await pressButton("Show 1 unused column");
  await pressButton(/^Email/);

  await userEvent.press(screen.getByRole("radio", { name: /^Record ID/ }));
  await waitFor(() => expect(screen.getByRole("button", { name: /^Import 2/ })).toBeEnabled());
  await pressButton("Import 2 contacts");

  const mapping = JSON.stringify({ Email: "externalId" });
  await waitFor(() => expect(getSentFields("mapping")).toEqual(["{}", mapping, mapping]));
});

test("a missing phone column is named and blocks the import", async () => {
  apiMock.onPost("/contacts/import").reply(200, buildImportReport({ missingFields: ["phone"] }));

  await chooseFile();

  expect(await screen.findByText("No phone number column")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Nothing to import" })).toBeDisabled();
});

test("a skipped row shows its number and its reason", async () => {
  const report = buildImportReport({
    skippedCount: 1,
    skippedRows: [{ row: 3, name: "Sam Okafor", reason: "invalid_phone_number", value: "555-01" }],
  });
  apiMock.onPost("/contacts/import").reply(200, report);

  await chooseFile();

  expect(await screen.findByText("Row 3 · Sam Okafor")).toBeOnTheScreen();
  expect(screen.getByText("“555-01” isn’t a valid number")).toBeOnTheScreen();
});

test("a file over 20 MB is refused before it is uploaded", async () => {
  await chooseFile(21 * 1024 * 1024);

  expect(await screen.findByText(/This file is over 20 MB/)).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

test("a quoting error names its row", async () => {
  const body = buildErrorBody("invalid_csv", { "rows.7": ["invalid_csv"] });
  apiMock.onPost("/contacts/import").reply(422, body);

  await chooseFile();

  expect(await screen.findByText(/^Row 7 has a quotation mark/)).toBeOnTheScreen();
});

test("a failed import keeps the preview for another attempt", async () => {
  await chooseFile();
  await screen.findByRole("button", { name: "Import 2 contacts" });
  apiMock.onPost("/contacts/import").reply(500, buildErrorBody("server_error"));

  await pressButton("Import 2 contacts");

  expect(await screen.findByText("It’s safe to try again.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import 2 contacts" })).toBeEnabled();
});

test("a browser offers only the file", async () => {
  await renderScreen(<ImportScreen />, { services: { addressBook: null } });

  expect(screen.getByText("From a CSV file")).toBeOnTheScreen();
  expect(screen.queryByText("From this device")).not.toBeOnTheScreen();
});
