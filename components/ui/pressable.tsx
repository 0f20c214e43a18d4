import type { ReactElement, Ref } from "react";
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type View,
} from "react-native";

import { joinClassNames } from "@/lib/class-names";

export const ROW_HOVER_CLASS_NAME = "web:hover:bg-fill/50";

export type PressableProps = NativePressableProps & { ref?: Ref<View> };

/** Dims while pressed and while disabled. global.css draws the keyboard focus ring. */
export function Pressable({
  role,
  accessibilityRole,
  className,
  disabled,
  ...pressableProps
}: PressableProps): ReactElement {
  return (
    <NativePressable
      role={role ?? (accessibilityRole ? undefined : "button")}
      accessibilityRole={accessibilityRole}
      disabled={disabled}
      className={joinClassNames("active:opacity-60", disabled && "opacity-40", className)}
      {...pressableProps}
    />
  );
}
