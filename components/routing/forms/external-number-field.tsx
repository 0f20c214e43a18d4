import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField, type TextFieldProps } from "@/components/ui/text-field";
import { getErrorCodeMessage } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import { classifyDialInput, formatPhoneNumber } from "@/lib/format/phone-number";

type ExternalNumberFieldProps = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
};

/** Reports the text as typed, and its E.164 form on blur. The server accepts either. */
export function ExternalNumberField({
  value,
  onChangeText,
  ...textFieldProps
}: ExternalNumberFieldProps): ReactElement {
  const { t } = useTranslation("routing");
  const { country } = useWorkspace();
  const [isFocused, setIsFocused] = useState(false);
  const dialInput = classifyDialInput(value, country);
  const errorMessages = {
    empty: undefined,
    valid: undefined,
    invalid: isFocused ? undefined : getErrorCodeMessage("invalid_phone_number"),
    premiumRate: getErrorCodeMessage("premium_rate_number"),
    emergency: isFocused ? undefined : t("errors.emergencyNumber"),
  };
  const isE164 = dialInput.kind === "valid" && dialInput.e164 === value;

  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      maxLength={40}
      value={isE164 ? formatPhoneNumber(value, country) : value}
      error={errorMessages[dialInput.kind]}
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        if (dialInput.kind === "valid") onChangeText(dialInput.e164);
      }}
      {...textFieldProps}
    />
  );
}
