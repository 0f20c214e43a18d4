import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

const VALUE_CLASS_NAME = "w-[17%] max-w-28 text-right";
/** An upper estimate, which keeps each heading on one line at a width of 320. */
const HEADING_CHARACTER_WIDTH = 7.5;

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
  const columnStyles = valueHeadings.map((heading) => ({
    minWidth: heading.length * HEADING_CHARACTER_WIDTH,
  }));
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
            className={VALUE_CLASS_NAME}
            style={columnStyles[index]}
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
              maxFontSizeMultiplier={1.2}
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
              className={VALUE_CLASS_NAME}
              style={columnStyles[index]}
            >
              {value}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}
