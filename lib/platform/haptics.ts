import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  if (Platform.OS === "web") return;
  // A device without a haptic engine rejects; the feedback is optional.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
