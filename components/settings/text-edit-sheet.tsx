import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { getErrorMessage } from "@/lib/api";

interface TextEditSheetProps {
  title: string;
  label: string;
  hint?: string;
  initialValue: string;
  rule: z.ZodString;
  isMultiline?: boolean;
  onSave: (value: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits one text value. It closes once `onSave` resolves, and keeps the text if it rejects. */
export function TextEditSheet({
  title,
  label,
  hint,
  initialValue,
  rule,
  isMultiline,
  onSave,
  onClose,
}: TextEditSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ value: rule })),
    defaultValues: { value: initialValue },
  });

  const saveValue = handleSubmit(({ value }) =>
    onSave(value).then(onClose, (error: unknown) =>
      setError("value", { message: getErrorMessage(error) }),
    ),
  );

  return (
    <FormSheet
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t("save")} isLoading={formState.isSubmitting} onPress={saveValue} />}
    >
      <FormTextField
        autoFocus
        control={control}
        name="value"
        label={label}
        hint={hint}
        multiline={isMultiline}
        enterKeyHint={isMultiline ? "enter" : "done"}
        onSubmitEditing={isMultiline ? undefined : saveValue}
      />
    </FormSheet>
  );
}
