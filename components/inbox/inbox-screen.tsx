import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";

import { InboxPane } from "./inbox-pane";

/** In the wide layout, `InboxSplitView` shows the list, and this screen is the area beside it. */
export function InboxScreen(): ReactElement {
  const { t } = useTranslation("inbox");
  const router = useRouter();
  if (!useIsWideLayout()) return <InboxPane />;

  return (
    <Screen>
      <EmptyState
        icon="conversations"
        tone="neutral"
        title={t("noSelection.title")}
        message={t("noSelection.message")}
        secondaryAction={{
          label: t("empty.startText"),
          onPress: () => router.push("/threads/new"),
        }}
      />
    </Screen>
  );
}
