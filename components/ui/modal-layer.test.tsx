import { screen } from "@testing-library/react-native";
import { type ReactElement, useState } from "react";
import { Modal, Platform } from "react-native";

import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { Button } from "./button";
import { ConfirmDialog } from "./confirm-dialog";
import { Sheet } from "./sheet";

function StepSheets(): ReactElement {
  const [sheet, setSheet] = useState<"menu" | "step" | null>("menu");
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <Sheet isOpen={sheet === "menu"} title="Menu" onClose={closeSheet}>
        <Button label="Add" onPress={() => setSheet("step")} />
      </Sheet>
      <Sheet isOpen={sheet === "step"} title="Step" onClose={closeSheet}>
        <Button label="Delete" onPress={() => setIsConfirming(true)} />
        <ConfirmDialog
          isOpen={isConfirming}
          title="Delete this step?"
          message="Callers will skip it."
          confirmLabel="Confirm"
          onConfirm={closeSheet}
          onCancel={() => setIsConfirming(false)}
        />
      </Sheet>
    </>
  );
}

beforeEach(async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  await renderScreen(<StepSheets />);
});

afterEach(() => jest.restoreAllMocks());

describe("on iOS", () => {
  it("keeps the same Modal when one sheet replaces another", async () => {
    const presentedModal: unknown = screen.UNSAFE_getByType(Modal).instance;

    await pressButton("Add");

    expect(screen.getByText("Step")).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Modal).instance === presentedModal).toBe(true);
  });

  it("presents no second Modal for a dialog inside a sheet", async () => {
    await pressButton("Add");

    await pressButton("Delete");

    expect(screen.getByText("Delete this step?")).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it("dismisses the Modal when a dialog closes together with its sheet", async () => {
    await pressButton("Add");
    await pressButton("Delete");

    await pressButton("Confirm");

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});
