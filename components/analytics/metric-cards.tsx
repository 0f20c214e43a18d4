import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Analytics } from "@/lib/analytics";
import { formatShortDuration } from "@/lib/format/duration";
import { formatCount, formatPercent } from "@/lib/format/number";

import { MISSING_VALUE } from "./chart-types";

function MetricCard({
  label,
  value,
  detail,
}: {
  label: string;
  value: string;
  detail: string;
}): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}, ${detail}`}
      className="flex-1 gap-0.5 px-3.5 py-3"
    >
      <Text variant="caption" maxFontSizeMultiplier={1.3} color="muted">
        {label}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.3} color="muted">
        {detail}
      </Text>
    </Card>
  );
}

export function MetricCards({ analytics }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation("analytics", { keyPrefix: "metrics" });
  const { calls, messages, averageWaitSec } = analytics;
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <MetricCard
          label={t("calls")}
          value={formatCount(calls.inbound)}
          detail={t("outbound", { total: formatCount(calls.outbound) })}
        />
        <MetricCard
          label={t("answered")}
          value={calls.inbound === 0 ? MISSING_VALUE : formatPercent(calls.answered, calls.inbound)}
          detail={t("answeredOf", {
            answered: formatCount(calls.answered),
            total: formatCount(calls.inbound),
          })}
        />
      </View>
      <View className="flex-row gap-2">
        <MetricCard
          label={t("wait")}
          value={averageWaitSec === null ? MISSING_VALUE : formatShortDuration(averageWaitSec)}
          detail={t("toAnswer")}
        />
        <MetricCard
          label={t("sent")}
          value={formatCount(messages.sent)}
          detail={t("received", { total: formatCount(messages.received) })}
        />
      </View>
    </View>
  );
}
