import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useCurrentUser, useWorkspace } from "@/lib/auth";
import { cancelTransfer, completeTransfer, declineTransfer } from "@/lib/calls/call-controls";
import type { LiveTransfer } from "@/lib/calls/types";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { useMemberName, useMemberShortName } from "@/lib/members";

type TransferAction = (callId: string) => Promise<void>;

type TransferPanelProps = { callId: string; transfer: LiveTransfer; callerName: string };

/** A warm transfer, as its initiator or its target sees it. */
export function TransferPanel({ callId, transfer, callerName }: TransferPanelProps): ReactElement {
  const { t } = useTranslation("calls");
  const { id: userId } = useCurrentUser();
  const { country } = useWorkspace();
  const getMemberName = useMemberName();
  const getMemberShortName = useMemberShortName();
  const [pendingAction, setPendingAction] = useState<TransferAction | null>(null);

  const isInitiator = transfer.fromUserId === userId;
  const isConsulting = transfer.state === "consulting";
  const peerId = isInitiator ? transfer.toUserId : transfer.fromUserId;
  const peerName = getMemberName(peerId);
  const peerLabel = getMemberShortName(peerId) || formatPhoneNumber(transfer.toE164 ?? "", country);

  function buildActionProps(action: TransferAction) {
    return {
      size: "small",
      isLoading: pendingAction === action,
      onPress: async () => {
        setPendingAction(() => action);
        await action(callId);
        setPendingAction(null);
      },
    } as const;
  }

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={peerName} colorKey={peerId ?? peerLabel} size={40} />
        <View className="flex-1">
          <Text role="status" aria-live="polite" variant="rowTitle" numberOfLines={1}>
            {t(isConsulting ? "transfer.talking" : "transfer.calling", { name: peerLabel })}
          </Text>
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {t("transfer.callerOnHold", { name: callerName })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="min-h-11 grow bg-fill"
          label={t(isInitiator ? "transfer.cancel" : "transfer.decline")}
          {...buildActionProps(isInitiator ? cancelTransfer : declineTransfer)}
        />
        {isConsulting && (
          <Button
            className="min-h-11 grow"
            label={t(isInitiator ? "transfer.complete" : "transfer.accept")}
            {...buildActionProps(completeTransfer)}
          />
        )}
      </View>
    </Card>
  );
}
