import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { SectionLabel } from "@/components/ui/section-label";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/components/ui/tones";
import { useWorkspace } from "@/lib/auth";
import type { Call, RoutingLogEntry } from "@/lib/calls/types";
import { formatDuration } from "@/lib/format/duration";
import { formatList } from "@/lib/format/name";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { useMemberShortName } from "@/lib/members";

const ENTRY_STYLES: Record<RoutingLogEntry["type"], { icon: IconName; tone: Tone }> = {
  open: { icon: "clock", tone: "success" },
  closed: { icon: "clock", tone: "warning" },
  greeting: { icon: "greeting", tone: "primary" },
  menu: { icon: "keypad", tone: "violet" },
  menuChoice: { icon: "keypad", tone: "violet" },
  menuInvalid: { icon: "keypad", tone: "warning" },
  menuDefault: { icon: "keypad", tone: "neutral" },
  rang: { icon: "ringing", tone: "primary" },
  skipped: { icon: "person-remove", tone: "neutral" },
  limitReached: { icon: "call-forward", tone: "warning" },
  noAnswer: { icon: "call-missed", tone: "warning" },
  voicemail: { icon: "voicemail", tone: "violet" },
  declined: { icon: "call-end", tone: "danger" },
  answered: { icon: "call", tone: "success" },
  connectionLost: { icon: "offline", tone: "danger" },
  transferStarted: { icon: "call-forward", tone: "cyan" },
  transferred: { icon: "call-forward", tone: "success" },
  transferReturned: { icon: "undo", tone: "cyan" },
};

/** What happened to the call, in order, with the time since its start. */
export function RoutingPathCard({ call }: { call: Call }): ReactElement | null {
  const { t } = useTranslation("calls");
  const { country } = useWorkspace();
  const getMemberShortName = useMemberShortName();
  const { routingLog, startedAt } = call;
  if (routingLog.length === 0) return null;

  function describeEntry({ type, userIds, e164, digit, name }: RoutingLogEntry): string {
    const memberNames = userIds.map(getMemberShortName);
    const names = e164 ? formatPhoneNumber(e164, country) : formatList(memberNames);
    if (type === "rang" && name) return t("path.rangGroup", { group: name, names });
    if (type === "menuInvalid" && !digit) return t("path.menuTimeout");
    return t(`path.${type}`, { names, digit: digit ?? "" });
  }

  return (
    <View className="gap-1.5">
      <SectionLabel label={t("path.title")} />
      <Card role="list" className="py-2">
        {routingLog.map((entry, index) => (
          <View key={index} accessible role="listitem" className="flex-row items-stretch gap-3">
            <View className="items-center">
              <View className={index > 0 ? "min-h-1.5 w-px grow bg-connector" : "min-h-1.5 grow"} />
              <IconTile {...ENTRY_STYLES[entry.type]} size={28} shape="circle" />
              <View
                className={
                  index < routingLog.length - 1
                    ? "min-h-1.5 w-px grow bg-connector"
                    : "min-h-1.5 grow"
                }
              />
            </View>
            <Text variant="secondary" className="flex-1 self-center py-1">
              {describeEntry(entry)}
            </Text>
            <Text variant="caption" color="muted" isTabular className="self-center">
              {formatDuration((Date.parse(entry.at) - Date.parse(startedAt)) / 1000)}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}
