import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";

/** An inline error beside the control that caused it. Renders nothing without a message. */
export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon name="error-filled" size={16} color="danger-text" />
      </View>
      <Text
        role="alert"
        aria-live="polite"
        variant="secondary"
        color="danger-text"
        className="shrink"
      >
        {message}
      </Text>
    </View>
  );
}
