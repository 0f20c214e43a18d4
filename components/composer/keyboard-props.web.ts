import type { TextInputProps } from "react-native";

/** Enter sends and Shift+Enter inserts a line break, except on a touch screen's keyboard. */
export function getKeyboardProps(body: string, onSend: () => void): TextInputProps {
  return {
    // For browsers without `field-sizing`, which also counts wrapped lines.
    numberOfLines: body.split("\n").length,
    onKeyPress: (event) => {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      const isTouchScreen = window.matchMedia("(pointer: coarse)").matches;
      if (key !== "Enter" || shiftKey || isComposing || isTouchScreen) return;
      event.preventDefault();
      onSend();
    },
  };
}
