import type { ReactElement } from "react";
import { View } from "react-native";

import { joinClassNames } from "@/lib/class-names";

import { Icon, type IconName } from "./icon";
import { TONES, type Tone } from "./tones";

type IconTileProps = { icon: IconName; tone?: Tone; size?: number; shape?: "square" | "circle" };

export function IconTile({
  icon,
  tone = "primary",
  size = 36,
  shape = "square",
}: IconTileProps): ReactElement {
  return (
    <View
      className={joinClassNames(
        "items-center justify-center",
        shape === "circle" ? "rounded-full" : "rounded-[10px]",
        TONES[tone].tintClassName,
      )}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={TONES[tone].color} />
    </View>
  );
}
