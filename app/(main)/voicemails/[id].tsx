import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CallDetailScreen } from "@/components/call-detail/call-detail-screen";

export default function VoicemailRoute(): ReactElement {
  const { t } = useTranslation("voicemail");
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CallDetailScreen callId={id} title={t("title")} />;
}
