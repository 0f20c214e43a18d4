import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { SettingsRow } from "@/components/ui/settings-row";
import { showToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/api";
import type { Contact } from "@/lib/contacts";
import { useDeleteContact } from "@/lib/contacts/mutations";

export function DeleteContactRow({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation(["contacts", "common"]);
  const router = useRouter();
  const deleteContact = useDeleteContact(contact.id, leaveScreen);
  const [isConfirming, setIsConfirming] = useState(false);

  function leaveScreen(): void {
    setIsConfirming(false);
    showToast(t("delete.done"));
    if (router.canGoBack()) router.back();
    else router.replace("/contacts");
  }

  function closeDialog(): void {
    setIsConfirming(false);
    deleteContact.reset();
  }

  return (
    <>
      <SettingsRow
        isDestructive
        icon="delete"
        label={t("delete.action")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t("delete.title", { name: contact.name })}
        message={t("delete.message")}
        confirmLabel={t("common:delete")}
        isLoading={deleteContact.isPending}
        errorMessage={deleteContact.error && getErrorMessage(deleteContact.error)}
        onConfirm={() => deleteContact.mutate()}
        onCancel={closeDialog}
      />
    </>
  );
}
