import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { getHitSlop } from "@/constants/layout";
import { getErrorCodeMessage } from "@/lib/api";

interface SendFailureProps {
  /** An error code, or a message's `failureReason`. */
  reasonCode: string | null;
  /** Replaces "Not sent". */
  label?: string;
  onRetry: () => void;
  isRetrying?: boolean;
  /** A further action, shown below the reason. */
  children?: ReactNode;
}

export function SendFailure({
  reasonCode,
  label,
  onRetry,
  isRetrying,
  children,
}: SendFailureProps): ReactElement {
  const { t } = useTranslation("thread");
  return (
    <View className="max-w-[85%] items-end px-1">
      <Pressable
        onPress={onRetry}
        disabled={isRetrying}
        hitSlop={getHitSlop(24)}
        className="min-h-6 flex-row items-center gap-1"
      >
        <Icon name="error-filled" size={15} color="danger-text" />
        <Text variant="caption" weight="semibold" color="danger-text" className="shrink">
          {label ?? t("message.failed")}
        </Text>
      </Pressable>
      {reasonCode !== null && (
        <Text variant="caption" color="muted" className="text-right">
          {getErrorCodeMessage(reasonCode)}
        </Text>
      )}
      {children}
    </View>
  );
}
