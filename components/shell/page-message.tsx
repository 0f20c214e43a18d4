import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/tab-header";

/** A whole screen that explains why the requested one is not shown. */
export function PageMessage(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t("appName")} />} isScrollable>
      <EmptyState {...props} />
    </Screen>
  );
}
