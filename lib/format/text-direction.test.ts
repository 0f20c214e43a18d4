import { joinDetails } from "./text-direction";

test("joinDetails omits empty parts", () => {
  expect(joinDetails(["Dana", null, "", false, "5:57 AM"])).toBe("Dana · 5:57 AM");
});

test("joinDetails isolates a right-to-left part", () => {
  expect(joinDetails(["ليلى", "5:57 AM"])).toBe("\u200e\u2068ليلى\u2069 · 5:57 AM");
});
