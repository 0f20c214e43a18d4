import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { joinClassNames } from "@/lib/class-names";

const MIN_COLUMN_WIDTH = "17%";

type DataTableProps = {
  label: string;
  /** The first heading is that of the row labels. */
  headings: [string, ...string[]];
  rows: { key: string; label: string; leading?: ReactNode; values: string[] }[];
};

/** A value column is as wide as its heading, which depends on the font and its scale. */
export function DataTable({
  label,
  headings: [labelHeading, ...valueHeadings],
  rows,
}: DataTableProps): ReactElement {
  const [columnWidths, setColumnWidths] = useState<Record<number, number>>({});

  function setColumnWidth(index: number, width: number): void {
    setColumnWidths((widths) => ({ ...widths, [index]: width }));
  }

  return (
    <View role="table" aria-label={label}>
      <View role="row" className="flex-row items-end pb-1.5">
        <Text
          role="columnheader"
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={1.1}
          className="flex-1"
        >
          {labelHeading}
        </Text>
        {valueHeadings.map((heading, index) => (
          <Text
            key={heading}
            role="columnheader"
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.1}
            className={joinClassNames("text-right", index > 0 && "pl-3")}
            style={{ minWidth: MIN_COLUMN_WIDTH }}
            onLayout={({ nativeEvent }) => setColumnWidth(index, nativeEvent.layout.width)}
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
            <Text
              variant="secondary"
              maxFontSizeMultiplier={1.1}
              numberOfLines={2}
              className="shrink"
            >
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
              maxFontSizeMultiplier={1.1}
              className="text-right"
              style={{ minWidth: columnWidths[index] ?? MIN_COLUMN_WIDTH }}
            >
              {value}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
