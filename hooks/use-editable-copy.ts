import { useState } from "react";

interface EditableCopy<Value> {
  draft: Value;
  isDirty: boolean;
  /** The saved version that the draft started from. The server refuses a save if it is outdated. */
  baseVersion: string | undefined;
  setDraft: (value: Value) => void;
  /** Returns to the saved value, unless the draft has changed since `submittedValue` was sent. */
  markSaved: (submittedValue: Value, newVersion: string) => void;
}

interface Edit<Value> {
  value: Value;
  baseVersion: string | undefined;
}

/** An editable copy of JSON data. It follows `savedValue` until the first edit. */
export function useEditableCopy<Value>(
  savedValue: Value,
  savedVersion: string | undefined,
): EditableCopy<Value> {
  const [edit, setEdit] = useState<Edit<Value> | null>(null);
  const baseVersion = edit ? edit.baseVersion : savedVersion;
  return {
    draft: edit ? edit.value : savedValue,
    isDirty: edit !== null && JSON.stringify(edit.value) !== JSON.stringify(savedValue),
    baseVersion,
    setDraft: (value) => setEdit({ value, baseVersion }),
    markSaved: (submittedValue, newVersion) =>
      setEdit((current) =>
        current === null || current.value === submittedValue
          ? null
          : { ...current, baseVersion: newVersion },
      ),
  };
}
