import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { Text } from "@/components/ui/text";
import { useThemeColors } from "@/hooks/use-theme-colors";

/** For a step whose total amount of work is unknown. */
export function ImportSpinner({ title, detail }: { title: string; detail?: string }): ReactElement {
  const colors = useThemeColors();
  return (
    <View role="status" className="grow items-center justify-center gap-1 p-6">
      <ActivityIndicator aria-hidden size="large" color={colors["primary-text"]} />
      <Text variant="heading" className="mt-3 text-center">
        {title}
      </Text>
      {detail ? (
        <Text color="muted" isTabular>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
