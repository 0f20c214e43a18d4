import type { ColorName } from "@/constants/colors";

/** The placeholder for a missing value, such as the average wait without answered calls. */
export const MISSING_VALUE = "–";

interface Series {
  name: string;
  color: ColorName;
  /** Shown in the legend. */
  total?: string;
}

export interface Column {
  label: string;
  axisLabel: string;
  /** One for each series. */
  values: (number | null)[];
}

export interface ChartData {
  series: Series[];
  columns: Column[];
  formatValue: (value: number) => string;
}
