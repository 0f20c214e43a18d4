import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import type { ImportReport } from "@/lib/contacts/imports";

import { ImportCounts } from "./import-counts";
import { SkippedGroups } from "./skipped-groups";

interface ImportResultProps {
  report: ImportReport;
  hasRowNumbers: boolean;
}

export function ImportResult({ report, hasRowNumbers }: ImportResultProps): ReactElement {
  const { t } = useTranslation(["contacts", "common"]);
  const router = useRouter();
  const count = report.createdCount + report.updatedCount + report.unchangedCount;
  const openContacts = (): void => router.dismissTo("/contacts");
  return (
    <Screen
      isScrollable
      header={<DetailHeader title={t("import.title")} onBack={openContacts} />}
      footer={<Button label={t("common:done")} onPress={openContacts} />}
    >
      <EmptyState
        icon="check"
        tone="success"
        title={t("import.doneTitle")}
        message={t("import.doneMessage", { count })}
        className="grow-0 py-4"
      />
      <ImportCounts report={report} />
      <SkippedGroups report={report} hasRowNumbers={hasRowNumbers} />
    </Screen>
  );
}
