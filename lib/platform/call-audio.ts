import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { MediaStream as NativeMediaStream, registerGlobals } from "react-native-webrtc";

import { createAudioRouter } from "./call-audio-router";
import { createSipCallAudio } from "./call-audio-sip";
import type { CallAudio, MicrophonePermission } from "./call-audio-types";

function toMicrophonePermission(response: {
  granted: boolean;
  canAskAgain: boolean;
}): MicrophonePermission {
  if (response.granted) return "granted";
  return response.canAskAgain ? "undetermined" : "denied";
}

export function createCallAudio(): CallAudio {
  // JsSIP reads RTCPeerConnection and its related classes from the global scope.
  registerGlobals();

  return createSipCallAudio({
    router: createAudioRouter(),
    getMicrophonePermission: async () =>
      toMicrophonePermission(await getRecordingPermissionsAsync()),
    requestMicrophonePermission: async () =>
      (await requestRecordingPermissionsAsync()).granted ? "granted" : "denied",
    // Native WebRTC plays every remote audio track until its peer connection closes.
    playTrack: () => () => {},
    releaseStream(stream) {
      if (stream instanceof NativeMediaStream) stream.release();
    },
  });
}
