import { type AudioRouter, createSipCallAudio } from "./call-audio-sip";
import type { CallAudio, MicrophonePermission } from "./call-audio-types";

/** A browser plays calls on the operating system's default output. */
const SYSTEM_OUTPUT_ROUTER: AudioRouter = {
  initialState: { current: "speaker", available: [] },
  start: () => () => {},
  selectRoute() {},
};

function releaseStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function playTrack(track: MediaStreamTrack): () => void {
  const audioElement = new Audio();
  audioElement.autoplay = true;
  audioElement.srcObject = new MediaStream([track]);
  document.body.append(audioElement);
  return () => {
    audioElement.srcObject = null;
    audioElement.remove();
  };
}

async function getMicrophonePermission(): Promise<MicrophonePermission> {
  try {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    return state === "prompt" ? "undetermined" : state;
  } catch {
    // Firefox before version 132 does not support the permission's name.
    return "undetermined";
  }
}

async function requestMicrophonePermission(): Promise<MicrophonePermission> {
  if ((await getMicrophonePermission()) === "granted") return "granted";
  try {
    releaseStream(await navigator.mediaDevices.getUserMedia({ audio: true }));
    return "granted";
  } catch {
    return "denied";
  }
}

export function createCallAudio(): CallAudio {
  return createSipCallAudio({
    router: SYSTEM_OUTPUT_ROUTER,
    getMicrophonePermission,
    requestMicrophonePermission,
    playTrack,
    releaseStream,
  });
}
