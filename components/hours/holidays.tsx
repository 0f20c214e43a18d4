import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { DateTimeField } from "@/components/ui/date-time-field";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { addCalendarDays, getZonedDateTime } from "@/lib/format/calendar";
import { formatFullDate } from "@/lib/format/date";

type HolidaysProps = {
  holidays: string[];
  timeZone: string;
  onChange: (holidays: string[]) => void;
};

export function Holidays({ holidays, timeZone, onChange }: HolidaysProps): ReactElement {
  const { t } = useTranslation("hours");
  const [newDate, setNewDate] = useState<string | null>(null);
  const today = getZonedDateTime(timeZone).date;

  function addHoliday(date: string): void {
    setNewDate(null);
    onChange([...new Set([...holidays, date])].sort());
  }

  return (
    <>
      <SettingsGroup
        title={t("holidays.title")}
        action={{ label: t("holidays.add"), onPress: () => setNewDate(addCalendarDays(today, 1)) }}
        footer={t("holidays.hint")}
        dividerClassName="ml-12"
      >
        {holidays.length === 0 && (
          <Text color="muted" className="p-4">
            {t("holidays.empty")}
          </Text>
        )}
        {holidays.map((date) => (
          <View key={date} className="min-h-12 flex-row items-center gap-3 pl-4 pr-1">
            <Icon name="calendar" size={20} color="muted" />
            <Text color={date < today ? "muted" : "foreground"} className="flex-1">
              {formatFullDate(date)}
            </Text>
            <IconButton
              icon="close"
              tone="neutral"
              iconSize={20}
              label={t("day.remove", { name: formatFullDate(date) })}
              onPress={() => onChange(holidays.filter((other) => other !== date))}
            />
          </View>
        ))}
      </SettingsGroup>
      {newDate !== null && (
        <Sheet
          isOpen
          title={t("holidays.add")}
          onClose={() => setNewDate(null)}
          footer={<Button label={t("holidays.confirm")} onPress={() => addHoliday(newDate)} />}
        >
          <SettingsGroup footer={t("holidays.hint")}>
            <SettingsRow
              label={t("holidays.date")}
              trailing={
                <DateTimeField
                  mode="date"
                  label={t("holidays.date")}
                  value={newDate}
                  onChange={setNewDate}
                />
              }
            />
          </SettingsGroup>
        </Sheet>
      )}
    </>
  );
}
