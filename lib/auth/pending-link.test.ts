import { parseLinkPath } from "./pending-link";

test.each([
  ["ringfolk://threads/1?itemId=2", "/threads/1?itemId=2"],
  ["ringfolk:///settings/team", "/settings/team"],
  ["https://phone.example/threads/1", "/threads/1"],
  ["https://phone.example//other.example", "/other.example"],
  ["https://phone.example/", null],
  ["https://phone.example/sign-in", null],
  ["ringfolk://expo-development-client/?url=x", null],
])("the link %s has the path %s", (url, expectedPath) => {
  expect(parseLinkPath(url)).toBe(expectedPath);
});
