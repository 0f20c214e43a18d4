import { useKeepAwake } from "expo-keep-awake";
import { useRouter } from "expo-router";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";

import { showToast } from "@/components/ui/toast";
import {
  clearNotice,
  selectCurrentCall,
  selectIsScreenCovered,
  selectRingingCall,
  setMinimized,
  useCallStore,
} from "@/lib/calls/call-store";
import { useEarlyMicrophonePermission } from "@/lib/calls/use-early-microphone-permission";

import { CallDialog } from "./call-dialog";
import { InCallScreen } from "./in-call-screen";
import { InboundCallScreen } from "./inbound-call-screen";

const NOTICE_DURATION_MS = 5_000;

function KeepAwake(): null {
  useKeepAwake("call", { suppressDeactivateWarnings: true });
  return null;
}

function FullScreenLayer({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const hasSheet = useCallStore((state) => Boolean(state.transferSheetCallId ?? state.dialog));
  useEffect(() => Keyboard.dismiss(), []);

  // iOS refuses a modal while a sheet is open, and CallKit rings above that sheet anyway.
  if (Platform.OS === "ios") {
    return (
      <View aria-modal style={StyleSheet.absoluteFill}>
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // In a browser, a sheet is a sibling of this modal and not its descendant.
      aria-hidden={Platform.OS === "web" && hasSheet}
      onRequestClose={() => setMinimized(true)}
    >
      {children}
    </Modal>
  );
}

/** A call screen covers toasts, so it displays the notice itself. */
function useNoticeDisplay(isScreenCovered: boolean): void {
  const notice = useCallStore((state) => state.notice);
  useEffect(() => {
    if (!notice) return undefined;
    if (!isScreenCovered) {
      showToast(notice.message, { tone: notice.tone });
      clearNotice();
      return undefined;
    }
    const timer = setTimeout(clearNotice, NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, isScreenCovered]);
}

function useOpenEndedCall(): void {
  const router = useRouter();
  const endedCallId = useCallStore((state) => state.endedCallId);
  useEffect(() => {
    if (!endedCallId) return;
    useCallStore.setState({ endedCallId: null });
    router.push(`/calls/${endedCallId}`);
  }, [endedCallId, router]);
}

/** Shows the device's calls above every route. Mounted once, last in the signed-in layout. */
export function CallOverlay(): ReactElement {
  const { t } = useTranslation("calls");
  const ringingCall = useCallStore(selectRingingCall);
  const currentCall = useCallStore(selectCurrentCall);
  const isScreenCovered = useCallStore(selectIsScreenCovered);
  useNoticeDisplay(isScreenCovered);
  useOpenEndedCall();
  useEarlyMicrophonePermission();

  return (
    <>
      {currentCall && <KeepAwake />}
      {isScreenCovered ? (
        <FullScreenLayer label={t(ringingCall ? "incoming.title" : "title")}>
          {ringingCall ? (
            <InboundCallScreen call={ringingCall.call} />
          ) : (
            currentCall && <InCallScreen key={currentCall.call.id} deviceCall={currentCall} />
          )}
          <CallDialog />
        </FullScreenLayer>
      ) : (
        <CallDialog />
      )}
    </>
  );
}
