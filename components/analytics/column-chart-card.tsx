import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { getHitSlop } from "@/constants/layout";

import { ChartCard, LegendDot } from "./chart-card";
import { MISSING_VALUE, type ChartData } from "./chart-types";
import { ColumnChart } from "./column-chart";
import { DataTable } from "./data-table";

type ColumnChartCardProps = ChartData & {
  title: string;
  /** The table's heading for the column labels. */
  labelHeading: string;
  /** A line above the legend. */
  summary?: string;
};

/** A chart that can be switched to a table of the same values. */
export function ColumnChartCard({
  title,
  labelHeading,
  summary,
  ...chartData
}: ColumnChartCardProps): ReactElement {
  const { t } = useTranslation("analytics");
  const [isTableShown, setIsTableShown] = useState(false);
  const { series, columns, formatValue } = chartData;
  const toggleLabel = isTableShown ? t("showChart") : t("showTable");
  const legendTexts = series.map(({ name, total }) => (total ? `${name} ${total}` : name));

  const toggle = (
    <Pressable
      aria-label={`${toggleLabel}: ${title}`}
      hitSlop={getHitSlop(24)}
      onPress={() => setIsTableShown(!isTableShown)}
      className="min-h-6 justify-center"
    >
      <Text variant="secondary" maxFontSizeMultiplier={1.4} weight="semibold" color="primary-text">
        {toggleLabel}
      </Text>
    </Pressable>
  );

  return (
    <ChartCard title={title} action={toggle}>
      <View className="-mt-1.5 flex-row flex-wrap gap-x-3">
        {summary ? (
          <Text variant="caption" maxFontSizeMultiplier={1.4} color="muted" className="w-full">
            {summary}
          </Text>
        ) : null}
        {series.length > 1 &&
          series.map(({ name, color }, index) => (
            <View key={name} className="flex-row items-center gap-1">
              <LegendDot color={color} />
              <Text variant="caption" maxFontSizeMultiplier={1.4} color="muted">
                {legendTexts[index]}
              </Text>
            </View>
          ))}
      </View>
      {isTableShown ? (
        <DataTable
          label={title}
          headings={[labelHeading, ...series.map(({ name }) => name)]}
          rows={columns.map(({ label, values }) => ({
            key: label,
            label,
            values: values.map((value) => (value === null ? MISSING_VALUE : formatValue(value))),
          }))}
        />
      ) : (
        <ColumnChart
          description={t("chartDescription", { title, summary: summary ?? legendTexts.join(", ") })}
          {...chartData}
        />
      )}
    </ChartCard>
  );
}
