import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SearchField } from "@/components/ui/search-field";
import { TabHeader } from "@/components/ui/tab-header";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useContacts } from "@/lib/contacts";
import { MAX_TEXT_LENGTH } from "@/lib/contacts/contact-form";

import { ContactList } from "./contact-list";
import { ContactsMenu } from "./contacts-menu";

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation("contacts");
  const router = useRouter();
  const [typedText, setTypedText] = useState("");
  const searchText = useDebouncedValue(typedText.trim());
  const query = useContacts(searchText);
  const addAction = { label: t("add"), onPress: () => router.push("/contacts/new") };

  const emptyState = searchText ? (
    <EmptyState
      icon="search"
      title={t("noMatch.title")}
      message={t("noMatch.message", { searchText })}
    />
  ) : (
    <EmptyState
      icon="contacts"
      title={t("empty.title")}
      message={t("empty.message")}
      action={{ label: t("menu.import"), onPress: () => router.push("/contacts/import") }}
      secondaryAction={addAction}
    />
  );

  return (
    <Screen
      hasBottomInset={false}
      header={
        <TabHeader title={t("title")}>
          <ContactsMenu />
          <IconButton icon="add" variant="primary" {...addAction} />
        </TabHeader>
      }
    >
      <View className="px-5 pb-3 pt-2">
        <SearchField
          label={t("search")}
          value={typedText}
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={setTypedText}
        />
      </View>
      <QueryState query={query} isEmpty={(contacts) => contacts.length === 0} empty={emptyState}>
        {(contacts) => (
          <ContactList
            key={searchText}
            contacts={contacts}
            query={query}
            hasHeadings={!searchText}
          />
        )}
      </QueryState>
    </Screen>
  );
}
