import type { ReactElement } from "react";

import { Text, type TextProps } from "@/components/ui/text";
import { joinClassNames } from "@/lib/class-names";

const MAX_NAME_FONT_SCALE = 1.5;
/** At this scale, a phone number fits untruncated in a row that is 320 wide. */
const MAX_NUMBER_FONT_SCALE = 1.3;

type CounterpartTitleProps = TextProps & { isNumber: boolean };

/** The title of an Inbox row: a contact's name, or a phone number. */
export function CounterpartTitle({
  isNumber,
  className,
  ...textProps
}: CounterpartTitleProps): ReactElement {
  return (
    <Text
      variant="rowTitle"
      numberOfLines={1}
      maxFontSizeMultiplier={isNumber ? MAX_NUMBER_FONT_SCALE : MAX_NAME_FONT_SCALE}
      className={joinClassNames("text-left", className)}
      {...textProps}
    />
  );
}
