import type { TextProps } from "react-native";

/** iOS and Android need no adaptation; the web twin does. */
export function adaptTextProps(props: TextProps): TextProps {
  return props;
}
