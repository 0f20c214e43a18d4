import { useRouter } from "expo-router";
import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { showToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import type { Contact } from "@/lib/contacts";
import { MAX_NUMBER_COUNT } from "@/lib/contacts/contact-form";
import { useAddContactNumber } from "@/lib/contacts/mutations";
import { formatPhoneNumber } from "@/lib/format/phone-number";

import { SearchableContactList } from "./searchable-contact-list";

interface AddNumberDialogProps {
  contact: Contact;
  e164: string;
  onCancel: () => void;
}

function AddNumberDialog({ contact, e164, onCancel }: AddNumberDialogProps): ReactElement {
  const { t } = useTranslation("contacts");
  const { country } = useWorkspace();
  const router = useRouter();
  const addNumber = useAddContactNumber(contact.id);
  const { name } = contact;
  const isAtLimit = contact.e164s.length >= MAX_NUMBER_COUNT;

  function leaveScreen(): void {
    showToast(t("addNumber.done", { name }));
    if (router.canGoBack()) router.back();
    else router.replace({ pathname: "/contacts/[id]", params: { id: contact.id } });
  }

  return (
    <ConfirmDialog
      isOpen
      title={t("addNumber.confirmTitle", { name })}
      message={
        isAtLimit
          ? t("addNumber.atLimit", { limit: MAX_NUMBER_COUNT })
          : t("addNumber.confirmMessage", { number: formatPhoneNumber(e164, country) })
      }
      confirmLabel={t("addNumber.confirm")}
      isConfirmDisabled={isAtLimit}
      isLoading={addNumber.isPending}
      errorMessage={addNumber.error && getErrorMessage(addNumber.error)}
      onConfirm={() => addNumber.mutate(e164, { onSuccess: leaveScreen })}
      onCancel={onCancel}
    />
  );
}

/** Adds `e164` to the existing contact that the user picks. */
export function AddNumberScreen({ e164 }: { e164: string }): ReactElement {
  const { t } = useTranslation("contacts");
  const { country } = useWorkspace();
  const router = useRouter();
  const [pickedContact, setPickedContact] = useState<Contact | null>(null);
  const pickContact = useCallback((contact: Contact) => {
    Keyboard.dismiss();
    setPickedContact(contact);
  }, []);

  const emptyState = (
    <EmptyState
      icon="contacts"
      title={t("empty.title")}
      message={t("addNumber.emptyMessage")}
      action={{
        label: t("form.newTitle"),
        onPress: () => router.replace({ pathname: "/contacts/new", params: { number: e164 } }),
      }}
    />
  );

  return (
    <Screen
      className="pt-2"
      header={
        <DetailHeader
          title={t("addNumber.title")}
          subtitle={formatPhoneNumber(e164, country)}
          backHref="/contacts"
        />
      }
    >
      <SearchableContactList empty={emptyState} onPick={pickContact} />
      {pickedContact && (
        <AddNumberDialog
          contact={pickedContact}
          e164={e164}
          onCancel={() => setPickedContact(null)}
        />
      )}
    </Screen>
  );
}
