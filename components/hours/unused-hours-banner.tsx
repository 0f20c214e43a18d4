import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { type Flow, useFlows } from "@/lib/routing";

function appliesHours({ numberIds, steps }: Flow): boolean {
  return numberIds.length > 0 && steps.some(({ type }) => type === "hours");
}

/** Hours affect calls only through a flow's hours step. Shown while no number has one. */
export function UnusedHoursBanner(): ReactElement | null {
  const { t } = useTranslation("hours", { keyPrefix: "unused" });
  const flows = useFlows().data;
  if (!flows || flows.some(appliesHours)) return null;
  return (
    <Banner
      icon="routing"
      title={t("title")}
      message={t("message")}
      action={{ label: t("action"), onPress: () => router.push("/settings/routing") }}
    />
  );
}
