import * as Clipboard from "expo-clipboard";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { RoundButton } from "@/components/call/round-button";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { TabHeader } from "@/components/ui/tab-header";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useWorkspace } from "@/lib/auth";
import { selectIsScreenCovered, useCallStore } from "@/lib/calls/call-store";
import { appendDialKey, extractDialInput } from "@/lib/calls/dial-input";
import { useFromNumber } from "@/lib/calls/from-number";
import { useKeyboardDialing } from "@/lib/calls/use-keyboard-dialing";
import { useStartCall } from "@/lib/calls/use-start-call";
import { classifyDialInput, formatPartialPhoneNumber } from "@/lib/format/phone-number";
import { useIsFocused } from "@/lib/navigation";
import { playHaptic } from "@/lib/platform/haptics";
import { useIsOnline } from "@/lib/query";

import { DialHint } from "./dial-hint";
import { COLUMN_GAP, computeKeySize, DialPad } from "./dial-pad";
import { FromNumberPicker } from "./from-number-picker";

/** The height of the number and its hint. */
const DISPLAY_HEIGHT = 88;
const ROW_COUNT = 5;
const CALL_BUTTON_SIZE = 72;
const MAX_LARGE_TEXT_LENGTH = 16;

export function KeypadScreen(): ReactElement {
  const { t } = useTranslation(["keypad", "calls"]);
  const { country } = useWorkspace();
  const [digits, setDigits] = useState("");
  const [height, setHeight] = useState(Infinity);
  const [pickerHeight, setPickerHeight] = useState(0);
  const fromNumber = useFromNumber();
  const isOnline = useIsOnline();
  const isStarting = useCallStore((state) => state.isStarting);
  const isCovered = useCallStore(selectIsScreenCovered);
  const startCall = useStartCall();

  const input = classifyDialInput(digits, country);
  const canCall =
    input.kind === "emergency" || (input.kind === "valid" && isOnline && !!fromNumber);
  const displayedNumber =
    input.kind === "emergency" ? digits : formatPartialPhoneNumber(digits, country);
  const keySize = computeKeySize(height - pickerHeight - DISPLAY_HEIGHT, ROW_COUNT);

  function appendKey(key: string): void {
    setDigits((previous) => appendDialKey(previous, key));
  }

  function deleteDigit(): void {
    playHaptic("selection");
    setDigits((previous) => previous.slice(0, -1));
  }

  function pasteText(text: string): void {
    const pastedDigits = extractDialInput(text);
    if (pastedDigits) setDigits(pastedDigits);
    else showToast(t("nothingToPaste"), { tone: "danger" });
  }

  async function pasteClipboard(): Promise<void> {
    pasteText(await Clipboard.getStringAsync().catch(() => ""));
  }

  async function submitNumber(): Promise<void> {
    if (canCall && (await startCall({ toE164: digits }))) setDigits("");
  }

  useKeyboardDialing({
    isEnabled: useIsFocused() && !isCovered,
    onKey: appendKey,
    onBackspace: deleteDigit,
    onPaste: pasteText,
    onSubmit: submitNumber,
  });

  const cellStyle = { width: keySize };
  const actionRow = (
    <View className="flex-row items-center" style={{ gap: COLUMN_GAP }}>
      <View style={cellStyle} />
      <View className="items-center" style={cellStyle}>
        <RoundButton
          icon="call"
          label={t("calls:actions.call")}
          isLabelHidden
          variant="success"
          size={Math.min(keySize, CALL_BUTTON_SIZE)}
          disabled={!canCall}
          isLoading={isStarting}
          onPress={submitNumber}
        />
      </View>
      <View className="items-center" style={cellStyle}>
        {digits !== "" && (
          <IconButton
            icon="backspace"
            label={t("backspace")}
            tone="neutral"
            size={52}
            iconSize={26}
            onPress={deleteDigit}
            onLongPress={() => setDigits("")}
          />
        )}
      </View>
    </View>
  );

  return (
    <Screen header={<TabHeader title={t("title")} />} hasBottomInset={false}>
      <ScrollView
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        alwaysBounceVertical={false}
        contentContainerClassName="grow justify-center px-4"
      >
        <View className="max-h-[720px] grow items-center pb-2">
          <View
            onLayout={({ nativeEvent }) => setPickerHeight(nativeEvent.layout.height)}
            className="w-full items-center pt-1.5"
          >
            <FromNumberPicker />
          </View>
          <View className="w-full grow items-center justify-center py-1">
            <View className="min-h-10 max-w-full justify-center">
              <Text
                aria-live="polite"
                variant={displayedNumber.length > MAX_LARGE_TEXT_LENGTH ? "title" : "hero"}
                weight={digits ? "bold" : "light"}
                color={digits ? "foreground" : "muted"}
                numberOfLines={1}
                ellipsizeMode="head"
                maxFontSizeMultiplier={1.2}
                isTabular
              >
                {displayedNumber || t("placeholder")}
              </Text>
            </View>
            <View className="min-h-9 max-w-full justify-center">
              <DialHint digits={digits} input={input} onPaste={pasteClipboard} />
            </View>
          </View>
          <DialPad keySize={keySize} onKey={appendKey} hasPlusKey footer={actionRow} />
          <View className="max-h-6 grow" />
        </View>
      </ScrollView>
    </Screen>
  );
}
