import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { getErrorCodeMessage, getErrorMessage } from "@/lib/api";
import { type ColumnMapping, MAX_IMPORT_BYTES } from "@/lib/contacts/imports";
import type { LocalFile } from "@/lib/media";
import { pickDocument } from "@/lib/platform/document-picker";
import { useServices } from "@/lib/services";

import { ImportReview } from "./import-review";

// Android and Windows report a CSV file under any of these types.
const CSV_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
];

export function ImportScreen(): ReactElement {
  const { t } = useTranslation("contacts");
  const router = useRouter();
  const { addressBook } = useServices();
  const [file, setFile] = useState<LocalFile | null>(null);
  const [mapping, setMapping] = useState<ColumnMapping>({});
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function chooseFile(): Promise<void> {
    const pickedFile = await pickDocument(CSV_MIME_TYPES);
    if (!pickedFile) return;
    const isTooLarge = pickedFile.byteCount > MAX_IMPORT_BYTES;
    setErrorMessage(isTooLarge ? getErrorCodeMessage("file_too_large") : null);
    setFile(isTooLarge ? null : pickedFile);
    setMapping({});
  }

  if (file) {
    return (
      <ImportReview
        source={{ kind: "file", file, mapping }}
        onChangeField={(columnName, field) => setMapping({ ...mapping, [columnName]: field })}
        onBack={() => setFile(null)}
      />
    );
  }

  return (
    <Screen isScrollable header={<DetailHeader title={t("import.title")} backHref="/contacts" />}>
      <EmptyState
        icon="group-add"
        title={t("import.introTitle")}
        message={t("import.introMessage")}
        className="grow-0 py-4"
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <SettingsGroup footer={t("import.fileNote")}>
        {addressBook && (
          <SettingsRow
            icon="device"
            label={t("import.device")}
            detail={t("import.deviceDetail")}
            onPress={() => router.push("/contacts/import/device")}
          />
        )}
        <SettingsRow
          icon="file"
          tone="success"
          label={t("import.file")}
          detail={t("import.fileDetail")}
          onPress={() =>
            void chooseFile().catch((error) => setErrorMessage(getErrorMessage(error)))
          }
        />
      </SettingsGroup>
    </Screen>
  );
}
