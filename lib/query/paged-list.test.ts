import { buildPage } from "@/test/api-mock";

import { flattenPages, orderNewestFirst, type PagedList, upsertListItem } from "./paged-list";
import { shareStructure } from "./share-structure";

interface Row {
  id: string;
  time: string;
}

const compareRows = orderNewestFirst<Row>((row) => row.time);

function buildRow(id: string, seconds: string): Row {
  return { id, time: `2027-01-08T14:00:${seconds}Z` };
}

function buildList(rows: Row[], next: string | null = null): PagedList<Row> {
  return { pages: [buildPage(rows, next)], pageParams: [undefined] };
}

function getIds(list: PagedList<Row>): string[] {
  return flattenPages(list).map(({ id }) => id);
}

describe("upsertListItem", () => {
  const rows = [buildRow("a", "30"), buildRow("b", "20")];

  it("inserts an item in time order", () => {
    const list = upsertListItem(buildList(rows), buildRow("c", "25"), compareRows);
    expect(getIds(list)).toEqual(["a", "c", "b"]);
  });

  it("moves an item whose time changed", () => {
    const list = upsertListItem(buildList(rows), buildRow("b", "40"), compareRows);
    expect(getIds(list)).toEqual(["b", "a"]);
  });

  it("keeps the last loaded item when it is replaced", () => {
    const list = upsertListItem(buildList(rows, "cursor"), buildRow("b", "20"), compareRows);
    expect(getIds(list)).toEqual(["a", "b"]);
  });

  it("leaves out an item that belongs to an unloaded page", () => {
    const list = upsertListItem(buildList(rows, "cursor"), buildRow("c", "10"), compareRows);
    expect(getIds(list)).toEqual(["a", "b"]);
  });

  it("orders items within one millisecond by their microseconds", () => {
    const list = buildList([buildRow("z", "30.000100")]);
    expect(getIds(upsertListItem(list, buildRow("a", "30.000200"), compareRows))).toEqual([
      "a",
      "z",
    ]);
  });
});

it("flattens an item that is on two pages to one row", () => {
  const row = buildRow("a", "30");
  const list = {
    pages: [buildPage([row], "cursor"), buildPage([row])],
    pageParams: [null, "cursor"],
  };
  expect(getIds(list)).toEqual(["a"]);
});

it("keeps the identity of unchanged items when a list is reordered", () => {
  const unchangedRow = buildRow("a", "30");
  const oldList = buildList([unchangedRow, buildRow("b", "20")]);
  const list = shareStructure(oldList, buildList([buildRow("b", "40"), buildRow("a", "30")]));
  expect(flattenPages(list as PagedList<Row>)[1]).toBe(unchangedRow);
});
