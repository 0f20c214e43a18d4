import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getHitSlop } from "@/constants/layout";
import { joinClassNames } from "@/lib/class-names";
import { useIsOnline } from "@/lib/query";

import type { ButtonAction } from "./button";
import { Icon, type IconName } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";
import { TONES, type Tone } from "./tones";

/** On a phone, the action moves below a longer message. */
const MAX_SHORT_MESSAGE_LENGTH = 80;

type BannerProps = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: ButtonAction;
  className?: string;
};

export function Banner({
  tone = "warning",
  icon = tone === "danger" ? "error" : "info",
  title,
  message,
  action,
  className,
}: BannerProps): ReactElement {
  const { tintClassName, color } = TONES[tone];
  const isMessageLong = (message?.length ?? 0) > MAX_SHORT_MESSAGE_LENGTH;
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      className={joinClassNames(
        "flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-card bg-surface px-3.5 py-3",
        className,
      )}
    >
      <View className={joinClassNames("absolute inset-0 rounded-card", tintClassName)} />
      <View
        className={joinClassNames(
          "shrink grow flex-row items-center gap-3",
          isMessageLong ? "basis-64" : "basis-40",
        )}
      >
        <Icon name={icon} size={22} color={color} />
        <View className="flex-1">
          {title ? (
            <Text variant="secondary" weight="semibold">
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="secondary">{message}</Text> : null}
        </View>
      </View>
      {action && (
        <Pressable
          onPress={action.onPress}
          hitSlop={getHitSlop(32)}
          className="min-h-8 justify-center rounded-full bg-surface px-3.5"
        >
          <Text
            variant="secondary"
            weight="semibold"
            color={tone === "neutral" ? "primary-text" : color}
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

/** The slim "No connection" bar. `Screen` includes it. */
export function OfflineBanner({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation("ui");
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className={joinClassNames(
        "min-h-8 flex-row items-center justify-center gap-1.5 bg-surface px-4",
        className,
      )}
    >
      <View className="absolute inset-0 bg-warning-tint" />
      <Icon name="offline" size={16} color="warning-text" />
      <Text variant="secondary" weight="semibold" color="warning-text">
        {t("noConnection")}
      </Text>
    </View>
  );
}
