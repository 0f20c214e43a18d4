import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { useHardwareBack } from "@/hooks/use-hardware-back";
import { isTransientError } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import {
  type ContactField,
  getImportErrorMessage,
  type ImportReport,
  type ImportSource,
  useImportContacts,
  useImportPreview,
} from "@/lib/contacts/imports";

import { describeContact } from "../contact-row";
import { ColumnMappingGroup } from "./column-mapping-group";
import { ImportCounts } from "./import-counts";
import { ImportResult } from "./import-result";
import { ImportSpinner } from "./import-spinner";
import { SkippedGroups } from "./skipped-groups";

interface ImportReviewProps {
  source: ImportSource;
  /** Given for a file, whose columns the user can reassign. */
  onChangeField?: (columnName: string, field: ContactField) => void;
  onBack: () => void;
}

/** The preview, the confirmation and the result of an import from either source. */
export function ImportReview({ source, onChangeField, onBack }: ImportReviewProps): ReactElement {
  const { t } = useTranslation(["contacts", "common"]);
  const preview = useImportPreview(source);
  const contactImport = useImportContacts();
  const isFile = source.kind === "file";
  useHardwareBack(contactImport.isSuccess ? null : onBack);

  if (contactImport.data)
    return <ImportResult report={contactImport.data} hasRowNumbers={isFile} />;

  const header = (
    <DetailHeader
      title={t("import.previewTitle")}
      subtitle={isFile ? source.file.name : t("import.device")}
      onBack={onBack}
    />
  );
  const report = preview.data;
  if (!report) {
    const retryAction = { label: t("common:retry"), onPress: () => void preview.refetch() };
    const backAction = {
      label: t(isFile ? "import.chooseAnother" : "common:back"),
      onPress: onBack,
    };
    return (
      <Screen header={header}>
        {preview.error && !preview.isFetching ? (
          <EmptyState
            icon="error"
            tone="danger"
            title={t("import.previewFailed")}
            message={getImportErrorMessage(preview.error)}
            action={isTransientError(preview.error) ? retryAction : backAction}
          />
        ) : (
          <ImportSpinner title={t("import.checking")} />
        )}
      </Screen>
    );
  }

  const [missingField] = report.missingFields;
  const changeCount = missingField ? 0 : report.createdCount + report.updatedCount;
  const progressLabel = t(
    contactImport.uploadedFraction < 1 ? "import.uploading" : "import.saving",
  );
  const submitLabel = changeCount
    ? t("import.submit", { count: changeCount })
    : t("import.nothingToImport");

  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <>
          {contactImport.error && (
            <Banner
              tone="danger"
              title={getImportErrorMessage(contactImport.error)}
              message={t("import.failedHint")}
            />
          )}
          {contactImport.isPending && (
            <ProgressBar label={progressLabel} value={contactImport.uploadedFraction} />
          )}
          <Button
            label={contactImport.isPending ? progressLabel : submitLabel}
            disabled={changeCount === 0}
            isLoading={contactImport.isPending || preview.isFetching}
            onPress={() => contactImport.mutate(source)}
          />
        </>
      }
    >
      {missingField ? (
        <Banner
          icon="warning"
          title={t(missingField === "phone" ? "import.missing.phone" : "import.missing.name")}
          message={t("import.missing.hint")}
        />
      ) : (
        <ImportCounts report={report} />
      )}
      {isFile && onChangeField && (
        <ColumnMappingGroup
          columns={report.columns}
          mapping={source.mapping}
          isIncomplete={missingField !== undefined}
          onChangeField={onChangeField}
        />
      )}
      {!missingField && <SampleContacts report={report} />}
      {!missingField && <SkippedGroups report={report} hasRowNumbers={isFile} />}
    </Screen>
  );
}

function SampleContacts({ report }: { report: ImportReport }): ReactElement | null {
  const { t } = useTranslation("contacts");
  const { country } = useWorkspace();
  if (report.sampleContacts.length === 0) return null;
  return (
    <SettingsGroup title={t("import.samples")}>
      {report.sampleContacts.map((contact, index) => (
        <SettingsRow
          key={index}
          leading={<Avatar name={contact.name} colorKey={contact.e164s[0] ?? ""} size={36} />}
          label={contact.name}
          detail={describeContact(contact, country)}
        />
      ))}
    </SettingsGroup>
  );
}
