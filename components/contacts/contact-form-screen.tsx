import { zodResolver } from "@hookform/resolvers/zod";
import { useRouter } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useFieldArray, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { DetailHeader } from "@/components/ui/detail-header";
import { FormTextField } from "@/components/ui/form-text-field";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";
import { getErrorMessage } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import type { Contact } from "@/lib/contacts";
import {
  buildContactSchema,
  buildFormValues,
  MAX_NUMBER_COUNT,
  MAX_TEXT_LENGTH,
} from "@/lib/contacts/contact-form";
import { useSaveContact } from "@/lib/contacts/mutations";

import { ContactLoader } from "./contact-loader";
import { ContactNumberField } from "./contact-number-field";

interface ContactFormScreenProps {
  /** Undefined for a new contact. */
  contact?: Contact;
  /** A new contact's number, from the thread, call or keypad that opened the form. */
  initialE164?: string;
}

export function EditContactScreen({ contactId }: { contactId: string }): ReactElement {
  const { t } = useTranslation("contacts");
  return (
    <ContactLoader contactId={contactId} title={t("form.editTitle")}>
      {(contact) => <ContactFormScreen contact={contact} />}
    </ContactLoader>
  );
}

export function ContactFormScreen({ contact, initialE164 }: ContactFormScreenProps): ReactElement {
  const { t } = useTranslation(["contacts", "common"]);
  const { country } = useWorkspace();
  const router = useRouter();
  const saveContact = useSaveContact(contact?.id);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(buildContactSchema(country)),
    defaultValues: buildFormValues(contact ?? { e164s: [initialE164 ?? ""] }, country),
  });
  const numbers = useFieldArray({ control, name: "numbers" });
  const name = useWatch({ control, name: "name" });
  const discardDialogProps = useUnsavedChangesGuard(formState.isDirty && !saveContact.isSuccess);
  const submitForm = handleSubmit((input) => {
    if (!saveContact.isPending) saveContact.mutate(input);
  });

  // Navigation waits for the render in which the unsaved changes guard is released.
  const savedId = saveContact.data?.id;
  const returnsToOrigin = contact !== undefined || initialE164 !== undefined;
  useEffect(() => {
    if (savedId === undefined) return;
    showToast(t("form.saved"));
    if (returnsToOrigin && router.canGoBack()) router.back();
    else router.replace({ pathname: "/contacts/[id]", params: { id: savedId } });
  }, [savedId, returnsToOrigin, router, t]);

  return (
    <Screen
      isScrollable
      header={
        <DetailHeader title={t(contact ? "form.editTitle" : "form.newTitle")} backHref="/contacts">
          <Button
            label={t("common:save")}
            size="small"
            isLoading={saveContact.isPending}
            onPress={() => void submitForm()}
          />
        </DetailHeader>
      }
    >
      {saveContact.error && <Banner tone="danger" message={getErrorMessage(saveContact.error)} />}
      {initialE164 ? (
        <SettingsGroup>
          <SettingsRow
            icon="assign"
            label={t("addNumber.action")}
            onPress={() =>
              router.replace({ pathname: "/contacts/add-number", params: { number: initialE164 } })
            }
          />
        </SettingsGroup>
      ) : null}
      <View className="items-center pt-1">
        <Avatar name={name} colorKey={contact?.id ?? initialE164 ?? ""} size={72} />
      </View>
      <FormTextField
        control={control}
        name="name"
        label={t("form.name")}
        autoFocus={!contact}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_TEXT_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("company")}
      />
      <FormTextField
        control={control}
        name="company"
        label={t("form.company")}
        autoCapitalize="words"
        autoComplete="off"
        maxLength={MAX_TEXT_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("numbers.0.text")}
      />
      {numbers.fields.map((field, index) => (
        <ContactNumberField
          key={field.id}
          control={control}
          index={index}
          contactId={contact?.id ?? savedId}
          onRemove={numbers.fields.length > 1 ? () => numbers.remove(index) : undefined}
          onSubmit={() => void submitForm()}
        />
      ))}
      {numbers.fields.length < MAX_NUMBER_COUNT && (
        <Button
          label={t("form.addNumber")}
          icon="add"
          variant="tinted"
          size="small"
          className="self-start"
          onPress={() => numbers.append({ text: "" })}
        />
      )}
      <Text variant="caption" color="muted">
        {t(contact?.externalId ? "form.linkedNote" : "form.sharedNote")}
      </Text>
      <ConfirmDialog {...discardDialogProps} />
    </Screen>
  );
}
