import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";
import { useIsAdmin } from "@/lib/auth";
import { useActiveNumbers } from "@/lib/numbers";
import type { ThreadFilter } from "@/lib/threads/types";

const FILTER_ICONS: Record<ThreadFilter, IconName> = {
  open: "check-circle",
  mine: "person-outline",
  unread: "check-circle",
  done: "inbox",
};

export function NoThreadsState(): ReactElement {
  const { t } = useTranslation("inbox");
  const router = useRouter();
  const isAdmin = useIsAdmin();
  const hasNumber = Boolean(useActiveNumbers().data?.length);
  const startText = { label: t("empty.startText"), onPress: () => router.push("/threads/new") };
  const getNumber = {
    label: t("empty.getNumber"),
    onPress: () => router.push("/settings/numbers/new"),
  };
  const needsNumber = isAdmin && !hasNumber;

  return (
    <EmptyState
      icon="conversations"
      title={t("empty.title")}
      message={t("empty.message")}
      action={needsNumber ? getNumber : startText}
      secondaryAction={needsNumber ? startText : undefined}
    />
  );
}

export function EmptyFilterState({ filter }: { filter: ThreadFilter }): ReactElement {
  const { t } = useTranslation("inbox");
  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`empty.${filter}.title`)}
      message={t(`empty.${filter}.message`)}
    />
  );
}
