import type { ReactElement } from "react";

import { ChoiceRow } from "./choice-row";
import type { RowContentProps } from "./row-content";
import { SettingsRow } from "./settings-row";
import { Sheet } from "./sheet";

export type SheetOption = RowContentProps & {
  /** When defined, the option is a radio button; otherwise it is an action. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

type OptionSheetProps = {
  isOpen: boolean;
  title: string;
  options: SheetOption[];
  onClose: () => void;
};

/** A menu. Choosing an option calls `onClose` and then the option's `onPress`. */
export function OptionSheet({ options, ...sheetProps }: OptionSheetProps): ReactElement {
  return (
    <Sheet className="gap-0 px-1" {...sheetProps}>
      {options.map(({ isSelected, onPress, ...rowProps }, index) => {
        const chooseOption = (): void => {
          sheetProps.onClose();
          onPress();
        };
        return isSelected === undefined ? (
          <SettingsRow key={index} hasChevron={false} onPress={chooseOption} {...rowProps} />
        ) : (
          <ChoiceRow
            key={index}
            role="radio"
            isChecked={isSelected}
            onPress={chooseOption}
            {...rowProps}
          />
        );
      })}
    </Sheet>
  );
}
