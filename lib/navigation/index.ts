// The only importer of React Navigation: from Expo SDK 56, expo-router supplies these itself.
export type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
export {
  DarkTheme,
  DefaultTheme,
  type NavigationAction,
  ThemeProvider,
  useIsFocused,
  usePreventRemove,
} from "@react-navigation/native";
