import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PageMessage } from "@/components/shell/page-message";

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation("shell", { keyPrefix: "notFound" });
  return (
    <View role="main" className="flex-1">
      <PageMessage
        icon="search"
        title={t("title")}
        message={t("message")}
        action={{ label: t("action"), onPress: () => router.replace("/") }}
      />
    </View>
  );
}
