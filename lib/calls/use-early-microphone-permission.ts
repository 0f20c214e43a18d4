import { useEffect, useRef } from "react";
import { Platform } from "react-native";

import { useActiveNumbers } from "@/lib/numbers";
import { useIsForeground } from "@/lib/query";
import { useServices } from "@/lib/services";

/**
 * Asks for the microphone once the user has a number that can ring. A locked phone cannot show the
 * prompt, so the first call answered there would otherwise fail.
 */
export function useEarlyMicrophonePermission(): void {
  const { callAudio } = useServices();
  const hasNumber = Boolean(useActiveNumbers().data?.length);
  const isForeground = useIsForeground();
  // Android's prompt itself moves the app to the background and back.
  const hasAsked = useRef(false);

  useEffect(() => {
    if (Platform.OS === "web" || !hasNumber || !isForeground || hasAsked.current) return;
    hasAsked.current = true;
    void callAudio.getMicrophonePermission().then(async (permission) => {
      if (permission === "undetermined") await callAudio.requestMicrophonePermission();
    });
  }, [callAudio, hasNumber, isForeground]);
}
