import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { useCallback, useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

import type { LocalFile } from "@/lib/media";

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  isMeteringEnabled: true,
};
const FILE_TYPE =
  Platform.OS === "web"
    ? { name: "greeting.webm", mimeType: "audio/webm" }
    : { name: "greeting.m4a", mimeType: "audio/mp4" };
const METERING_INTERVAL_MS = 100;
const SILENCE_DBFS = -60;

export interface Recording {
  file: LocalFile;
  durationSec: number;
  /** The input level, from 0 to 100, at regular intervals. */
  peaks: number[];
}

type Progress = Omit<Recording, "file">;

export interface VoiceRecorder extends Progress {
  status: "idle" | "starting" | "recording" | "stopping" | "denied" | "failed";
  startRecording: () => Promise<void>;
  stopRecording: () => Promise<void>;
}

const INITIAL_PROGRESS: Progress = { durationSec: 0, peaks: [] };

function convertDbfsToPeak(dbfs = SILENCE_DBFS): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - dbfs / SILENCE_DBFS)));
}

/** Records from the microphone until `stopRecording` is called or `maxDurationSec` has passed. */
export function useVoiceRecorder(
  maxDurationSec: number,
  onRecorded: (recording: Recording) => void,
): VoiceRecorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [status, setStatus] = useState<VoiceRecorder["status"]>("idle");
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const isMountedRef = useRef(true);

  async function startRecording(): Promise<void> {
    setStatus("starting");
    setProgress(INITIAL_PROGRESS);
    try {
      const permission = await requestRecordingPermissionsAsync();
      if (!permission.granted) return setStatus("denied");
      if (!isMountedRef.current) return;
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      setStatus("recording");
    } catch {
      setStatus("failed");
    }
  }

  const stopRecording = useCallback(async (): Promise<void> => {
    setStatus("stopping");
    try {
      await recorder.stop();
      if (!recorder.uri) return setStatus("failed");
      setStatus("idle");
      onRecorded({ file: { uri: recorder.uri, ...FILE_TYPE }, ...progress });
    } catch {
      setStatus("failed");
    }
  }, [recorder, progress, onRecorded]);

  useEffect(() => {
    if (status !== "recording") return undefined;
    const timer = setInterval(() => {
      const { durationMillis, metering } = recorder.getStatus();
      setProgress(({ peaks }) => ({
        durationSec: durationMillis / 1000,
        peaks: [...peaks, convertDbfsToPeak(metering)],
      }));
    }, METERING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder, status]);

  useEffect(() => {
    if (status === "recording" && progress.durationSec >= maxDurationSec) void stopRecording();
  }, [status, progress.durationSec, maxDurationSec, stopRecording]);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      // expo-audio releases a native recorder on unmount, but leaves a browser's microphone open.
      if (Platform.OS === "web" && recorder.isRecording) void recorder.stop();
    };
  }, [recorder]);

  return { status, ...progress, startRecording, stopRecording };
}
