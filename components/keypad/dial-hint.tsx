import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useContactByNumber } from "@/lib/contacts";
import type { DialInput } from "@/lib/format/phone-number";
import { canOpenDeviceDialer } from "@/lib/platform/device-dialer";

/** A number is incomplete while it is typed, so the hint waits for a pause. */
const INVALID_HINT_DELAY_MS = 900;

type DialHintProps = { digits: string; input: DialInput; onPaste: () => void };

/** The line below the number: its contact, or why it cannot be called. */
export function DialHint({ digits, input, onPaste }: DialHintProps): ReactElement | null {
  const { t } = useTranslation(["keypad", "errors"]);
  const router = useRouter();
  const contact = useContactByNumber(input.kind === "valid" ? input.e164 : null);
  const isTyping = useDebouncedValue(digits, INVALID_HINT_DELAY_MS) !== digits;

  switch (input.kind) {
    case "empty":
      return (
        <Button variant="text" size="small" icon="paste" label={t("paste")} onPress={onPaste} />
      );
    case "invalid":
    case "premiumRate":
      return isTyping && input.kind === "invalid" ? null : (
        <Text role="alert" variant="control" weight="medium" color="danger-text">
          {t(
            input.kind === "invalid" ? "errors:invalid_phone_number" : "errors:premium_rate_number",
          )}
        </Text>
      );
    case "emergency":
      return (
        <Text role="alert" variant="secondary" color="warning-text" className="text-center">
          {t(canOpenDeviceDialer() ? "emergencyHint" : "emergencyHintWithoutDialer")}
        </Text>
      );
    case "valid":
      return contact ? (
        <View className="max-w-full flex-row items-center gap-2">
          <Avatar name={contact.name} colorKey={contact.id} size={24} />
          <Text variant="rowTitle" color="primary-text" numberOfLines={1} className="shrink">
            {contact.name}
            {contact.company ? (
              <Text variant="secondary" weight="regular" color="muted">
                {` · ${contact.company}`}
              </Text>
            ) : null}
          </Text>
        </View>
      ) : (
        <Button
          variant="text"
          size="small"
          icon="assign"
          label={t("addContact")}
          onPress={() => router.push({ pathname: "/contacts/new", params: { number: input.e164 } })}
        />
      );
  }
}
