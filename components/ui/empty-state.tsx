import type { ReactElement } from "react";
import { View } from "react-native";

import { joinClassNames } from "@/lib/class-names";

import { Button, type ButtonAction } from "./button";
import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";
import type { Tone } from "./tones";

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  className?: string;
};

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
  className,
}: EmptyStateProps): ReactElement {
  return (
    <View className={joinClassNames("grow items-center justify-center px-6 py-8", className)}>
      <IconTile icon={icon} tone={tone} size={84} shape="circle" />
      <Text role="heading" aria-level={2} variant="heading" className="mt-5 text-center">
        {title}
      </Text>
      <Text color="muted" className="mt-2 max-w-72 text-center web:text-balance">
        {message}
      </Text>
      {(action || secondaryAction) && (
        <View className="mt-6 min-w-56 gap-1">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
