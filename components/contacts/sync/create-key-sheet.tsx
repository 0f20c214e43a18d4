import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/lib/api";
import { MAX_KEY_NAME_LENGTH, useCreateSyncKey } from "@/lib/contacts/sync-keys";
import { copyText } from "@/lib/platform/clipboard";

/** Asks for the key's name, then shows its secret once. */
export function CreateKeySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["contacts", "common"]);
  const createKey = useCreateSyncKey();
  const [isCopied, setIsCopied] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: z.string().trim().min(1, t("sync.nameRequired")) })),
    defaultValues: { name: "" },
  });
  const submitForm = handleSubmit((input) => {
    if (!createKey.isPending) createKey.mutate(input);
  });

  if (createKey.data) {
    const { secret } = createKey.data;
    return (
      <Sheet
        isOpen
        title={t("sync.secretTitle")}
        onClose={onClose}
        footer={
          <>
            <Button
              label={t(isCopied ? "sync.copied" : "sync.copySecret")}
              icon={isCopied ? "check" : "copy"}
              onPress={() => void copyText(secret).then(() => setIsCopied(true))}
            />
            <Button label={t("common:done")} variant="text" onPress={onClose} />
          </>
        }
      >
        <Banner icon="warning" message={t("sync.secretWarning")} />
        <View className="rounded-field bg-fill p-3.5">
          <Text selectable isTabular weight="medium">
            {secret}
          </Text>
        </View>
      </Sheet>
    );
  }

  return (
    <Sheet
      isOpen
      title={t("sync.create")}
      onClose={onClose}
      footer={
        <Button
          label={t("sync.submit")}
          isLoading={createKey.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t("sync.name")}
        hint={t("sync.nameHint")}
        error={createKey.error && getErrorMessage(createKey.error)}
        autoFocus
        maxLength={MAX_KEY_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
