import type { ReactElement } from "react";

import { Text, type TextProps } from "@/components/ui/text";
import type { TextSegment } from "@/lib/search";

export function HighlightedText({
  segments,
  ...textProps
}: TextProps & { segments: TextSegment[] }): ReactElement {
  return (
    <Text {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text
            key={index}
            testID="search-match"
            weight="semibold"
            color="warning-text"
            className="bg-warning-tint"
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
