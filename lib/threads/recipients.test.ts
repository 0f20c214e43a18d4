import { resolveRecipients } from "./recipients";

const RULES = { country: "US", ownE164: "+12125550100" };
const TEN_E164S = Array.from({ length: 10 }, (_, index) => `+1212555011${index}`);

it.each(["(212) 555-0142", "212.555.0142", "+1 212 555 0142", "\u202D(212) 555-0142\u202C"])(
  "accepts %s",
  (text) => {
    expect(resolveRecipients([], text, RULES).e164s).toEqual(["+12125550142"]);
  },
);

it("adds a repeated number once", () => {
  expect(resolveRecipients(TEN_E164S, "2125550110", RULES).e164s).toEqual(TEN_E164S);
});

it.each([
  { e164s: [], text: " ", problem: "missing" },
  { e164s: [], text: "555-0142", problem: "invalid" },
  { e164s: ["+12125550142"], text: "Maria", problem: "invalid" },
  { e164s: [], text: "911", problem: "emergency" },
  { e164s: [], text: "(900) 555-0142", problem: "premiumRate" },
  { e164s: [], text: "(212) 555-0100", problem: "ownNumber" },
  { e164s: TEN_E164S, text: "(212) 555-0142", problem: "tooMany" },
])("reports $text as $problem", ({ e164s, text, problem }) => {
  expect(resolveRecipients(e164s, text, RULES)).toEqual({ e164s: null, problem });
});
