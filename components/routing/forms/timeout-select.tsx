import type { ComponentProps, ReactElement } from "react";

import { Select } from "@/components/ui/select";
import { formatShortDuration } from "@/lib/format/duration";

const TIMEOUT_CHOICES_SEC = [10, 15, 20, 25, 30, 45, 60];

type TimeoutSelectProps = Pick<
  ComponentProps<typeof Select>,
  "label" | "variant" | "prefix" | "className"
> & {
  timeoutSec: number;
  onChange: (timeoutSec: number) => void;
};

export function TimeoutSelect({
  timeoutSec,
  onChange,
  ...selectProps
}: TimeoutSelectProps): ReactElement {
  const choices = [...new Set([...TIMEOUT_CHOICES_SEC, timeoutSec])].sort(
    (first, second) => first - second,
  );
  return (
    <Select
      options={choices.map((seconds) => ({
        value: String(seconds),
        label: formatShortDuration(seconds),
      }))}
      value={String(timeoutSec)}
      onChange={(value) => onChange(Number(value))}
      {...selectProps}
    />
  );
}
