import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { ChoiceRow } from "@/components/ui/choice-row";
import { Divider } from "@/components/ui/divider";
import { EmptyState } from "@/components/ui/empty-state";
import { SearchField } from "@/components/ui/search-field";
import { SectionLabel } from "@/components/ui/section-label";
import { Text } from "@/components/ui/text";
import { VirtualList } from "@/components/ui/virtual-list";
import { filterEntries } from "@/lib/contacts/address-book";
import type { AddressBookEntry } from "@/lib/platform/address-book-types";

import { ListFrame } from "../list-frame";

interface EntryPickerProps {
  entries: AddressBookEntry[];
  skippedCount: number;
  selectedIds: ReadonlySet<string>;
  onChangeSelection: (selectedIds: ReadonlySet<string>) => void;
}

function RowDivider(): ReactElement {
  return <Divider className="ml-[72px]" />;
}

/** "Select all" and "Clear" apply to the entries that match the search. */
export function EntryPicker({
  entries,
  skippedCount,
  selectedIds,
  onChangeSelection,
}: EntryPickerProps): ReactElement {
  const { t } = useTranslation("contacts");
  const [typedText, setTypedText] = useState("");
  const searchText = useDeferredValue(typedText);
  const shownEntries = useMemo(() => filterEntries(entries, searchText), [entries, searchText]);
  const isAllSelected = shownEntries.every(({ id }) => selectedIds.has(id));

  function setSelected(changedEntries: AddressBookEntry[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const { id } of changedEntries) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    onChangeSelection(nextIds);
  }

  const toggleAllAction = {
    label: t(isAllSelected ? "device.selectNone" : "device.selectAll"),
    onPress: () => setSelected(shownEntries, !isAllSelected),
  };

  return (
    <>
      <View className="gap-2.5 px-5 pb-2 pt-3">
        <SearchField label={t("search")} value={typedText} onChangeText={setTypedText} />
        {skippedCount > 0 && (
          <Text variant="caption" color="muted" className="px-1">
            {t("device.skipped", { count: skippedCount })}
          </Text>
        )}
        <SectionLabel
          label={t("device.selectedCount", {
            selectedCount: selectedIds.size,
            totalCount: entries.length,
          })}
          action={shownEntries.length > 0 ? toggleAllAction : undefined}
        />
      </View>
      {shownEntries.length === 0 ? (
        <EmptyState
          icon="search"
          title={t("noMatch.title")}
          message={t("noMatch.message", { searchText })}
        />
      ) : (
        <ListFrame>
          <VirtualList
            data={shownEntries}
            extraData={selectedIds}
            keyExtractor={({ id }) => id}
            ItemSeparatorComponent={RowDivider}
            renderItem={({ item: entry }) => (
              <ChoiceRow
                role="checkbox"
                className="px-5"
                leading={
                  <Avatar name={entry.name || entry.company} colorKey={entry.id} size={40} />
                }
                label={entry.name || entry.company}
                detail={entry.phoneNumbers.join(" · ")}
                isChecked={selectedIds.has(entry.id)}
                onPress={() => setSelected([entry], !selectedIds.has(entry.id))}
              />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
          />
        </ListFrame>
      )}
    </>
  );
}
