import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconName } from "@/components/ui/icon";
import { OptionSheet } from "@/components/ui/option-sheet";
import { buildToggleStateProps } from "@/components/ui/selection-props";
import { selectAudioRoute, setHeld, setMuted, setRecording } from "@/lib/calls/call-controls";
import { type DeviceCall, setTransferSheetCall, useCallStore } from "@/lib/calls/call-store";
import { joinClassNames } from "@/lib/class-names";
import type { AudioRoute } from "@/lib/platform/call-audio-types";

import { useIsCompactStage } from "./call-stage";
import { RoundButton } from "./round-button";
import { TransferSheet } from "./transfer-sheet";

const ROUTE_ICONS: Record<AudioRoute, IconName> = {
  earpiece: "device",
  speaker: "speaker",
  bluetooth: "bluetooth",
  wiredHeadset: "headset",
};

type ControlLayout = { size: number; className: string };

/** A speaker toggle, or a menu when a headset is connected. A browser has neither. */
function AudioRouteControl(layout: ControlLayout): ReactElement | null {
  const { t } = useTranslation("calls");
  const { current, available } = useCallStore((state) => state.routeState);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (available.length < 2) return null;

  if (available.every((route) => route === "earpiece" || route === "speaker")) {
    const isSpeakerOn = current === "speaker";
    return (
      <RoundButton
        icon="speaker"
        label={t("audioRoutes.speaker")}
        variant={isSpeakerOn ? "active" : "neutral"}
        onPress={() => selectAudioRoute(isSpeakerOn ? "earpiece" : "speaker")}
        {...buildToggleStateProps(isSpeakerOn)}
        {...layout}
      />
    );
  }
  return (
    <>
      <RoundButton
        icon={ROUTE_ICONS[current]}
        label={t(`audioRoutes.${current}`)}
        variant={current === "earpiece" ? "neutral" : "active"}
        onPress={() => setIsMenuOpen(true)}
        {...layout}
      />
      <OptionSheet
        isOpen={isMenuOpen}
        title={t("audioRoutes.title")}
        onClose={() => setIsMenuOpen(false)}
        options={available.map((route) => ({
          label: t(`audioRoutes.${route}`),
          icon: ROUTE_ICONS[route],
          isSelected: route === current,
          onPress: () => selectAudioRoute(route),
        }))}
      />
    </>
  );
}

type InCallControlsProps = { deviceCall: DeviceCall; onOpenKeypad: () => void };

export function InCallControls({ deviceCall, onOpenKeypad }: InCallControlsProps): ReactElement {
  const { t } = useTranslation("calls");
  const { call, phase, isMuted, isHeld } = deviceCall;
  const isCompact = useIsCompactStage();
  const isTransferOpen = useCallStore((state) => state.transferSheetCallId === call.id);
  const [isRecordingPending, setIsRecordingPending] = useState(false);

  const layout: ControlLayout = { size: isCompact ? 56 : 68, className: "w-1/3" };
  const isInConversation = phase === "connected" && call.answeredAt !== null;

  useEffect(() => () => setTransferSheetCall(null), []);

  async function toggleRecording(): Promise<void> {
    setIsRecordingPending(true);
    await setRecording(call.id, !call.isRecording);
    setIsRecordingPending(false);
  }

  return (
    <View
      className={joinClassNames(
        "w-full max-w-[318px] flex-row flex-wrap items-start justify-center self-center",
        isCompact ? "gap-y-3" : "gap-y-6",
      )}
    >
      <RoundButton
        icon="mic-off"
        label={t(isMuted ? "actions.unmute" : "actions.mute")}
        variant={isMuted ? "active" : "neutral"}
        onPress={() => setMuted(call.id, !isMuted)}
        {...layout}
      />
      <RoundButton icon="keypad" label={t("actions.keypad")} onPress={onOpenKeypad} {...layout} />
      <AudioRouteControl {...layout} />
      {(!call.transfer || isHeld) && (
        <RoundButton
          icon={isHeld ? "play" : "pause"}
          label={t(isHeld ? "actions.resume" : "actions.hold")}
          variant={isHeld ? "active" : "neutral"}
          disabled={!isInConversation && !isHeld}
          onPress={() => setHeld(call.id, !isHeld)}
          {...layout}
        />
      )}
      {!call.transfer && (call.recordingEnabled || call.isRecording) && (
        <RoundButton
          icon="record"
          label={t(call.isRecording ? "actions.stopRecording" : "actions.record")}
          variant={call.isRecording ? "recording" : "neutral"}
          disabled={!isInConversation}
          isLoading={isRecordingPending}
          onPress={toggleRecording}
          {...layout}
        />
      )}
      {!call.transfer && (
        <RoundButton
          icon="call-forward"
          label={t("actions.transfer")}
          disabled={!isInConversation}
          onPress={() => setTransferSheetCall(call.id)}
          {...layout}
        />
      )}
      {isTransferOpen && <TransferSheet call={call} onClose={() => setTransferSheetCall(null)} />}
    </View>
  );
}
