import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";

const TEXT_PROPS = {
  variant: "caption",
  color: "muted",
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
} as const;

type CallCaptionProps = { numberLabel: string; timing: string };

/** The business number and time of a call or voicemail row. Only `numberLabel` is truncated. */
export function CallCaption({ numberLabel, timing }: CallCaptionProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="number" size={14} color="muted" />
      <Text {...TEXT_PROPS} className="shrink">
        {numberLabel}
      </Text>
      <Text {...TEXT_PROPS} className="shrink-0">
        · {timing}
      </Text>
    </View>
  );
}
