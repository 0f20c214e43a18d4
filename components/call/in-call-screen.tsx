import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Icon, type IconName } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { useWorkspace } from "@/lib/auth";
import { endCall } from "@/lib/calls/call-controls";
import {
  type DeviceCall,
  selectSecondCall,
  setMinimized,
  useCallStore,
} from "@/lib/calls/call-store";
import { describeCounterpart } from "@/lib/calls/call-summary";
import { formatPhoneNumber } from "@/lib/format/phone-number";

import { CallStage, MAX_HERO_NAME_LENGTH, useIsCompactStage } from "./call-stage";
import { CallStatus } from "./call-status";
import { InCallControls } from "./in-call-controls";
import { InCallKeypad } from "./in-call-keypad";
import { RoundButton } from "./round-button";
import { SecondCallRow } from "./second-call-row";
import { TransferPanel } from "./transfer-panel";

type HeaderButtonProps = { icon: IconName; iconSize: number; label: string; onPress: () => void };

function HeaderButton({ icon, iconSize, label, onPress }: HeaderButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      className="size-11 items-center justify-center rounded-full"
    >
      <Icon name={icon} size={iconSize} />
    </Pressable>
  );
}

export function InCallScreen({ deviceCall }: { deviceCall: DeviceCall }): ReactElement {
  const { t } = useTranslation("calls");
  const router = useRouter();
  const { country } = useWorkspace();
  const isCompact = useIsCompactStage();
  const secondCall = useCallStore(selectSecondCall);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);

  const { call } = deviceCall;
  const counterpart = describeCounterpart(call, country);
  const warmTransfer = call.transfer?.kind === "warm" ? call.transfer : null;
  const isCrowded = isCompact && (secondCall !== undefined || warmTransfer !== null);
  const isNameLong = counterpart.title.length > MAX_HERO_NAME_LENGTH;

  function openThread(): void {
    setMinimized(true);
    router.navigate(`/threads/${call.threadId}`);
  }

  const header = (
    <View className="min-h-14 flex-row items-center px-2">
      <HeaderButton
        icon="chevron-down"
        iconSize={30}
        label={t("actions.minimize")}
        onPress={() => setMinimized(true)}
      />
      <View className="flex-1 flex-row justify-center gap-1">
        <Text
          variant="secondary"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="shrink"
        >
          {call.numberLabel}
        </Text>
        <Text
          variant="secondary"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="shrink-0"
        >
          {formatPhoneNumber(call.numberE164, country)}
        </Text>
      </View>
      <HeaderButton
        icon="message"
        iconSize={20}
        label={t("actions.openConversation")}
        onPress={openThread}
      />
    </View>
  );
  const footer = (
    <View className="w-full max-w-[318px] flex-row items-center self-center">
      <View className="w-1/3" />
      <RoundButton
        icon="call-end"
        label={t("actions.hangUp")}
        variant="danger"
        size={isCompact ? 60 : 72}
        onPress={() => void endCall(call.id)}
        className="w-1/3"
      />
      {isKeypadOpen && (
        <RoundButton
          icon="keypad"
          label={t("actions.hideKeypad")}
          variant="active"
          size={isCompact ? 60 : 72}
          onPress={() => setIsKeypadOpen(false)}
          className="w-1/3"
        />
      )}
    </View>
  );

  return (
    <CallStage className="bg-background" header={header} footer={footer}>
      {secondCall && <SecondCallRow deviceCall={secondCall} canSwap={!call.transfer} />}
      <View className="grow items-center justify-center gap-1.5 py-2">
        {!isKeypadOpen && !isCrowded && (
          <View className={isCompact ? "mb-1" : "mb-3"}>
            <Avatar
              name={counterpart.name}
              colorKey={counterpart.colorKey}
              size={isCompact ? 64 : 96}
            />
          </View>
        )}
        <Text
          role="heading"
          aria-level={1}
          variant={isKeypadOpen || isCrowded || isNameLong ? "title" : "hero"}
          weight="semibold"
          numberOfLines={isKeypadOpen ? 1 : 2}
          maxFontSizeMultiplier={1.2}
          className="text-center"
        >
          {counterpart.title}
        </Text>
        <CallStatus
          deviceCall={deviceCall}
          variant="heading"
          weight="medium"
          maxFontSizeMultiplier={1.4}
        />
        {call.isRecording && !deviceCall.isHeld && !isKeypadOpen && !warmTransfer && (
          <View className="mt-1.5 min-h-7 flex-row items-center gap-2 rounded-full bg-danger-tint px-3">
            <View className="size-2 rounded-full bg-danger-text" />
            <Text variant="secondary" weight="medium" color="danger-text">
              {t("status.recording")}
            </Text>
          </View>
        )}
      </View>
      {isKeypadOpen ? (
        <InCallKeypad callId={call.id} />
      ) : (
        <View className={isCompact ? "gap-3" : "gap-6"}>
          {warmTransfer && (
            <TransferPanel
              callId={call.id}
              transfer={warmTransfer}
              callerName={counterpart.shortName}
            />
          )}
          <InCallControls deviceCall={deviceCall} onOpenKeypad={() => setIsKeypadOpen(true)} />
        </View>
      )}
      <View className="max-h-10 min-h-1 grow" />
    </CallStage>
  );
}
