import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { Text } from "@/components/ui/text";
import { useThemeColors } from "@/hooks/use-theme-colors";

import type { ChartData, Column } from "./chart-types";

const PLOT_HEIGHT = 112;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.66;
const Y_AXIS_WIDTH = 36;
const SECTION_COUNT = 2;
const LABEL_WIDTH = 52;
/** Intervals that fall on round hours or on the same weekday. */
const LABEL_INTERVALS = [1, 2, 3, 6, 7, 14];
/** With more columns, totals do not fit above the bars and a y axis replaces them. */
const MAX_COLUMNS_WITH_TOTALS = 7;

function sumValues(column: Column): number {
  return column.values.reduce<number>((sum, value) => sum + (value ?? 0), 0);
}

/** Rounds up to a value whose half is a round number. */
function getAxisMaximum(maxTotal: number): number {
  const step = 10 ** Math.max(0, Math.floor(Math.log10(maxTotal / SECTION_COUNT)));
  return Math.ceil(maxTotal / SECTION_COUNT / step) * step * SECTION_COUNT;
}

function Plot({
  series,
  columns,
  formatValue,
  width,
}: ChartData & { width: number }): ReactElement {
  const colors = useThemeColors();
  const hasTotals = columns.length <= MAX_COLUMNS_WITH_TOTALS;
  const yAxisWidth = hasTotals ? 0 : Y_AXIS_WIDTH;
  const columnWidth = (width - yAxisWidth) / columns.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const spacing = columnWidth - barWidth;
  const maxTotal = Math.max(1, ...columns.map(sumValues));
  const labelInterval = hasTotals
    ? 1
    : (LABEL_INTERVALS.find((interval) => interval * columnWidth >= LABEL_WIDTH) ?? columns.length);

  const stackData = columns.map((column) => ({
    stacks: series.map(({ color }, index) => ({
      value: column.values[index] ?? 0,
      color: colors[color],
      marginBottom: index > 0 ? 1 : 0,
    })),
    topLabelComponent:
      hasTotals && sumValues(column) > 0
        ? () => (
            <View className="items-center" style={{ width: columnWidth }}>
              <Text variant="caption" color="muted" allowFontScaling={false} numberOfLines={1}>
                {formatValue(sumValues(column))}
              </Text>
            </View>
          )
        : undefined,
    topLabelContainerStyle: { justifyContent: "flex-end" as const },
  }));

  return (
    <>
      {/* A margin replaces `initialSpacing`, which the library applies twice on the web. */}
      <View style={{ marginLeft: spacing / 2 }}>
        <BarChart
          stackData={stackData}
          width={width - yAxisWidth - spacing}
          height={PLOT_HEIGHT}
          maxValue={hasTotals ? maxTotal : getAxisMaximum(maxTotal)}
          noOfSections={SECTION_COUNT}
          barWidth={barWidth}
          spacing={spacing}
          initialSpacing={0}
          endSpacing={0}
          stackBorderTopLeftRadius={3}
          stackBorderTopRightRadius={3}
          hideRules={hasTotals}
          rulesType="solid"
          rulesColor={colors.border}
          xAxisColor={colors.border}
          xAxisLabelsHeight={0}
          yAxisThickness={0}
          yAxisExtraHeight={hasTotals ? 18 : 8}
          yAxisLabelWidth={yAxisWidth}
          hideYAxisText={hasTotals}
          yAxisTextStyle={{ color: colors.muted, fontSize: 11 }}
          formatYLabel={(label) => formatValue(Number(label))}
          disablePress
          disableScroll
        />
      </View>
      {/* The library clips a label to its bar's width, which is too narrow for a month of days. */}
      <View className="h-4">
        {columns.map(
          ({ axisLabel }, index) =>
            index % labelInterval === 0 && (
              <Text
                key={index}
                variant="caption"
                color="muted"
                allowFontScaling={false}
                numberOfLines={1}
                className="absolute text-center"
                style={{
                  width: LABEL_WIDTH,
                  left: yAxisWidth + (index + 0.5) * columnWidth - LABEL_WIDTH / 2,
                }}
              >
                {axisLabel}
              </Text>
            ),
        )}
      </View>
    </>
  );
}

/** Stacked columns that fill the available width. `description` is what a screen reader announces. */
export function ColumnChart({
  description,
  ...chartData
}: ChartData & { description: string }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className="min-h-[148px] justify-end"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <Plot {...chartData} width={width} />}
    </View>
  );
}
