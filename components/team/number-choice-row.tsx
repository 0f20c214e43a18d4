import type { ReactNode } from "react";

import { ChoiceRow } from "@/components/ui/choice-row";
import { useWorkspace } from "@/lib/auth";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import type { BusinessNumber } from "@/lib/numbers";

interface NumberChoiceRowProps {
  number: BusinessNumber;
  /** Replaces the formatted number. */
  detail?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function NumberChoiceRow({
  number,
  detail,
  isChecked,
  onPress,
}: NumberChoiceRowProps): ReactNode {
  const { country } = useWorkspace();
  return (
    <ChoiceRow
      role="checkbox"
      icon="number"
      label={number.label}
      detail={detail ?? formatPhoneNumber(number.e164, country)}
      isChecked={isChecked}
      onPress={onPress}
    />
  );
}
