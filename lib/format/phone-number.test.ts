import {
  classifyDialInput,
  formatPartialPhoneNumber,
  formatPhoneNumber,
  parsePhoneNumber,
  sanitizeDialInput,
} from "./phone-number";

describe("parsePhoneNumber", () => {
  it.each([
    "(212) 555-0142",
    "212.555.0142",
    " +1 212 555 0142 ",
    "\u202D(212) 555-0142\u202C",
    "\u2066+1 (212) 555\u20110142\u2069",
    "(212)\u00A0555-0142",
    "٢١٢٥٥٥٠١٤٢",
  ])("reads %j", (text) => {
    expect(parsePhoneNumber(text, "US")).toBe("+12125550142");
  });

  it.each(["", "555-0142", "call 2125550142 now", "+999"])("rejects %j", (text) => {
    expect(parsePhoneNumber(text, "US")).toBeNull();
  });

  it("uses the country for a national number", () => {
    expect(parsePhoneNumber("020 7946 0018", "GB")).toBe("+442079460018");
  });
});

describe("classifyDialInput", () => {
  it.each([
    ["911", "US", "emergency"],
    ["988", "US", "emergency"],
    ["112", "US", "emergency"],
    ["999", "GB", "emergency"],
    ["119", "KR", "emergency"],
    ["155", "CZ", "emergency"],
    ["061", "ES", "emergency"],
    ["911", "", "emergency"],
    ["999", "US", "invalid"],
    ["9115", "US", "invalid"],
    ["(900) 555-0142", "US", "premiumRate"],
    ["(212) 555-0142", "US", "valid"],
    [" ", "US", "empty"],
  ])("classifies %j in %s as %s", (text, country, expectedKind) => {
    expect(classifyDialInput(text, country).kind).toBe(expectedKind);
  });
});

describe("formatPhoneNumber", () => {
  it("formats a domestic number nationally, with no breaking space", () => {
    expect(formatPhoneNumber("+12125550142", "US")).toBe("(212)\u00A0555-0142");
  });

  it("keeps the calling code of a foreign number", () => {
    expect(formatPhoneNumber("+442079460018", "US")).toMatch(/^\+44\s20\s7946\s0018$/);
  });

  it.each(["55501", "ACME"])("returns the sender %s unchanged", (sender) => {
    expect(formatPhoneNumber(sender, "US")).toBe(sender);
  });
});

it("keeps only keypad characters and a leading plus", () => {
  expect(sanitizeDialInput("\u202D+1 (212) 555+01*#\u202C")).toBe("+121255501*#");
});

it("formats a partly typed number", () => {
  expect(formatPartialPhoneNumber("21255", "US")).toBe("(212) 55");
});
