import { Platform, type PressableProps } from "react-native";

/** A toggle button's state: ARIA calls it "pressed", and iOS and Android "selected". */
export function buildToggleStateProps(isSelected: boolean | undefined): object {
  return Platform.OS === "web" ? { "aria-pressed": isSelected } : { "aria-selected": isSelected };
}

/** react-native-web activates only the button role on Space; checkboxes, radios and switches need it too. */
export function buildSpaceKeyProps(
  onActivate: () => void,
  disabled: PressableProps["disabled"],
): object {
  if (Platform.OS !== "web" || disabled) return {};
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== " ") return;
      event.preventDefault();
      onActivate();
    },
  };
}
