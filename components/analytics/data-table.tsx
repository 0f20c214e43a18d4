import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

type DataTableProps = {
  label: string;
  /** The first heading is that of the row labels. */
  headings: [string, ...string[]];
  rows: { key: string; label: string; leading?: ReactNode; values: string[] }[];
};

export function DataTable({
  label,
  headings: [labelHeading, ...valueHeadings],
  rows,
}: DataTableProps): ReactElement {
  const valueClassName = "w-[21%] max-w-28 text-right";
  return (
    <View role="table" aria-label={label}>
      <View role="row" className="flex-row items-end pb-1.5">
        <Text role="columnheader" variant="caption" color="muted" className="flex-1">
          {labelHeading}
        </Text>
        {valueHeadings.map((heading) => (
          <Text
            key={heading}
            role="columnheader"
            variant="caption"
            color="muted"
            className={valueClassName}
          >
            {heading}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.key}
          accessible
          role="row"
          className="flex-row items-center border-t border-border py-2"
        >
          <View role="rowheader" className="flex-1 flex-row items-center gap-2">
            {row.leading}
            <Text variant="secondary" numberOfLines={2} className="shrink">
              {row.label}
            </Text>
          </View>
          {row.values.map((value, index) => (
            <Text
              key={index}
              role="cell"
              variant="secondary"
              weight="semibold"
              isTabular
              className={valueClassName}
            >
              {value}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
