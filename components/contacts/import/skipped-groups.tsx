import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import type { ImportReport, SkippedValue } from "@/lib/contacts/imports";

const INITIAL_ROW_COUNT = 10;
const ADDED_ROW_COUNT = 50;

interface SkippedGroupsProps {
  report: ImportReport;
  /** False for an address book, where an entry's index means nothing to the user. */
  hasRowNumbers: boolean;
}

export function SkippedGroups({ report, hasRowNumbers }: SkippedGroupsProps): ReactElement {
  const { t } = useTranslation("contacts");
  return (
    <>
      <SkippedGroup
        title={t("import.skippedRows")}
        values={report.skippedRows}
        totalCount={report.skippedCount}
        hasRowNumbers={hasRowNumbers}
      />
      <SkippedGroup
        title={t("import.skippedNumbers")}
        values={report.skippedNumbers}
        totalCount={report.skippedNumberCount}
        hasRowNumbers={hasRowNumbers}
      />
    </>
  );
}

interface SkippedGroupProps {
  title: string;
  values: SkippedValue[];
  totalCount: number;
  hasRowNumbers: boolean;
}

function SkippedGroup({
  title,
  values,
  totalCount,
  hasRowNumbers,
}: SkippedGroupProps): ReactElement | null {
  const { t } = useTranslation("contacts");
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const shownCount = Math.min(rowLimit, values.length);
  if (totalCount === 0) return null;

  function formatLabel({ row, name }: SkippedValue): string {
    if (!hasRowNumbers) return name || t("import.noName");
    return name ? t("import.namedRow", { row, name }) : t("import.row", { row });
  }

  return (
    <SettingsGroup
      title={title}
      footer={
        shownCount < totalCount ? t("import.listedCount", { shownCount, totalCount }) : undefined
      }
    >
      {values.slice(0, shownCount).map((skipped, index) => (
        <SettingsRow
          key={index}
          icon="warning"
          tone="warning"
          label={formatLabel(skipped)}
          detail={t(`import.reasons.${skipped.reason}`, { value: skipped.value })}
        />
      ))}
      {shownCount < values.length && (
        <Button
          variant="text"
          label={t("import.showMore")}
          onPress={() => setRowLimit(rowLimit + ADDED_ROW_COUNT)}
        />
      )}
    </SettingsGroup>
  );
}
