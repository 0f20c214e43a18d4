import { Redirect, useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { useAddressBookContent } from "@/lib/contacts/address-book";
import type { AddressBook } from "@/lib/platform/address-book-types";
import { openAppSettings } from "@/lib/platform/app-settings";
import { useServices } from "@/lib/services";

import { EntryPicker } from "./entry-picker";
import { ImportReview } from "./import-review";
import { ImportSpinner } from "./import-spinner";

export function DeviceImportScreen(): ReactElement {
  const { addressBook } = useServices();
  return addressBook ? (
    <DeviceImport addressBook={addressBook} />
  ) : (
    <Redirect href="/contacts/import" />
  );
}

function DeviceImport({ addressBook }: { addressBook: AddressBook }): ReactElement {
  const { t } = useTranslation(["contacts", "common"]);
  const router = useRouter();
  const { query, readCount } = useAddressBookContent(addressBook);
  // Nothing is selected at first, because the whole team will see these contacts.
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const [isReviewing, setIsReviewing] = useState(false);
  const entries = query.data?.entries ?? [];
  const skippedRows = query.data?.skippedRows ?? [];
  const access = query.data?.access;

  if (isReviewing) {
    const selectedEntries = entries.filter(({ id }) => selectedIds.has(id));
    const isWholeAddressBook = selectedEntries.length === entries.length;
    return (
      <ImportReview
        source={{
          kind: "addressBook",
          entries: selectedEntries,
          skippedRows: isWholeAddressBook ? skippedRows : [],
        }}
        onBack={() => setIsReviewing(false)}
      />
    );
  }

  const settingsAction = {
    label: t("common:openSettings"),
    onPress: openAppSettings,
  };
  const fileAction = {
    label: t("device.useFile"),
    onPress: () => router.dismissTo("/contacts/import"),
  };
  const emptyState =
    access === "denied" ? (
      <EmptyState
        icon="lock"
        tone="warning"
        title={t("device.deniedTitle")}
        message={t("device.deniedMessage")}
        action={settingsAction}
        secondaryAction={fileAction}
      />
    ) : (
      <EmptyState
        icon="contacts"
        title={t("device.emptyTitle")}
        message={t("device.emptyMessage")}
        action={fileAction}
      />
    );

  return (
    <Screen
      header={
        <DetailHeader
          title={t("device.title")}
          subtitle={t("device.subtitle")}
          backHref="/contacts/import"
        />
      }
      footer={
        entries.length > 0 && (
          <Button
            label={t("device.continue")}
            disabled={selectedIds.size === 0}
            onPress={() => setIsReviewing(true)}
          />
        )
      }
    >
      {access === "limited" && (
        <Banner message={t("device.limited")} action={settingsAction} className="mx-4 mt-3" />
      )}
      <QueryState
        query={query}
        skeleton={
          <ImportSpinner
            title={t("device.reading")}
            detail={t("device.readCount", { count: readCount })}
          />
        }
        isEmpty={() => entries.length === 0}
        empty={emptyState}
      >
        {() => (
          <EntryPicker
            entries={entries}
            skippedCount={skippedRows.length}
            selectedIds={selectedIds}
            onChangeSelection={setSelectedIds}
          />
        )}
      </QueryState>
    </Screen>
  );
}
