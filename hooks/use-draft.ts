import { useState } from "react";

interface Draft<Value> {
  draft: Value;
  isDirty: boolean;
  setDraft: (value: Value) => void;
  /** Returns to the saved value, unless the draft has changed since `submittedValue` was sent. */
  markSaved: (submittedValue: Value) => void;
}

/** An editable copy of JSON data. It follows `savedValue` until the first edit. */
export function useDraft<Value>(savedValue: Value): Draft<Value> {
  const [editedValue, setEditedValue] = useState<Value | null>(null);
  return {
    draft: editedValue ?? savedValue,
    isDirty: editedValue !== null && JSON.stringify(editedValue) !== JSON.stringify(savedValue),
    setDraft: setEditedValue,
    markSaved: (submittedValue) =>
      setEditedValue((value) => (value === submittedValue ? null : value)),
  };
}
