import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OptionSheet, type SheetOption } from "@/components/ui/option-sheet";
import { SettingsGroup } from "@/components/ui/settings-group";
import type { Schedule } from "@/lib/hours";
import {
  ALL_DAY_INTERVAL,
  appendInterval,
  DAYS_FROM_MONDAY,
  getDayIntervals,
  getTypicalIntervals,
  setDayIntervals,
  WEEKDAYS,
  type Day,
  type Interval,
} from "@/lib/hours/weekly";

import { DayRow } from "./day-row";

const MAX_INTERVALS_PER_DAY = 10;

type WeeklyHoursProps = {
  weekly: Schedule["weekly"];
  onChange: (weekly: Schedule["weekly"]) => void;
};

export function WeeklyHours({ weekly, onChange }: WeeklyHoursProps): ReactElement {
  const { t } = useTranslation("hours");
  const [menuDay, setMenuDay] = useState<Day | null>(null);
  const changeDays = (days: readonly Day[], intervals: Interval[]): void =>
    onChange(setDayIntervals(weekly, days, intervals));

  function buildMenuOptions(day: Day): SheetOption[] {
    const intervals = getDayIntervals(weekly, day);
    return [
      {
        icon: "add",
        label: t("menu.addInterval"),
        detail: t("menu.addIntervalDetail"),
        disabled: intervals.length >= MAX_INTERVALS_PER_DAY,
        onPress: () => changeDays([day], appendInterval(intervals)),
      },
      {
        icon: "clock",
        label: t("day.allDay"),
        onPress: () => changeDays([day], [ALL_DAY_INTERVAL]),
      },
      {
        icon: "copy",
        label: t("menu.copyToWeekdays"),
        onPress: () => changeDays(WEEKDAYS, intervals),
      },
      {
        icon: "copy",
        label: t("menu.copyToAll"),
        onPress: () => changeDays(DAYS_FROM_MONDAY, intervals),
      },
    ];
  }

  return (
    <>
      <SettingsGroup title={t("weekly")} footer={t("weeklyHint")} dividerClassName="ml-3">
        {DAYS_FROM_MONDAY.map((day) => (
          <DayRow
            key={day}
            day={day}
            intervals={getDayIntervals(weekly, day)}
            onChange={(intervals) => changeDays([day], intervals)}
            onToggle={(isOpen) => changeDays([day], isOpen ? getTypicalIntervals(weekly) : [])}
            onOpenMenu={() => setMenuDay(day)}
          />
        ))}
      </SettingsGroup>
      {menuDay !== null && (
        <OptionSheet
          isOpen
          title={t(`days.${menuDay}`)}
          options={buildMenuOptions(menuDay)}
          onClose={() => setMenuDay(null)}
        />
      )}
    </>
  );
}
