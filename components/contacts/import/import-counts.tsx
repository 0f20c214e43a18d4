import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { ImportReport } from "@/lib/contacts/imports";

const COUNT_COLORS = [
  ["created", "success-text"],
  ["updated", "primary-text"],
  ["unchanged", "foreground"],
  ["skipped", "warning-text"],
] as const;

export function ImportCounts({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation("contacts");
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {COUNT_COLORS.map(([kind, color]) => {
          const count = report[`${kind}Count`];
          return (
            <Card key={kind} accessible className="grow basis-[40%] gap-0.5 py-3">
              <Text variant="caption" color="muted">
                {t(`import.counts.${kind}`)}
              </Text>
              <Text variant="title" color={count > 0 ? color : "muted"} isTabular>
                {count.toLocaleString()}
              </Text>
            </Card>
          );
        })}
      </View>
      {report.mergedCount > 0 && (
        <Text variant="caption" color="muted" className="px-1">
          {t("import.merged", { count: report.mergedCount })}
        </Text>
      )}
    </View>
  );
}
