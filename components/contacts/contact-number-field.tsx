import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/ui/form-text-field";
import { IconButton } from "@/components/ui/icon-button";
import { useWorkspace } from "@/lib/auth";
import { useContactByNumber } from "@/lib/contacts";
import type { ContactFormValues } from "@/lib/contacts/contact-form";
import type { ContactInput } from "@/lib/contacts/mutations";
import { parsePhoneNumber } from "@/lib/format/phone-number";

interface ContactNumberFieldProps {
  control: Control<ContactFormValues, unknown, ContactInput>;
  index: number;
  /** The contact being edited, which may already have this number. */
  contactId: string | undefined;
  onRemove: (() => void) | undefined;
  onSubmit: () => void;
}

/** Shows a warning if another contact has the number. That does not prevent saving. */
export function ContactNumberField({
  control,
  index,
  contactId,
  onRemove,
  onSubmit,
}: ContactNumberFieldProps): ReactElement {
  const { t } = useTranslation("contacts");
  const { country } = useWorkspace();
  const name = `numbers.${index}.text` as const;
  const text = useWatch({ control, name }) ?? "";
  const owner = useContactByNumber(parsePhoneNumber(text, country));
  const position = index + 1;

  return (
    <FormTextField
      control={control}
      name={name}
      label={index === 0 ? t("form.number") : t("form.otherNumber", { position })}
      hint={
        owner && owner.id !== contactId ? t("form.alreadySaved", { name: owner.name }) : undefined
      }
      inputMode="tel"
      autoComplete="off"
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
      trailing={
        onRemove && (
          <IconButton
            icon="close"
            tone="neutral"
            size={32}
            className="-mr-2"
            label={t("form.removeNumber", { position })}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
