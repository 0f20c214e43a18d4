import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonRows } from "@/components/ui/skeleton";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { type Contact, useContacts } from "@/lib/contacts";
import { MAX_TEXT_LENGTH } from "@/lib/contacts/contact-form";

import { ContactList } from "./contact-list";
import { ListFrame } from "./list-frame";

interface SearchableContactListProps {
  /** Shown when the workspace has no contacts. */
  empty: ReactNode;
  onPick?: (contact: Contact) => void;
}

export function SearchableContactList({ empty, onPick }: SearchableContactListProps): ReactElement {
  const { t } = useTranslation("contacts");
  const [typedText, setTypedText] = useState("");
  const searchText = useDebouncedValue(typedText.trim());
  const query = useContacts(searchText);
  const noMatch = (
    <EmptyState
      icon="search"
      title={t("noMatch.title")}
      message={t("noMatch.message", { searchText })}
    />
  );

  return (
    <>
      <View className="px-5 pb-3 pt-2">
        <SearchField
          label={t("search")}
          value={typedText}
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={setTypedText}
        />
      </View>
      <QueryState
        query={query}
        skeleton={
          <ListFrame>
            <SkeletonRows avatarSize={44} />
          </ListFrame>
        }
        isScrollable
        isEmpty={(contacts) => contacts.length === 0}
        empty={searchText ? noMatch : empty}
      >
        {(contacts) => (
          <ContactList
            key={searchText}
            contacts={contacts}
            query={query}
            searchText={searchText}
            onPick={onPick}
          />
        )}
      </QueryState>
    </>
  );
}
