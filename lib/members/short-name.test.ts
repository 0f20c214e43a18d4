import { getShortName } from "./short-name";

const DANA = { name: "Dana Whitfield", isRemoved: false };

it("uses a first name that is unique", () => {
  expect(getShortName(DANA, [DANA, { name: "Alex Rivera", isRemoved: false }])).toBe("Dana");
});

it("uses the full name when a teammate has the same first name", () => {
  expect(getShortName(DANA, [DANA, { name: "Dana Ito", isRemoved: false }])).toBe("Dana Whitfield");
});

it("ignores the first name of a removed member", () => {
  expect(getShortName(DANA, [DANA, { name: "Dana Ito", isRemoved: true }])).toBe("Dana");
});

it("does not shorten the name of a deleted account", () => {
  const deletedMember = { name: "Former member", isRemoved: true };
  expect(getShortName(deletedMember, [DANA, deletedMember])).toBe("Former member");
});
