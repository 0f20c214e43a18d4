import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { DetailHeader } from "@/components/ui/detail-header";
import { IconButton } from "@/components/ui/icon-button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { Text } from "@/components/ui/text";
import { useWorkspace } from "@/lib/auth";
import type { Contact } from "@/lib/contacts";
import { formatShortDate } from "@/lib/format/date";
import { formatPhoneNumber } from "@/lib/format/phone-number";

import { ContactLoader } from "./contact-loader";
import { ContactThreads } from "./contact-threads";
import { DeleteContactRow } from "./delete-contact-row";
import { useContactActions } from "./use-contact-actions";

export function ContactDetailScreen({ contactId }: { contactId: string }): ReactElement {
  const { t } = useTranslation("contacts");
  return (
    <ContactLoader contactId={contactId} title={t("detail.title")}>
      {(contact) => <ContactDetail contact={contact} />}
    </ContactLoader>
  );
}

function ContactDetail({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation(["contacts", "common"]);
  const { country } = useWorkspace();
  const router = useRouter();
  const { startAction, numberSheetProps } = useContactActions();

  return (
    <Screen
      isScrollable
      header={
        <DetailHeader title={t("detail.title")} backHref="/contacts">
          <Button
            label={t("common:edit")}
            size="small"
            variant="tinted"
            onPress={() =>
              router.push({ pathname: "/contacts/[id]/edit", params: { id: contact.id } })
            }
          />
        </DetailHeader>
      }
    >
      <View className="items-center gap-1 pt-3">
        <Avatar name={contact.name} colorKey={contact.id} size={88} />
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          selectable
          className="mt-2 max-w-full text-center"
        >
          {contact.name}
        </Text>
        {contact.company ? (
          <Text color="muted" selectable className="max-w-full text-center">
            {contact.company}
          </Text>
        ) : null}
      </View>

      <View className="w-full max-w-96 flex-row gap-3 self-center">
        <Button
          label={t("detail.call")}
          icon="call"
          className="flex-1"
          onPress={() => startAction("call", contact.e164s)}
        />
        <Button
          label={t("detail.text")}
          icon="message"
          variant="tinted"
          className="flex-1"
          onPress={() => startAction("text", contact.e164s)}
        />
      </View>

      <SettingsGroup
        title={t("detail.numbers", { count: contact.e164s.length })}
        dividerClassName="ml-4"
      >
        {contact.e164s.map((e164) => {
          const name = formatPhoneNumber(e164, country);
          return (
            <SettingsRow
              key={e164}
              label={name}
              trailing={
                <>
                  <IconButton
                    icon="message"
                    variant="tinted"
                    label={t("textName", { name })}
                    onPress={() => startAction("text", [e164])}
                  />
                  <IconButton
                    icon="call"
                    variant="tinted"
                    tone="success"
                    label={t("callName", { name })}
                    onPress={() => startAction("call", [e164])}
                  />
                </>
              }
            />
          );
        })}
      </SettingsGroup>

      <ContactThreads contact={contact} />

      <SettingsGroup
        footer={t(`detail.source.${contact.source}`, { date: formatShortDate(contact.updatedAt) })}
      >
        <DeleteContactRow contact={contact} />
      </SettingsGroup>
      <OptionSheet {...numberSheetProps} />
    </Screen>
  );
}
