import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeField } from "@/components/ui/date-time-field";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable } from "@/components/ui/pressable";
import { Switch } from "@/components/ui/switch";
import { Text } from "@/components/ui/text";
import { getHitSlop } from "@/constants/layout";
import type { Day, Interval } from "@/lib/hours/weekly";

type IntervalFieldsProps = {
  name: string;
  interval: Interval;
  onChange: (interval: Interval) => void;
};

function IntervalFields({ name, interval, onChange }: IntervalFieldsProps): ReactElement {
  const { t } = useTranslation("hours");
  const { open, close } = interval;
  const isOvernight = close < open && close !== "00:00";
  return (
    <View className="flex-1 gap-1 pr-2">
      <View className="flex-row flex-wrap items-center gap-y-1">
        <DateTimeField
          mode="time"
          label={t("day.opens", { name })}
          value={open}
          onChange={(time) => onChange({ open: time, close })}
        />
        <Text aria-hidden variant="secondary" color="muted" className="max-w-5 grow text-center">
          –
        </Text>
        <DateTimeField
          mode="time"
          label={t("day.closes", { name })}
          value={close}
          onChange={(time) => onChange({ open, close: time })}
        />
      </View>
      {(isOvernight || open === close) && (
        <Text variant="caption" color="muted">
          {isOvernight ? t("day.overnight") : t("day.allDay")}
        </Text>
      )}
    </View>
  );
}

type DayRowProps = {
  day: Day;
  intervals: Interval[];
  onChange: (intervals: Interval[]) => void;
  onToggle: (isOpen: boolean) => void;
  onOpenMenu: () => void;
};

export function DayRow({
  day,
  intervals,
  onChange,
  onToggle,
  onOpenMenu,
}: DayRowProps): ReactElement {
  const { t } = useTranslation("hours");
  const dayName = t(`days.${day}`);
  const isOpen = intervals.length > 0;

  return (
    <View className="flex-row items-start px-3 py-2">
      <Pressable
        aria-label={t("day.options", { day: dayName })}
        hitSlop={getHitSlop(36)}
        onPress={onOpenMenu}
        className="min-h-9 w-1/5 max-w-24 flex-row items-center"
      >
        <Text
          variant="rowTitle"
          color={isOpen ? "foreground" : "muted"}
          maxFontSizeMultiplier={1.2}
        >
          {t(`shortDays.${day}`)}
        </Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Pressable>
      <View className="flex-1 gap-2">
        {!isOpen && (
          <Text color="muted" maxFontSizeMultiplier={1.2} className="py-2 pl-1">
            {t("day.closed")}
          </Text>
        )}
        {intervals.map((interval, index) => {
          const name =
            index === 0 ? dayName : t("day.extraInterval", { day: dayName, number: index + 1 });
          return (
            <View key={index} className="flex-row items-start">
              <IntervalFields
                name={name}
                interval={interval}
                onChange={(changed) =>
                  onChange(intervals.map((other) => (other === interval ? changed : other)))
                }
              />
              {index > 0 ? (
                <IconButton
                  icon="close"
                  tone="neutral"
                  size={36}
                  className="mx-[5px]"
                  label={t("day.remove", { name })}
                  onPress={() => onChange(intervals.filter((other) => other !== interval))}
                />
              ) : (
                <View className="w-[46px]" />
              )}
            </View>
          );
        })}
      </View>
      <View className="absolute right-3 top-3">
        <Switch label={t("day.isOpen", { day: dayName })} value={isOpen} onValueChange={onToggle} />
      </View>
    </View>
  );
}
