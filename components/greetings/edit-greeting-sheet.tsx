import { useState, type ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Player } from "@/components/player/player";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { FieldError } from "@/components/ui/field-error";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { SwitchRow } from "@/components/ui/settings-row";
import { getErrorMessage } from "@/lib/api";
import {
  getGreetingName,
  MAX_GREETING_NAME_LENGTH,
  useDeleteGreeting,
  useUpdateGreeting,
  type Greeting,
} from "@/lib/greetings";

export function EditGreetingSheet({
  greeting,
  onClose,
}: {
  greeting: Greeting;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["greetings", "common"]);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: greeting.name, isDefault: greeting.isDefault },
  });
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const updateGreeting = useUpdateGreeting(greeting.id);
  const deleteGreeting = useDeleteGreeting(greeting.id);
  const submitForm = handleSubmit((changes) =>
    updateGreeting.mutate(changes, { onSuccess: onClose }),
  );

  const footer = (
    <>
      <Button
        label={t("common:save")}
        isLoading={updateGreeting.isPending}
        onPress={() => void submitForm()}
      />
      <Button
        label={t("edit.delete")}
        variant="dangerText"
        onPress={() => setIsConfirmingDelete(true)}
      />
    </>
  );

  return (
    <FormSheet
      isDirty={formState.isDirty}
      title={getGreetingName(greeting)}
      footer={footer}
      onClose={onClose}
    >
      <Card className="py-3">
        <Player
          source={{ mediaKey: greeting.mediaKey }}
          durationSec={greeting.durationSec}
          peaks={greeting.peaks}
        />
      </Card>
      <FormTextField
        control={control}
        name="name"
        label={t("name")}
        placeholder={t(`kinds.${greeting.kind}.title`)}
        maxLength={MAX_GREETING_NAME_LENGTH}
      />
      <Controller
        control={control}
        name="isDefault"
        render={({ field }) => (
          <SwitchRow
            label={t("edit.isDefault")}
            detail={t("edit.isDefaultDetail")}
            className="min-h-11 p-0"
            value={field.value}
            onValueChange={field.onChange}
          />
        )}
      />
      <FieldError message={updateGreeting.error && getErrorMessage(updateGreeting.error)} />
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        isDestructive
        title={t("edit.deleteTitle", { name: getGreetingName(greeting) })}
        message={greeting.isDefault ? t("edit.deleteDefaultMessage") : t("edit.deleteMessage")}
        confirmLabel={t("common:delete")}
        isLoading={deleteGreeting.isPending}
        errorMessage={deleteGreeting.error && getErrorMessage(deleteGreeting.error)}
        onConfirm={() => deleteGreeting.mutate(undefined, { onSuccess: onClose })}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </FormSheet>
  );
}
