import type { KeyboardDialingOptions } from "./keyboard-dialing-types";

/** Phones dial with the on-screen keys only. */
export function useKeyboardDialing(_options: KeyboardDialingOptions): void {}
