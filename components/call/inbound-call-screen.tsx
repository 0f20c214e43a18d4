import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Icon } from "@/components/ui/icon";
import { Logo } from "@/components/ui/logo";
import { Text } from "@/components/ui/text";
import { useCurrentUser, useWorkspace } from "@/lib/auth";
import { endCall } from "@/lib/calls/call-controls";
import { answerCall } from "@/lib/calls/call-joining";
import { selectCurrentCall, useCallStore } from "@/lib/calls/call-store";
import { describeCounterpart } from "@/lib/calls/call-summary";
import type { Call } from "@/lib/calls/types";
import { formatList, getInitials } from "@/lib/format/name";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { useMemberShortName } from "@/lib/members";

import { CallStage, MAX_HERO_NAME_LENGTH, useIsCompactStage } from "./call-stage";
import { RoundButton } from "./round-button";

const PULSE_DURATION_MS = 1_000;
const PULSE_SCALE = 1.06;

function RingingAvatar({ name, size }: { name: string | null; size: number }): ReactElement {
  const initials = getInitials(name ?? "");
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  useEffect(() => {
    scale.value = withRepeat(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), -1, true);
  }, [scale]);

  return (
    <View aria-hidden className="items-center justify-center" style={{ padding: size * 0.36 }}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View
          className="flex-1 rounded-full border border-primary-text/15"
          style={{ padding: size * 0.18 }}
        >
          <View className="flex-1 rounded-full border border-primary-text/30" />
        </View>
      </Animated.View>
      <View
        className="items-center justify-center rounded-full bg-primary"
        style={{ width: size, height: size }}
      >
        {initials ? (
          <Text
            allowFontScaling={false}
            weight="semibold"
            color="on-primary"
            style={{ fontSize: size * 0.36, lineHeight: size * 0.45 }}
          >
            {initials}
          </Text>
        ) : (
          <Icon name="person" size={size / 2} color="on-primary" />
        )}
      </View>
    </View>
  );
}

function useRingContext(call: Call): string | null {
  const { t } = useTranslation("calls");
  const { id: userId } = useCurrentUser();
  const getMemberShortName = useMemberShortName();

  if (call.transfer) {
    const name = getMemberShortName(call.transfer.fromUserId);
    return name && t(`incoming.${call.transfer.kind}Transfer`, { name });
  }
  const names = call.ringingUserIds
    .filter((ringingUserId) => ringingUserId !== userId)
    .map(getMemberShortName)
    .filter(Boolean);
  return names.length > 0 ? t("incoming.alsoRinging", { names: formatList(names) }) : null;
}

export function InboundCallScreen({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation("calls");
  const workspace = useWorkspace();
  const isCompact = useIsCompactStage();
  const currentCall = useCallStore(selectCurrentCall)?.call;
  const ringContext = useRingContext(call);
  const counterpart = describeCounterpart(call, workspace.country);
  const businessNumber = `${call.numberLabel} ${formatPhoneNumber(call.numberE164, workspace.country)}`;

  const header = (
    <View className="flex-row items-center justify-center gap-2 px-5 pb-2 pt-7">
      <Logo size={20} />
      <Text
        variant="secondary"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="shrink"
      >
        {workspace.name}
      </Text>
    </View>
  );
  const footer = (
    <View className="gap-4">
      {currentCall && (
        <Text
          variant="secondary"
          color="warning-text"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {t("incoming.willHold", {
            name: describeCounterpart(currentCall, workspace.country).title,
          })}
        </Text>
      )}
      <View className="flex-row items-start justify-between">
        <RoundButton
          icon="call-end"
          label={t("actions.decline")}
          variant="danger"
          size={72}
          onPress={() => void endCall(call.id)}
          className="w-[42%]"
        />
        <RoundButton
          icon="call"
          label={t(currentCall ? "actions.holdAndAnswer" : "actions.answer")}
          variant="success"
          size={72}
          onPress={() => void answerCall(call.id)}
          className="w-[42%]"
        />
      </View>
    </View>
  );

  return (
    <CallStage className="bg-navy" header={header} footer={footer}>
      <View className="max-h-8 grow" />
      <View className="items-center gap-2 py-2">
        <RingingAvatar name={counterpart.name} size={isCompact ? 76 : 110} />
        <Text
          role="heading"
          aria-level={1}
          variant={counterpart.title.length > MAX_HERO_NAME_LENGTH ? "title" : "hero"}
          numberOfLines={3}
          maxFontSizeMultiplier={1.2}
          className="mt-2 text-center"
        >
          {counterpart.title}
        </Text>
        <Text color="muted" numberOfLines={3} className="text-center">
          {counterpart.subtitle || t("incoming.title")}
        </Text>
        <View className="mt-3 min-h-10 max-w-full flex-row items-center gap-2 rounded-sheet bg-foreground/10 px-4 py-2">
          <Icon name="call-inbound" size={16} color="success-text" />
          <Text
            variant="secondary"
            weight="semibold"
            maxFontSizeMultiplier={1.4}
            className="shrink"
          >
            {[businessNumber, call.routingPath].filter(Boolean).join("  ·  ")}
          </Text>
        </View>
        {ringContext ? (
          <Text variant="secondary" color="muted" className="mt-1 text-center">
            {ringContext}
          </Text>
        ) : null}
      </View>
    </CallStage>
  );
}
