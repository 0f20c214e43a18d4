import type { TextInputProps } from "react-native";

/** A phone's return key inserts a line break, and its multiline field grows without help. */
export function getKeyboardProps(_body: string, _onSend: () => void): TextInputProps {
  return {};
}
