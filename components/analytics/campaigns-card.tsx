import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import type { Analytics } from "@/lib/analytics";
import { joinClassNames } from "@/lib/class-names";
import { formatCount } from "@/lib/format/number";

import { ChartCard } from "./chart-card";

export function CampaignsCard({ campaigns }: { campaigns: Analytics["campaigns"] }): ReactElement {
  const { t } = useTranslation("analytics");
  const maxCallCount = Math.max(1, ...campaigns.map(({ calls }) => calls.inbound));

  return (
    <ChartCard title={t("charts.campaigns")}>
      <View role="list" className="gap-2">
        {campaigns.map(({ tag, calls }) => {
          const name = tag ?? t("noTag");
          return (
            <View
              key={tag ?? ""}
              accessible
              role="listitem"
              aria-label={t("campaignCalls", { name, count: calls.inbound })}
              className="flex-row items-center gap-2"
            >
              <Text
                variant="secondary"
                maxFontSizeMultiplier={1.2}
                color={tag ? "foreground" : "muted"}
                numberOfLines={2}
                className="w-1/4"
              >
                {name}
              </Text>
              <View className="flex-1">
                <View
                  className={joinClassNames(
                    "h-2 min-w-2 rounded-full",
                    tag ? "bg-cyan-text" : "bg-input-border",
                  )}
                  style={{ width: `${(100 * calls.inbound) / maxCallCount}%` }}
                />
              </View>
              <Text
                variant="secondary"
                maxFontSizeMultiplier={1.2}
                weight="semibold"
                isTabular
                className="min-w-11 text-right"
              >
                {formatCount(calls.inbound)}
              </Text>
            </View>
          );
        })}
      </View>
      {campaigns.every(({ tag }) => tag === null) && (
        <Text variant="caption" color="muted">
          {t("campaignHint")}
        </Text>
      )}
    </ChartCard>
  );
}
