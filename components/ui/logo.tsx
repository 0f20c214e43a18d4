import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { COLORS } from "@/constants/colors";
import { LOGO_PATHS, LOGO_SIZE, LOGO_STROKE_WIDTH } from "@/constants/logo";

export function Logo({ size = 76 }: { size?: number }): ReactElement {
  const { primary, "on-primary": onPrimary } = COLORS.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        <Path d={LOGO_PATHS.bubble} fill={primary} />
        <Path d={LOGO_PATHS.person} fill={onPrimary} />
        <Path
          d={LOGO_PATHS.waves}
          fill="none"
          stroke={onPrimary}
          strokeWidth={LOGO_STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
