import type { ReactElement } from "react";
import { View } from "react-native";

import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { joinClassNames } from "@/lib/class-names";
import { playHaptic } from "@/lib/platform/haptics";

const KEY_ROWS = ["123", "456", "789", "*0#"];
const LETTERS_BY_KEY: Record<string, string> = {
  2: "ABC",
  3: "DEF",
  4: "GHI",
  5: "JKL",
  6: "MNO",
  7: "PQRS",
  8: "TUV",
  9: "WXYZ",
};

const MIN_KEY_SIZE = 52;
const MAX_KEY_SIZE = 78;
/** In a smaller key, full-size letters touch the edge. */
const MIN_KEY_SIZE_FOR_FULL_TYPE = 66;
const ROW_GAP_RATIO = 0.2;
export const COLUMN_GAP = 28;

/** The key diameter at which `rowCount` rows and their gaps fit in `height`. */
export function computeKeySize(height: number, rowCount: number): number {
  const size = Math.floor(height / (rowCount * (1 + ROW_GAP_RATIO)));
  return Math.min(MAX_KEY_SIZE, Math.max(MIN_KEY_SIZE, size));
}

type DialPadProps = {
  keySize: number;
  onKey: (key: string) => void;
  /** Lets a long press on 0 enter "+". */
  hasPlusKey?: boolean;
  keyClassName?: string;
  /** A last row, in the keys' three columns. */
  footer?: ReactElement;
};

export function DialPad({
  keySize,
  onKey,
  hasPlusKey,
  keyClassName,
  footer,
}: DialPadProps): ReactElement {
  const isSmall = keySize < MIN_KEY_SIZE_FOR_FULL_TYPE;

  function pressKey(key: string): void {
    playHaptic("selection");
    onKey(key);
  }

  return (
    <View className="self-center" style={{ gap: Math.floor(keySize * ROW_GAP_RATIO) }}>
      {KEY_ROWS.map((row) => (
        <View key={row} className="flex-row" style={{ gap: COLUMN_GAP }}>
          {[...row].map((key) => {
            const isPlusKey = hasPlusKey && key === "0";
            const isSymbol = key === "*" || key === "#";
            return (
              <Pressable
                key={key}
                aria-label={key}
                onPress={() => pressKey(key)}
                onLongPress={isPlusKey ? () => pressKey("+") : undefined}
                className={joinClassNames(
                  "items-center justify-center rounded-full border border-border bg-surface",
                  keyClassName,
                )}
                style={{ width: keySize, height: keySize }}
              >
                <Text
                  variant="hero"
                  weight="light"
                  allowFontScaling={false}
                  className={joinClassNames(
                    isSmall ? "text-[24px] leading-7" : "leading-8",
                    key === "*" && "pt-4 text-[40px] leading-10",
                  )}
                >
                  {key}
                </Text>
                {!isSymbol && (
                  <Text
                    variant="label"
                    weight="semibold"
                    color="muted"
                    allowFontScaling={false}
                    className={isSmall ? "h-3 text-[9px] leading-3" : "h-3.5 tracking-[1.2px]"}
                  >
                    {isPlusKey ? "+" : LETTERS_BY_KEY[key]}
                  </Text>
                )}
              </Pressable>
            );
          })}
        </View>
      ))}
      {footer}
    </View>
  );
}
