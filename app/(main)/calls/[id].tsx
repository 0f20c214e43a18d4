import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CallDetailScreen } from "@/components/call-detail/call-detail-screen";

export default function CallRoute(): ReactElement {
  const { t } = useTranslation("calls");
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CallDetailScreen callId={id} title={t("detail.title")} />;
}
