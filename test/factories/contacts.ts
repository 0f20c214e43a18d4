import type { Contact } from "@/lib/contacts";
import type { ImportReport } from "@/lib/contacts/imports";
import type { SyncKey } from "@/lib/contacts/sync-keys";

import { WORKSPACE } from "./accounts";

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: "contact-maria",
    workspaceId: WORKSPACE.id,
    name: "Maria Santos",
    e164s: ["+12125550142"],
    company: null,
    externalId: null,
    source: "manual",
    updatedAt: "2027-01-08T14:00:00Z",
    ...overrides,
  };
}

export function buildImportReport(overrides: Partial<ImportReport> = {}): ImportReport {
  return {
    dryRun: true,
    rowCount: 2,
    createdCount: 2,
    updatedCount: 0,
    unchangedCount: 0,
    mergedCount: 0,
    skippedCount: 0,
    skippedNumberCount: 0,
    skippedRows: [],
    skippedNumbers: [],
    sampleContacts: [{ name: "José Muñoz", company: "Muñoz Café", e164s: ["+12125550142"] }],
    columns: [
      { name: "Customer", field: "name", sample: "José Muñoz" },
      { name: "Tel", field: "phone", sample: "212-555-0142" },
      { name: "Email", field: "ignore", sample: "jose@example.com" },
    ],
    missingFields: [],
    ...overrides,
  };
}

export function buildSyncKey(overrides: Partial<SyncKey> = {}): SyncKey {
  return {
    id: "key-1",
    name: "CRM",
    secretSuffix: "9f3a",
    createdAt: "2027-01-08T14:00:00Z",
    lastUsedAt: null,
    ...overrides,
  };
}
