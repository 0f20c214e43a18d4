import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/button";
import { ColorSchemeScope } from "@/components/ui/color-scheme-scope";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { IconTile } from "@/components/ui/icon-tile";
import { Pressable } from "@/components/ui/pressable";
import { SlideIn } from "@/components/ui/slide-in";
import { Text } from "@/components/ui/text";
import { getHitSlop } from "@/constants/layout";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { useWorkspace } from "@/lib/auth";
import { endCall, setMuted } from "@/lib/calls/call-controls";
import {
  type DeviceCall,
  selectCurrentCall,
  selectIsScreenCovered,
  setMinimized,
  useCallStore,
} from "@/lib/calls/call-store";
import { describeCounterpart } from "@/lib/calls/call-summary";
import { joinClassNames } from "@/lib/class-names";

import { CallStatus } from "./call-status";

function CallBanner({ deviceCall }: { deviceCall: DeviceCall }): ReactElement {
  const { t } = useTranslation("calls");
  const { country } = useWorkspace();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { call, isMuted } = deviceCall;
  const { title } = describeCounterpart(call, country);
  const muteLabel = t(isMuted ? "actions.unmute" : "actions.mute");
  const muteColor = isMuted ? "background" : "foreground";
  const hangUpProps = {
    icon: "call-end",
    variant: "danger",
    label: t("actions.hangUp"),
    onPress: () => void endCall(call.id),
  } as const;

  return (
    <ColorSchemeScope
      scheme="dark"
      role="region"
      aria-label={t("title")}
      className="bg-navy"
      style={{ paddingTop: insets.top, paddingRight: insets.right }}
    >
      {!isWide && <StatusBar style="light" />}
      <SlideIn offset={-12}>
        <View className="flex-row items-center gap-2.5 pr-4">
          <Pressable
            aria-label={t("actions.returnToCall")}
            accessibilityHint={title}
            onPress={() => setMinimized(false)}
            className="min-h-14 flex-1 flex-row items-center gap-3 pl-4"
          >
            <IconTile icon="call" tone="success" size={32} shape="circle" />
            <View className={joinClassNames("flex-1", isWide && "flex-row items-center gap-3")}>
              <Text
                variant="rowTitle"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                className="shrink"
              >
                {title}
              </Text>
              <View className="shrink flex-row items-center gap-2">
                <CallStatus
                  deviceCall={deviceCall}
                  variant={isWide ? "rowTitle" : "secondary"}
                  weight="medium"
                  maxFontSizeMultiplier={1.4}
                />
                <Text variant="secondary" color="muted" numberOfLines={1} className="shrink">
                  {call.numberLabel}
                  {call.isRecording && ` · ${t("status.recording")}`}
                </Text>
              </View>
            </View>
            {isWide && (
              <Text variant="secondary" weight="semibold" className="pr-2">
                {t("actions.returnToCall")}
              </Text>
            )}
          </Pressable>
          <Pressable
            aria-label={muteLabel}
            hitSlop={getHitSlop(36)}
            onPress={() => setMuted(call.id, !isMuted)}
            className={joinClassNames(
              "h-9 min-w-9 flex-row items-center justify-center gap-1.5 rounded-full",
              isMuted ? "bg-foreground" : "bg-foreground/15",
              isWide && "px-4",
            )}
          >
            <Icon name="mic-off" size={18} color={muteColor} />
            {isWide && (
              <Text variant="control" color={muteColor}>
                {muteLabel}
              </Text>
            )}
          </Pressable>
          {isWide ? <Button size="small" {...hangUpProps} /> : <IconButton {...hangUpProps} />}
        </View>
      </SlideIn>
    </ColorSchemeScope>
  );
}

/** Puts the banner of a minimized call above `children`, which then need no top inset. */
export function CallBannerFrame({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const minimizedCall = useCallStore((state) =>
    selectIsScreenCovered(state) ? undefined : selectCurrentCall(state),
  );
  return (
    <View className="flex-1">
      {minimizedCall && <CallBanner deviceCall={minimizedCall} />}
      <SafeAreaInsetsContext value={minimizedCall ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
