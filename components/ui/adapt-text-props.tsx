import type { TextProps } from "react-native";

/** iOS and Android need no adaptation; the `.web` file has one. */
export function adaptTextProps(props: TextProps): TextProps {
  return props;
}
