import { screen, userEvent } from "@testing-library/react-native";

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole("button", { name }));
}

/** The button of the topmost dialog, whose name the control that opened it often shares. */
export function getDialogButton(name: string): ReturnType<typeof screen.getByRole> {
  return screen.getAllByRole("button", { name }).reduce((_earlier, later) => later);
}
