import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button } from "@/components/ui/button";
import { FormSheet } from "@/components/ui/form-sheet";
import { FormTextField } from "@/components/ui/form-text-field";
import { SettingsGroup } from "@/components/ui/settings-group";
import { showToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/api";
import { emailRule } from "@/lib/forms/rules";
import { useSendInvite } from "@/lib/members/invites";
import { useActiveNumbers } from "@/lib/numbers";

import { NumberChoiceRow } from "./number-choice-row";
import { RoleChoices } from "./role-choices";

const formSchema = z.object({ email: emailRule, role: z.enum(["member", "admin"]) });

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("team", { keyPrefix: "invite" });
  const sendInvite = useSendInvite();
  const numbers = useActiveNumbers().data ?? [];
  // Exclusions are stored, so that every number starts checked, also one that loads late.
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const numberIds = numbers.map(({ id }) => id).filter((id) => !excludedIds.includes(id));
  const { control, handleSubmit, setError, formState } = useForm<z.input<typeof formSchema>>({
    resolver: zodResolver(formSchema),
    defaultValues: { email: "", role: "member" },
  });

  function toggleNumber(numberId: string): void {
    setExcludedIds((ids) =>
      ids.includes(numberId) ? ids.filter((id) => id !== numberId) : [...ids, numberId],
    );
  }

  const submitInvite = handleSubmit((values) =>
    sendInvite.mutate(
      { ...values, numberIds },
      {
        onError: (error) => setError("email", { message: getErrorMessage(error) }),
        onSuccess: () => {
          onClose();
          showToast(t("sent", { email: values.email }));
        },
      },
    ),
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
      {numbers.length > 0 && (
        <SettingsGroup title={t("numbers")} footer={t("numbersFooter")}>
          {numbers.map((number) => (
            <NumberChoiceRow
              key={number.id}
              number={number}
              isChecked={numberIds.includes(number.id)}
              onPress={() => toggleNumber(number.id)}
            />
          ))}
        </SettingsGroup>
      )}
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleChoices value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}
