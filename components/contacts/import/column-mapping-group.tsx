import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { OptionSheet } from "@/components/ui/option-sheet";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import type { ColumnMapping, ContactField, ImportColumn } from "@/lib/contacts/imports";

const FIELDS: ContactField[] = [
  "phone",
  "name",
  "firstName",
  "middleName",
  "lastName",
  "company",
  "externalId",
  "ignore",
];

interface ColumnMappingGroupProps {
  columns: ImportColumn[];
  /** The user's corrections, which are shown before the server has applied them. */
  mapping: ColumnMapping;
  /** A required field has no column, so the unused columns are shown from the start. */
  isIncomplete: boolean;
  onChangeField: (columnName: string, field: ContactField) => void;
}

export function ColumnMappingGroup({
  columns,
  mapping,
  isIncomplete,
  onChangeField,
}: ColumnMappingGroupProps): ReactElement {
  const { t } = useTranslation("contacts");
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);
  const corrections = new Map(Object.entries(mapping));

  const shownColumns = columns
    .filter(
      ({ name, field }) =>
        isExpanded || isIncomplete || field !== "ignore" || corrections.has(name),
    )
    .map((column) => ({ ...column, field: corrections.get(column.name) ?? column.field }));
  const hiddenCount = columns.length - shownColumns.length;

  return (
    <>
      <SettingsGroup
        title={t("import.columns")}
        footer={t("import.columnsNote")}
        dividerClassName="ml-4"
      >
        {shownColumns.map((column) => (
          <SettingsRow
            key={column.name}
            label={column.name}
            detail={column.sample || t("import.emptyColumn")}
            trailing={
              <Badge
                label={t(`import.fields.${column.field}`)}
                tone={column.field === "ignore" ? "neutral" : "primary"}
              />
            }
            onPress={() => setEditedColumn(column)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={t("import.showUnusedColumns", { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </SettingsGroup>
      {editedColumn && (
        <OptionSheet
          isOpen
          title={t("import.chooseField", { column: editedColumn.name })}
          options={FIELDS.map((field) => ({
            label: t(`import.fields.${field}`),
            detail: field === "externalId" ? t("import.externalIdDetail") : undefined,
            isSelected: field === editedColumn.field,
            onPress: () => onChangeField(editedColumn.name, field),
          }))}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}
