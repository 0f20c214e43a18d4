// A phone needs none of the browser's corrections: it keeps the layout of a covered screen, and its
// screen reader orders rows by their position.
export { FlashList as VirtualList } from "@shopify/flash-list";
