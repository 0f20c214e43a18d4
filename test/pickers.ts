import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

/** The picker's sheet is the top layer, so its "Done" button follows any other. */
function confirmPickerSheet(): void {
  const doneButton = screen.getAllByRole("button", { name: "Done" }).at(-1);
  if (doneButton) fireEvent.press(doneButton);
}

/** Chooses `value` in the `Select` named `label`, through the current platform's picker. */
export function chooseSelectValue(label: string, value: string): void {
  if (Platform.OS === "ios") {
    fireEvent.press(screen.getByRole("combobox", { name: label }));
    fireEvent(screen.getByTestId("select-wheel"), "valueChange", value);
    confirmPickerSheet();
    return;
  }
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find((element) => element.props.accessibilityLabel === label);
  if (!picker) throw new Error(`No Select has the label "${label}".`);
  act(() => picker.props.onValueChange(value));
}

/** Chooses `date` in the `DateTimeField` named `label`, through the current platform's picker. */
export function chooseDateTime(label: string, date: Date): void {
  const event = { type: "set" as const, nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  fireEvent.press(screen.getByRole("button", { name: label }));
  if (Platform.OS === "ios") {
    fireEvent(screen.getByTestId("date-time-picker"), "change", event, date);
    confirmPickerSheet();
    return;
  }
  act(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onChange?.(event, date));
}
