import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Divider } from "@/components/ui/divider";
import { IconButton } from "@/components/ui/icon-button";
import { Pressable, ROW_HOVER_CLASS_NAME } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useWorkspace } from "@/lib/auth";
import { joinClassNames } from "@/lib/class-names";
import type { Contact } from "@/lib/contacts";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { joinDetails } from "@/lib/format/text-direction";

interface ContactRowProps {
  contact: Contact;
  hasDivider: boolean;
  onOpen: (contact: Contact) => void;
  /** Adds a call button. */
  onCall?: (contact: Contact) => void;
}

/** "(212) 555-0142 +1 · Muñoz Café", where +1 counts the other numbers. */
export function describeContact(
  { e164s, company }: Pick<Contact, "e164s" | "company">,
  country: string,
): string {
  const [firstE164 = "", ...otherE164s] = e164s;
  const otherCount = otherE164s.length > 0 ? `\u00A0+${otherE164s.length}` : "";
  return joinDetails([formatPhoneNumber(firstE164, country) + otherCount, company]);
}

export const ContactRow = memo(function ContactRow({
  contact,
  hasDivider,
  onOpen,
  onCall,
}: ContactRowProps): ReactElement {
  const { t } = useTranslation("contacts");
  const { country } = useWorkspace();
  return (
    <View className="bg-surface">
      <View className={joinClassNames("flex-row items-center pr-5", ROW_HOVER_CLASS_NAME)}>
        <Pressable
          onPress={() => onOpen(contact)}
          className="min-h-16 flex-1 flex-row items-center gap-3 py-2.5 pl-5 pr-3"
        >
          <Avatar name={contact.name} colorKey={contact.id} size={44} />
          <View className="flex-1 items-start gap-0.5">
            <Text variant="rowTitle" maxFontSizeMultiplier={1.5} numberOfLines={1}>
              {contact.name}
            </Text>
            <Text variant="secondary" maxFontSizeMultiplier={1.5} color="muted" numberOfLines={1}>
              {describeContact(contact, country)}
            </Text>
          </View>
        </Pressable>
        {onCall && (
          <IconButton
            icon="call"
            variant="tinted"
            tone="success"
            label={t("callName", { name: contact.name })}
            onPress={() => onCall(contact)}
          />
        )}
      </View>
      {hasDivider && <Divider className="ml-[76px]" />}
    </View>
  );
});
