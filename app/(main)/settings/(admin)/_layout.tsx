import { router, Stack } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PageMessage } from "@/components/shell/page-message";
import { useIsAdmin } from "@/lib/auth";

export default function AdminLayout(): ReactNode {
  const { t } = useTranslation("shell", { keyPrefix: "adminOnly" });
  if (useIsAdmin()) return <Stack screenOptions={{ headerShown: false }} />;
  return (
    <PageMessage
      icon="lock"
      title={t("title")}
      message={t("message")}
      action={{ label: t("action"), onPress: () => router.dismissTo("/settings") }}
    />
  );
}
