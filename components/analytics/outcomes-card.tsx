import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PieChart } from "react-native-gifted-charts";

import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/colors";
import { useThemeColors } from "@/hooks/use-theme-colors";
import type { Analytics } from "@/lib/analytics";
import { formatCount, formatPercent } from "@/lib/format/number";

import { ChartCard, LegendDot } from "./chart-card";

const DONUT_RADIUS = 44;
const DONUT_INNER_RADIUS = 30;

export const CALL_OUTCOMES = [
  { key: "answered", color: "primary" },
  { key: "voicemail", color: "input-border" },
  { key: "missed", color: "danger" },
] as const satisfies { key: string; color: ColorName }[];

/** Answered against missed calls. `calls.inbound` must not be 0. */
export function OutcomesCard({ calls }: { calls: Analytics["calls"] }): ReactElement {
  const { t } = useTranslation("analytics");
  const colors = useThemeColors();
  const slices = CALL_OUTCOMES.map(({ key, color }) => ({
    value: calls[key],
    color: colors[color],
  })).filter(({ value }) => value > 0);

  return (
    <ChartCard title={t("charts.outcomes")}>
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <View aria-hidden>
          <PieChart
            donut
            data={slices}
            radius={DONUT_RADIUS}
            innerRadius={DONUT_INNER_RADIUS}
            innerCircleColor={colors.surface}
            strokeWidth={1}
            strokeColor={colors.surface}
          />
        </View>
        <View className="grow gap-2">
          {CALL_OUTCOMES.map(({ key, color }) => (
            <View key={key} accessible className="flex-row items-center gap-1.5">
              <LegendDot color={color} />
              <Text variant="secondary" maxFontSizeMultiplier={1.1} className="grow">
                {t(`series.${key}`)}
              </Text>
              <Text variant="secondary" maxFontSizeMultiplier={1.1} weight="semibold" isTabular>
                {formatCount(calls[key])}
              </Text>
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.1}
                color="muted"
                isTabular
                className="min-w-9 text-right"
              >
                {formatPercent(calls[key], calls.inbound)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}
