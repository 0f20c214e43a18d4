import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormSheet } from "@/components/settings/form-sheet";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { showToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/api";
import { emailRule } from "@/lib/forms/rules";
import { useSendInvite } from "@/lib/members/invites";

import { RoleChoices } from "./role-choices";

const formSchema = z.object({ email: emailRule, role: z.enum(["member", "admin"]) });

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("team", { keyPrefix: "invite" });
  const sendInvite = useSendInvite();
  const { control, handleSubmit, setError, formState } = useForm<z.input<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { email: "", role: "member" },
  });

  const submitInvite = handleSubmit((values) =>
    sendInvite.mutate(values, {
      onError: (error) => setError("email", { message: getErrorMessage(error) }),
      onSuccess: () => {
        onClose();
        showToast(t("sent", { email: values.email }));
      },
    }),
  );

  return (
    <FormSheet
      title={t("title")}
      isDirty={Boolean(formState.dirtyFields.email)}
      onClose={onClose}
      footer={
        <Button label={t("submit")} isLoading={sendInvite.isPending} onPress={submitInvite} />
      }
    >
      <FormTextField
        autoFocus
        control={control}
        name="email"
        label={t("email")}
        icon="mail"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleChoices value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}
