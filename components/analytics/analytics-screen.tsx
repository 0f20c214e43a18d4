import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip, ChipRow } from "@/components/ui/chip";
import { DateRangeSheet } from "@/components/ui/date-range-sheet";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { FieldError } from "@/components/ui/field-error";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { Select } from "@/components/ui/select";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import {
  DEFAULT_RANGE_DAY_COUNT,
  useAnalytics,
  useExportAnalytics,
  type Analytics,
  type AnalyticsFilter,
} from "@/lib/analytics";
import { getErrorMessage } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import { getRecentDateRange, type DateRange } from "@/lib/format/calendar";
import { formatDateRange } from "@/lib/format/date";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { getTimeZoneName } from "@/lib/hours";
import { useNumbers } from "@/lib/numbers";

import { CampaignsCard } from "./campaigns-card";
import { MembersCard } from "./members-card";
import { MetricCards } from "./metric-cards";
import { OutcomesCard } from "./outcomes-card";
import { AverageWaitCard, BusiestHoursCard, CallVolumeCard, MessagesCard } from "./trend-cards";

const PRESET_DAY_COUNTS = [1, DEFAULT_RANGE_DAY_COUNT, 30];
const ALL_NUMBERS = "all";

function ReportSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-2">
      {[0, 1].map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          <Skeleton className="h-[90px] flex-1 rounded-card" />
          <Skeleton className="h-[90px] flex-1 rounded-card" />
        </View>
      ))}
      <Skeleton className="mt-1 h-56 rounded-card" />
      <Skeleton className="mt-1 h-36 rounded-card" />
    </SkeletonGroup>
  );
}

/** Omits the charts that would be empty, and the daily charts of a single day. */
function Report({
  analytics,
  filter,
}: {
  analytics: Analytics;
  filter: AnalyticsFilter;
}): ReactElement {
  const { t } = useTranslation("analytics");
  const exportAnalytics = useExportAnalytics();
  const { calls, messages } = analytics;
  const hasCalls = calls.inbound > 0;
  const hasMessages = messages.sent + messages.received > 0;
  const hasSeveralDays = analytics.days.length > 1;

  if (!hasCalls && !hasMessages && calls.outbound === 0) {
    return (
      <>
        <MetricCards analytics={analytics} />
        <EmptyState
          icon="analytics"
          tone="cyan"
          title={t("empty.title")}
          message={t("empty.message")}
        />
      </>
    );
  }

  return (
    <>
      <MetricCards analytics={analytics} />
      {hasCalls && hasSeveralDays && <CallVolumeCard analytics={analytics} />}
      {hasCalls && <CampaignsCard campaigns={analytics.campaigns} />}
      <MembersCard members={analytics.members} />
      {hasCalls && <OutcomesCard calls={calls} />}
      {hasCalls && <BusiestHoursCard analytics={analytics} />}
      {calls.answered > 0 && hasSeveralDays && <AverageWaitCard analytics={analytics} />}
      {hasMessages && hasSeveralDays && <MessagesCard analytics={analytics} />}
      <Button
        label={t("export")}
        icon="download"
        variant="secondary"
        isLoading={exportAnalytics.isPending}
        onPress={() => exportAnalytics.mutate(filter)}
      />
      <FieldError message={exportAnalytics.error && getErrorMessage(exportAnalytics.error)} />
      <Text variant="caption" color="muted" className="text-center">
        {t("timeZoneNote", { timeZone: getTimeZoneName(analytics.timezone) })}
      </Text>
    </>
  );
}

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation("analytics");
  const { country, timezone } = useWorkspace();
  const { data: numbers = [] } = useNumbers();
  // A preset's day count, or a custom range.
  const [rangeChoice, setRangeChoice] = useState<number | DateRange>(DEFAULT_RANGE_DAY_COUNT);
  const [numberChoice, setNumberChoice] = useState(ALL_NUMBERS);
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const isPreset = typeof rangeChoice === "number";
  const range = isPreset ? getRecentDateRange(rangeChoice, timezone) : rangeChoice;
  const filter = { ...range, numberId: numberChoice === ALL_NUMBERS ? undefined : numberChoice };
  const analyticsQuery = useAnalytics(filter);
  const refreshProps = usePullToRefresh(analyticsQuery.refetch);

  const numberOptions = [
    { value: ALL_NUMBERS, label: t("allNumbers") },
    ...numbers.map(({ id, label, e164, status }) => ({
      value: id,
      label,
      detail: status === "active" ? formatPhoneNumber(e164, country) : t("released"),
    })),
  ];

  const header = (
    <DetailHeader
      title={t("title")}
      subtitle={formatDateRange(range.from, range.to)}
      backHref="/settings"
      canWrapActions
    >
      {numbers.length > 1 && (
        <Select
          label={t("numberFilter")}
          isDetailHidden
          className="max-w-48"
          options={numberOptions}
          value={numberChoice}
          onChange={setNumberChoice}
        />
      )}
    </DetailHeader>
  );

  return (
    <Screen isScrollable header={header} className="gap-1.5 pt-1.5" {...refreshProps}>
      <View className="-mx-4">
        <ChipRow className="px-4">
          {PRESET_DAY_COUNTS.map((dayCount) => (
            <Chip
              key={dayCount}
              label={dayCount === 1 ? t("today") : t("dayCount", { count: dayCount })}
              isSelected={rangeChoice === dayCount}
              onPress={() => setRangeChoice(dayCount)}
            />
          ))}
          <Chip
            label={t("custom")}
            isSelected={!isPreset}
            onPress={() => setIsChoosingRange(true)}
          />
        </ChipRow>
      </View>
      <View className="grow gap-3">
        <QueryState query={analyticsQuery} skeleton={<ReportSkeleton />}>
          {(analytics) => <Report analytics={analytics} filter={filter} />}
        </QueryState>
      </View>
      {isChoosingRange && (
        <DateRangeSheet
          initialRange={range}
          timeZone={timezone}
          onApply={setRangeChoice}
          onClose={() => setIsChoosingRange(false)}
        />
      )}
    </Screen>
  );
}
