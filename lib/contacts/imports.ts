import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { useState } from "react";

import {
  apiClient,
  FILE_TRANSFER_TIMEOUT_MS,
  getErrorMessage,
  hasErrorCode,
  type Schemas,
} from "@/lib/api";
import { type LocalFile, uploadFile } from "@/lib/media";
import type { AddressBookEntry } from "@/lib/platform/address-book-types";

import { refreshContactNames } from "./events";

export type ImportReport = Schemas["ImportReport"];
export type ImportColumn = Schemas["ImportColumn"];
export type SkippedValue = Schemas["SkippedValue"];
export type ContactField = ImportColumn["field"];
/** The user's corrections: a field by column name. */
export type ColumnMapping = Record<string, ContactField>;

export type ImportSource =
  | { kind: "file"; file: LocalFile; mapping: ColumnMapping }
  | { kind: "addressBook"; entries: AddressBookEntry[]; skippedRows: SkippedValue[] };

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

/** For data that is large, private to this device, or both: loaded once and never stored. */
export const ONE_TIME_QUERY_OPTIONS = {
  gcTime: 0,
  staleTime: Infinity,
  retry: false,
  refetchInterval: false,
  refetchOnReconnect: false,
  refetchOnWindowFocus: false,
  meta: { persist: false },
} as const;

interface ImportRequest {
  dryRun: boolean;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Entries that the device skipped are never uploaded, so the server's report omits them. */
function addSkippedRows(report: ImportReport, skippedRows: SkippedValue[]): ImportReport {
  return {
    ...report,
    rowCount: report.rowCount + skippedRows.length,
    skippedCount: report.skippedCount + skippedRows.length,
    skippedRows: [...report.skippedRows, ...skippedRows],
  };
}

async function postImport(
  source: ImportSource,
  { dryRun, onProgress, signal }: ImportRequest,
): Promise<ImportReport> {
  if (source.kind === "file") {
    const fields = { dryRun: String(dryRun), mapping: JSON.stringify(source.mapping) };
    return uploadFile("/contacts/import", source.file, { fields, onProgress, signal });
  }
  const body: Schemas["AddressBookImport"] = {
    dryRun,
    entries: source.entries.map(({ name, company, phoneNumbers }) => ({
      name,
      company,
      phoneNumbers,
    })),
  };
  const response = await apiClient.post<ImportReport>("/contacts/import/address-book", body, {
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
    signal,
  });
  return addSkippedRows(response.data, source.skippedRows);
}

/** What importing `source` would do. While a changed mapping is checked, the last report remains. */
export function useImportPreview(source: ImportSource) {
  return useQuery({
    ...ONE_TIME_QUERY_OPTIONS,
    queryKey: [
      "contact-import",
      source.kind === "file" ? source : source.entries.map(({ id }) => id),
    ],
    queryFn: ({ signal }) => postImport(source, { dryRun: true, signal }),
    placeholderData: keepPreviousData,
  });
}

export function useImportContacts() {
  const queryClient = useQueryClient();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const mutation = useMutation({
    mutationFn: (source: ImportSource) =>
      postImport(source, { dryRun: false, onProgress: setUploadedFraction }),
    onMutate: () => setUploadedFraction(0),
    onSuccess: () => refreshContactNames(queryClient),
  });
  return { ...mutation, uploadedFraction };
}

export function getImportErrorMessage(error: unknown): string {
  if (!hasErrorCode(error, "invalid_csv")) return getErrorMessage(error);
  const row = Object.keys(error.fields)[0]?.replace("rows.", "");
  return t("contacts:import.invalidQuotes", { row });
}
