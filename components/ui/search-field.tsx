import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./icon-button";
import { TextField, type TextFieldProps } from "./text-field";

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(textFieldProps: SearchFieldProps): ReactElement {
  const { t } = useTranslation("ui");
  const { label, value, onChangeText } = textFieldProps;
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon="search"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      inputClassName="min-h-10"
      trailing={
        value !== "" && (
          <IconButton
            icon="clear"
            label={t("clearSearch")}
            tone="neutral"
            size={32}
            className="-mr-2"
            onPress={() => onChangeText("")}
          />
        )
      }
      {...textFieldProps}
    />
  );
}
