import { formatList, getInitials } from "./name";

it.each([
  ["Maria Santos", "MS"],
  ["  maría de la Cruz ", "MC"],
  ["Cher", "C"],
  ["ليلى عبد الرحمن", "ل"],
  ["🔧 Tom (office)", "TO"],
  ["(718) 555-0177", ""],
])("abbreviates %j as %j", (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it("joins the last list item with a conjunction", () => {
  expect(formatList(["Alex", "Dana", "Priya"])).toBe("Alex, Dana and Priya");
});
