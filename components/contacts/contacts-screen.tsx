import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/tab-header";

import { ContactsMenu } from "./contacts-menu";
import { SearchableContactList } from "./searchable-contact-list";

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation("contacts");
  const router = useRouter();
  const addAction = { label: t("add"), onPress: () => router.push("/contacts/new") };

  const emptyState = (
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
      <SearchableContactList empty={emptyState} />
    </Screen>
  );
}
