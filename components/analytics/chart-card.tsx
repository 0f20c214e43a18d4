import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/colors";
import { useThemeColors } from "@/hooks/use-theme-colors";

export function LegendDot({ color }: { color: ColorName }): ReactElement {
  return (
    <View className="size-2 rounded-full" style={{ backgroundColor: useThemeColors()[color] }} />
  );
}

type ChartCardProps = { title: string; action?: ReactNode; children: ReactNode };

export function ChartCard({ title, action, children }: ChartCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title} className="gap-2 pt-3">
      <View className="min-h-6 flex-row items-center justify-between gap-3">
        <Text
          role="heading"
          aria-level={2}
          variant="rowTitle"
          maxFontSizeMultiplier={1.5}
          className="shrink"
        >
          {title}
        </Text>
        {action}
      </View>
      {children}
    </Card>
  );
}
