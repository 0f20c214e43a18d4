import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatHour, groupDaysIntoPeriods, type Analytics, type Period } from "@/lib/analytics";
import { formatCount } from "@/lib/format/number";

import type { Column } from "./chart-types";
import { ColumnChartCard } from "./column-chart-card";
import { CALL_OUTCOMES } from "./outcomes-card";

type TrendCardProps = { analytics: Analytics };

function buildPeriodColumns(
  analytics: Analytics,
  getValues: (period: Period) => Column["values"],
): Column[] {
  return groupDaysIntoPeriods(analytics.days).map((period) => ({
    label: period.label,
    axisLabel: period.axisLabel,
    values: getValues(period),
  }));
}

export function CallVolumeCard({ analytics }: TrendCardProps): ReactElement {
  const { t } = useTranslation("analytics");
  return (
    <ColumnChartCard
      title={t("charts.volume")}
      labelHeading={t("headings.date")}
      series={CALL_OUTCOMES.map(({ key, color }) => ({
        name: t(`series.${key}`),
        color,
        total: formatCount(analytics.calls[key]),
      }))}
      columns={buildPeriodColumns(analytics, (period) =>
        CALL_OUTCOMES.map(({ key }) => period[key]),
      )}
      formatValue={formatCount}
    />
  );
}

export function BusiestHoursCard({ analytics }: TrendCardProps): ReactElement {
  const { t } = useTranslation("analytics");
  const [busiest] = [...analytics.hours].sort(
    (first, second) => second.calls.inbound - first.calls.inbound,
  );
  return (
    <ColumnChartCard
      title={t("charts.hours")}
      labelHeading={t("headings.hour")}
      summary={
        busiest &&
        t("busiestHour", {
          from: formatHour(busiest.hour),
          to: formatHour(busiest.hour + 1),
          count: busiest.calls.inbound,
        })
      }
      series={CALL_OUTCOMES.map(({ key, color }) => ({ name: t(`series.${key}`), color }))}
      columns={analytics.hours.map(({ hour, calls }) => ({
        label: formatHour(hour),
        axisLabel: formatHour(hour),
        values: CALL_OUTCOMES.map(({ key }) => calls[key]),
      }))}
      formatValue={formatCount}
    />
  );
}

export function AverageWaitCard({ analytics }: TrendCardProps): ReactElement {
  const { t } = useTranslation(["analytics", "ui"]);
  return (
    <ColumnChartCard
      title={t("charts.wait")}
      labelHeading={t("headings.date")}
      summary={t("waitSummary")}
      series={[{ name: t("series.wait"), color: "cyan-text" }]}
      columns={buildPeriodColumns(analytics, (period) => [period.averageWaitSec])}
      formatValue={(seconds) => t("ui:duration.seconds", { seconds: Math.round(seconds) })}
    />
  );
}

export function MessagesCard({ analytics }: TrendCardProps): ReactElement {
  const { t } = useTranslation("analytics");
  return (
    <ColumnChartCard
      title={t("charts.messages")}
      labelHeading={t("headings.date")}
      series={[
        {
          name: t("series.sent"),
          color: "violet-text",
          total: formatCount(analytics.messages.sent),
        },
        {
          name: t("series.received"),
          color: "input-border",
          total: formatCount(analytics.messages.received),
        },
      ]}
      columns={buildPeriodColumns(analytics, (period) => [period.sent, period.received])}
      formatValue={formatCount}
    />
  );
}
