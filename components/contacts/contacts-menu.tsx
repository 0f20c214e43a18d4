import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/icon-button";
import { OptionSheet, type SheetOption } from "@/components/ui/option-sheet";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { useIsAdmin } from "@/lib/auth";
import { useExportContacts } from "@/lib/contacts/mutations";

export function ContactsMenu(): ReactElement {
  const { t } = useTranslation("contacts");
  const router = useRouter();
  const isAdmin = useIsAdmin();
  const exportContacts = useExportContacts();
  const [isOpen, setIsOpen] = useState(false);

  function startExport(): void {
    showToast(t("menu.exporting"));
    exportContacts.mutate(undefined, { onError: showErrorToast });
  }

  const options: SheetOption[] = [
    {
      label: t("menu.import"),
      detail: t("menu.importDetail"),
      icon: "download",
      onPress: () => router.push("/contacts/import"),
    },
    {
      label: t("menu.export"),
      detail: t("menu.exportDetail"),
      icon: "upload",
      tone: "success",
      disabled: exportContacts.isPending,
      onPress: startExport,
    },
  ];
  if (isAdmin) {
    options.push({
      label: t("sync.title"),
      detail: t("menu.syncDetail"),
      icon: "sync",
      tone: "violet",
      onPress: () => router.push("/settings/contact-sync"),
    });
  }

  return (
    <>
      <IconButton
        icon="more"
        variant="tinted"
        label={t("moreActions")}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t("title")}
        options={options}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
