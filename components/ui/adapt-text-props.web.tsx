import { Children, type ReactNode } from "react";
import type { TextProps } from "react-native";

/** The hyphenated part of a phone number. Its other separators are no-break spaces. */
const HYPHENATED_DIGITS = /(\b\d{2,5}(?:-\d{2,5}){1,3}\b)/;

/** Browsers, unlike iOS and Android, break a line after a hyphen between digits. */
function preventNumberWrapping(child: ReactNode): ReactNode {
  if (typeof child !== "string" || !HYPHENATED_DIGITS.test(child)) return child;
  // `split` returns the captured matches at the odd indexes.
  return child.split(HYPHENATED_DIGITS).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: "nowrap" }}>
        {part}
      </span>
    ),
  );
}

/**
 * Keeps phone numbers on one line. Browsers ignore `maxFontSizeMultiplier`, so it is exposed as
 * `data-max-font-scale`, which the large-text screenshots read.
 */
export function adaptTextProps(props: TextProps): TextProps & { dataSet: object } {
  const { children, numberOfLines, allowFontScaling, maxFontSizeMultiplier } = props;
  return {
    ...props,
    children: numberOfLines === 1 ? children : Children.map(children, preventNumberWrapping),
    dataSet: { maxFontScale: allowFontScaling === false ? 1 : maxFontSizeMultiplier },
  };
}
