import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import type {
  AddressBook,
  AddressBookAccess,
  AddressBookEntry,
} from "@/lib/platform/address-book-types";
import { useIsForeground } from "@/lib/query";

import { ONE_TIME_QUERY_OPTIONS, type SkippedValue } from "./imports";
import { foldText } from "./sections";

const PAGE_SIZE = 500;

export interface AddressBookContent {
  access: AddressBookAccess;
  entries: AddressBookEntry[];
  /** Entries without a name or without a number. */
  skippedRows: SkippedValue[];
}

function isImportable({ name, company, phoneNumbers }: AddressBookEntry): boolean {
  return (name + company).trim() !== "" && phoneNumbers.length > 0;
}

function listSkippedRows(entries: AddressBookEntry[]): SkippedValue[] {
  return entries.flatMap((entry, index) => {
    if (isImportable(entry)) return [];
    const [phoneNumber] = entry.phoneNumbers;
    return {
      row: index + 1,
      reason: phoneNumber === undefined ? "missing_phone_number" : "missing_name",
      name: entry.name.trim() || entry.company.trim(),
      value: phoneNumber ?? "",
    };
  });
}

async function readAddressBook(
  addressBook: AddressBook,
  onProgress: (readCount: number) => void,
  signal: AbortSignal,
): Promise<AddressBookContent> {
  const access = await addressBook.requestAccess();
  const allEntries: AddressBookEntry[] = [];
  let hasNextPage = access !== "denied";
  while (hasNextPage && !signal.aborted) {
    const page = await addressBook.readPage(allEntries.length, PAGE_SIZE);
    allEntries.push(...page.entries);
    onProgress(allEntries.length);
    hasNextPage = page.hasNextPage && page.entries.length > 0;
  }
  const entries = allEntries.filter(isImportable);
  return { access, entries, skippedRows: listSkippedRows(allEntries) };
}

/** Asks for access and reads every page. It reads again if access was granted in Settings. */
export function useAddressBookContent(addressBook: AddressBook) {
  const [readCount, setReadCount] = useState(0);
  const isForeground = useIsForeground();
  const query = useQuery({
    ...ONE_TIME_QUERY_OPTIONS,
    queryKey: ["address-book"],
    queryFn: ({ signal }) => readAddressBook(addressBook, setReadCount, signal),
  });
  const { refetch } = query;
  const access = query.data?.access;

  useEffect(() => {
    if (!isForeground || access === undefined || access === "granted") return;
    // Requesting access here would show Android's prompt again as soon as it is dismissed.
    void addressBook.getAccess().then((currentAccess) => {
      if (currentAccess !== access) void refetch();
    });
  }, [addressBook, access, isForeground, refetch]);

  return { query, readCount };
}

/** The entries in which every word of `searchText` occurs. Digits match a number in any format. */
export function filterEntries(entries: AddressBookEntry[], searchText: string): AddressBookEntry[] {
  const words = foldText(searchText).match(/[\p{L}\p{N}]+/gu);
  if (!words) return entries;
  return entries.filter(({ name, company, phoneNumbers }) => {
    const digits = phoneNumbers.map((number) => number.replace(/\D/g, ""));
    const text = foldText([name, company, ...digits].join(" "));
    return words.every((word) => text.includes(word));
  });
}
