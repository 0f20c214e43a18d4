import type { ReactElement } from "react";

import { Button, type ButtonAction } from "./button";

/** A dashed button that appends an item to the list above it. */
export function AddButton({ label, onPress }: ButtonAction): ReactElement {
  return (
    <Button
      label={label}
      icon="add"
      variant="text"
      className="rounded-card border border-dashed border-input-border"
      onPress={onPress}
    />
  );
}
