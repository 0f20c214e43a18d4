import type { ReactElement } from "react";
import { View } from "react-native";

import { getHitSlop } from "@/constants/layout";
import { joinClassNames } from "@/lib/class-names";

import type { ButtonAction } from "./button";
import { Pressable } from "./pressable";
import { Text } from "./text";

type SectionLabelProps = { label: string; action?: ButtonAction; className?: string };

export function SectionLabel({ label, action, className }: SectionLabelProps): ReactElement {
  return (
    <View
      className={joinClassNames(
        "min-h-6 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-1",
        className,
      )}
    >
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        maxFontSizeMultiplier={1.4}
        color="muted"
        className="shrink"
      >
        {label}
      </Text>
      {action && (
        <Pressable
          aria-label={action.accessibilityLabel}
          onPress={action.onPress}
          hitSlop={getHitSlop(24)}
          className="min-h-6 justify-center"
        >
          <Text
            variant="secondary"
            maxFontSizeMultiplier={1.4}
            weight="semibold"
            color="primary-text"
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
