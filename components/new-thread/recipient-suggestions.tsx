import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { IconTile } from "@/components/ui/icon-tile";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SettingsRow } from "@/components/ui/settings-row";
import { Text } from "@/components/ui/text";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useWorkspace } from "@/lib/auth";
import { type Contact, useContacts } from "@/lib/contacts";
import { parsePhoneNumber } from "@/lib/format/phone-number";
import { joinDetails } from "@/lib/format/text-direction";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

const AVATAR_SIZE = 40;

interface RecipientSuggestionsProps {
  text: string;
  onChoose: (e164: string) => void;
}

export function RecipientSuggestions({ text, onChoose }: RecipientSuggestionsProps): ReactElement {
  const { t } = useTranslation("thread");
  const { formatAddress } = useThreadLabels();
  const typedE164 = parsePhoneNumber(text, useWorkspace().country);
  const search = useContacts(useDebouncedValue(text.trim()));
  const contacts = (search.data ?? []).filter((contact) => contact.e164s.length > 0);
  const [ambiguousContact, setAmbiguousContact] = useState<Contact | null>(null);
  const hasNoChoice = !typedE164 && !search.isPending && contacts.length === 0;

  function chooseContact(contact: Contact): void {
    const [e164, ...otherE164s] = contact.e164s;
    if (e164 && otherE164s.length === 0) onChoose(e164);
    else setAmbiguousContact(contact);
  }

  function describeContact({ e164s, company }: Contact): string {
    const numbers =
      e164s.length > 1 ? [t("new.numberCount", { count: e164s.length })] : e164s.map(formatAddress);
    return joinDetails([...numbers, company]);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="py-1">
      {typedE164 && (
        <SettingsRow
          leading={<IconTile icon="message" shape="circle" size={AVATAR_SIZE} />}
          label={t("new.textNumber", { number: formatAddress(typedE164) })}
          hasChevron={false}
          onPress={() => onChoose(typedE164)}
        />
      )}
      {contacts.map((contact) => (
        <SettingsRow
          key={contact.id}
          leading={<Avatar name={contact.name} colorKey={contact.id} size={AVATAR_SIZE} />}
          label={contact.name}
          detail={describeContact(contact)}
          hasChevron={contact.e164s.length > 1}
          onPress={() => chooseContact(contact)}
        />
      ))}
      {hasNoChoice && (
        <Text variant="secondary" color="muted" className="px-8 py-6 text-center">
          {t(text.trim() && search.data ? "new.noMatches" : "new.hint")}
        </Text>
      )}
      {ambiguousContact && (
        <OptionSheet
          isOpen
          title={t("new.chooseNumber", { name: ambiguousContact.name })}
          options={ambiguousContact.e164s.map((e164) => ({
            icon: "message",
            label: formatAddress(e164),
            onPress: () => onChoose(e164),
          }))}
          onClose={() => setAmbiguousContact(null)}
        />
      )}
    </ScrollView>
  );
}
