import { t } from "i18next";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/components/ui/tones";
import type { Schemas } from "@/lib/api";
import { formatShortDuration } from "@/lib/format/duration";
import { formatList } from "@/lib/format/name";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import type { DescriptionContext } from "@/lib/routing/descriptions";
import { useDescriptionContext } from "@/lib/routing/use-description-context";

import { STEP_APPEARANCES } from "./step-appearance";

type PathEntry = Schemas["PathEntry"];
type PathRow = { icon: IconName; tone: Tone; title: string; detail?: string };

/** Null for entries that the following row implies, such as "no answer". */
function describeEntry(
  entry: PathEntry,
  { country, getMemberShortName }: DescriptionContext,
): PathRow | null {
  const names = formatList(entry.userIds.map(getMemberShortName));
  switch (entry.type) {
    case "open":
    case "closed":
      return {
        icon: "clock",
        tone: entry.type === "open" ? "success" : "warning",
        title: t(`routing:path.${entry.type}`),
      };
    case "greeting":
      return { icon: "greeting", tone: "primary", title: t("routing:path.greeting") };
    case "menu":
      return { ...STEP_APPEARANCES.ivr, title: t("routing:path.menu") };
    case "menuChoice":
    case "menuInvalid":
    case "menuDefault":
      return {
        ...STEP_APPEARANCES.ivr,
        icon: "person",
        title: t(`routing:path.${entry.type}`, { digit: entry.digit }),
      };
    case "rang": {
      const duration = t("routing:path.upTo", {
        duration: formatShortDuration(entry.timeoutSec ?? 0),
      });
      const title = t("routing:path.rang", {
        names: entry.e164 ? formatPhoneNumber(entry.e164, country) : names,
      });
      return {
        icon: "ringing",
        tone: "success",
        title,
        detail: entry.name ? `${entry.name} · ${duration}` : duration,
      };
    }
    case "skipped":
      return {
        icon: "bell-off",
        tone: "neutral",
        title: t("routing:path.skipped", { names }),
        detail: t("routing:path.skippedDetail"),
      };
    case "voicemail":
      return {
        ...STEP_APPEARANCES.voicemail,
        title: t("routing:path.voicemail"),
        detail: t(
          entry.greetingKind === "closed"
            ? "routing:path.closedGreeting"
            : "routing:path.voicemailGreeting",
        ),
      };
    default:
      return null;
  }
}

/** What happens to a call, from top to bottom. */
export function CallPath({ path }: { path: PathEntry[] }): ReactElement {
  const descriptionContext = useDescriptionContext();
  const rows = path.flatMap((entry) => describeEntry(entry, descriptionContext) ?? []);

  return (
    <View role="list" aria-live="polite">
      {rows.map(({ icon, tone, title, detail }, index) => (
        <View key={index} role="listitem" className="flex-row gap-3">
          <View className="items-center">
            <IconTile icon={icon} tone={tone} size={32} shape="circle" />
            {index < rows.length - 1 && (
              <View className="my-0.5 min-h-2.5 w-0.5 flex-1 bg-connector" />
            )}
          </View>
          <View className="flex-1 pb-2.5 pt-1.5">
            <Text weight="medium">{title}</Text>
            {detail ? (
              <Text variant="secondary" color="muted">
                {detail}
              </Text>
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}
