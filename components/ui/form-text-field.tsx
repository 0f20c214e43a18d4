import type { ReactElement } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./text-field";

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "onBlur" | "ref"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** A `TextField` bound to a react-hook-form field. The field's error message is shown unchanged. */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error ?? fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
