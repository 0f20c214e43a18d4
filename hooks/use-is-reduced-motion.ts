export { useReducedMotion as useIsReducedMotion } from "react-native-reanimated";
