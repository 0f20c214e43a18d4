import { useRouter } from "expo-router";
import { type ReactElement, useCallback, useMemo } from "react";
import { View } from "react-native";

import { OptionSheet } from "@/components/ui/option-sheet";
import { PagedVirtualList } from "@/components/ui/paged-virtual-list";
import { SectionLabel } from "@/components/ui/section-label";
import { joinClassNames } from "@/lib/class-names";
import type { Contact, useContacts } from "@/lib/contacts";
import { contactKeys } from "@/lib/contacts/queries";
import { buildContactListItems } from "@/lib/contacts/sections";

import { ContactRow } from "./contact-row";
import { ListFrame } from "./list-frame";
import { useContactActions } from "./use-contact-actions";

interface ContactListProps {
  contacts: Contact[];
  query: ReturnType<typeof useContacts>;
  searchText: string;
  /** Makes the list a picker, whose rows neither open nor call their contact. */
  onPick?: (contact: Contact) => void;
}

export function ContactList({
  contacts,
  query,
  searchText,
  onPick,
}: ContactListProps): ReactElement {
  const router = useRouter();
  const { startAction, numberSheetProps } = useContactActions();
  const items = useMemo(
    () => buildContactListItems(contacts, searchText === ""),
    [contacts, searchText],
  );

  const openContact = useCallback(
    ({ id }: Contact) => router.push({ pathname: "/contacts/[id]", params: { id } }),
    [router],
  );
  const callContact = useCallback(
    ({ e164s }: Contact) => startAction("call", e164s),
    [startAction],
  );

  return (
    <ListFrame>
      <PagedVirtualList
        query={query}
        queryKey={contactKeys.list(searchText)}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item, index }) =>
          item.type === "heading" ? (
            <View className={joinClassNames("border-border px-4 pt-2", index > 0 && "border-t")}>
              <SectionLabel label={item.letter} />
            </View>
          ) : (
            <ContactRow
              contact={item.contact}
              hasDivider={items[index + 1]?.type === "contact"}
              onOpen={onPick ?? openContact}
              onCall={onPick ? undefined : callContact}
            />
          )
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      <OptionSheet {...numberSheetProps} />
    </ListFrame>
  );
}
