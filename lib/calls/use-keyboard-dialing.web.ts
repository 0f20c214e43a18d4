import { useEffect } from "react";

import type { KeyboardDialingOptions } from "./keyboard-dialing-types";

function isEditingText({ target }: Event): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

/** Dials with the computer's keyboard and clipboard, wherever the focus is. */
export function useKeyboardDialing(options: KeyboardDialingOptions): void {
  const { isEnabled, onKey, onBackspace, onPaste, onSubmit } = options;

  useEffect(() => {
    if (!isEnabled) return undefined;

    // Enter presses the focused control, so typing removes the focus to make Enter submit.
    function releaseFocus(): void {
      if (onSubmit && document.activeElement instanceof HTMLElement) document.activeElement.blur();
    }

    function handleKeyDown(event: KeyboardEvent): void {
      if (isEditingText(event) || event.ctrlKey || event.metaKey) return;
      if (/^[\d*#+]$/.test(event.key)) {
        event.preventDefault();
        releaseFocus();
        onKey(event.key);
      } else if (event.key === "Backspace") {
        onBackspace?.();
      } else if (event.key === "Enter" && event.target === document.body) {
        onSubmit?.();
      }
    }

    function handlePaste(event: ClipboardEvent): void {
      if (isEditingText(event)) return;
      releaseFocus();
      onPaste?.(event.clipboardData?.getData("text") ?? "");
    }

    document.addEventListener("keydown", handleKeyDown);
    document.addEventListener("paste", handlePaste);
    return () => {
      document.removeEventListener("keydown", handleKeyDown);
      document.removeEventListener("paste", handlePaste);
    };
  }, [isEnabled, onKey, onBackspace, onPaste, onSubmit]);
}
