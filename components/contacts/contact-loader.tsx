import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroupSkeleton, Skeleton } from "@/components/ui/skeleton";
import { hasErrorCode } from "@/lib/api";
import { type Contact, useContact } from "@/lib/contacts";

const SKELETON = (
  <>
    <View className="items-center gap-3 py-3">
      <Skeleton className="size-[88px] rounded-full" />
      <Skeleton className="h-5 w-40" />
    </View>
    <SettingsGroupSkeleton rowCount={2} />
  </>
);

interface ContactLoaderProps {
  contactId: string;
  title: string;
  children: (contact: Contact) => ReactElement;
}

/** Renders a whole screen for a contact that is loading, deleted or unavailable. */
export function ContactLoader({ contactId, title, children }: ContactLoaderProps): ReactElement {
  const { t } = useTranslation("contacts");
  const router = useRouter();
  const query = useContact(contactId);
  const isDeleted = hasErrorCode(query.error, "not_found");
  if (query.data && !isDeleted) return children(query.data);

  return (
    <Screen isScrollable header={<DetailHeader title={title} backHref="/contacts" />}>
      {isDeleted ? (
        <EmptyState
          icon="person-outline"
          title={t("detail.missingTitle")}
          message={t("detail.missingMessage")}
          action={{ label: t("detail.backToList"), onPress: () => router.dismissTo("/contacts") }}
        />
      ) : (
        <QueryState query={query} skeleton={SKELETON}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
