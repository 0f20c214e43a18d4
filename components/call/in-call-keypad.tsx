import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { DialPad } from "@/components/keypad/dial-pad";
import { Text } from "@/components/ui/text";
import { sendDigits } from "@/lib/calls/call-controls";
import { useKeyboardDialing } from "@/lib/calls/use-keyboard-dialing";

import { useIsCompactStage } from "./call-stage";

const MAX_DISPLAYED_DIGIT_COUNT = 16;

/** Sends DTMF tones and shows the most recent ones. */
export function InCallKeypad({ callId }: { callId: string }): ReactElement {
  const [digits, setDigits] = useState("");
  const isCompact = useIsCompactStage();

  function sendKey(key: string): void {
    if (key === "+") return;
    sendDigits(callId, key);
    setDigits((previous) => (previous + key).slice(-MAX_DISPLAYED_DIGIT_COUNT));
  }

  useKeyboardDialing({ isEnabled: true, onKey: sendKey });

  return (
    <View className="items-center gap-3">
      <Text variant="title" weight="medium" numberOfLines={1} isTabular className="min-h-7">
        {digits}
      </Text>
      <DialPad keySize={isCompact ? 56 : 76} onKey={sendKey} keyClassName="bg-fill" />
    </View>
  );
}
