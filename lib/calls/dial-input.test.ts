import { appendDialKey, extractDialInput } from "./dial-input";

it.each([
  ["\u202D(212) 555-0142\u202C", "2125550142"],
  ["+44\u00A020 7946 0958", "+442079460958"],
  ["tel:+12125550142", "+12125550142"],
  ["Apt 4B, call 212.555.0142 ext. 7", "2125550142"],
  ["٢١٢٥٥٥٠١٤٢", "2125550142"],
  ["no number here", ""],
])("extracts the number of %j", (text, expected) => {
  expect(extractDialInput(text)).toBe(expected);
});

it("accepts a plus sign only as the first key", () => {
  expect(appendDialKey(appendDialKey("", "+"), "+")).toBe("+");
});

it("ignores keys beyond the longest possible number", () => {
  expect(appendDialKey("1".repeat(19), "2")).toBe("1".repeat(19));
});
