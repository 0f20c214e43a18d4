import type { ReactElement } from "react";

import { getHitSlop, MIN_TOUCH_TARGET_SIZE } from "@/constants/layout";
import { joinClassNames } from "@/lib/class-names";

import { Icon, type IconName } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { TONES, type Tone } from "./tones";

const SOLID_CLASS_NAMES = { primary: "bg-primary", success: "bg-success", danger: "bg-danger" };

type IconButtonProps = Omit<PressableProps, "children" | "style"> & {
  icon: IconName;
  label: string;
  variant?: "plain" | "tinted" | keyof typeof SOLID_CLASS_NAMES;
  /** The color of the plain and tinted variants. */
  tone?: Tone;
  /** Diameter. Defaults to 44 for the plain variant and to 36 otherwise. */
  size?: number;
  iconSize?: number;
};

export function IconButton({
  icon,
  label,
  variant = "plain",
  tone = "primary",
  size = variant === "plain" ? MIN_TOUCH_TARGET_SIZE : 36,
  iconSize = Math.min(32, Math.round(size * 0.55)),
  className,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const isSolid = variant !== "plain" && variant !== "tinted";
  return (
    <Pressable
      aria-label={label}
      hitSlop={getHitSlop(size)}
      className={joinClassNames(
        "items-center justify-center rounded-full",
        variant === "plain" ? "web:hover:bg-fill" : "web:hover:brightness-95",
        isSolid && SOLID_CLASS_NAMES[variant],
        variant === "tinted" && TONES[tone].tintClassName,
        className,
      )}
      style={{ width: size, height: size }}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} color={isSolid ? "on-primary" : TONES[tone].color} />
    </Pressable>
  );
}
