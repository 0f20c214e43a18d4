/** The native modules below call audio. Import this file before the libraries that read them. */
import { DeviceEventEmitter, NativeModules, PermissionsAndroid } from "react-native";

const HOST_CANDIDATE = "candidate:1 1 udp 2122260223 192.0.2.7 50000 typ host";
const RTP_PARAMETERS = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };

export const FAKE_SDP =
  "v=0\r\no=- 1 1 IN IP4 192.0.2.7\r\ns=-\r\nt=0 0\r\nm=audio 9 RTP/SAVPF 0\r\n";

let streamCount = 0;
const emitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

function buildTrack(id: string, peerConnectionId?: number) {
  const remote = peerConnectionId !== undefined;
  return { id, kind: "audio", enabled: true, readyState: "live", remote, peerConnectionId };
}

export const webRtcModule = {
  ...emitterMethods,
  requestPermission: jest.fn(async () => true),
  getUserMedia: jest.fn(
    (
      _constraints: unknown,
      succeed: (streamId: string, tracks: unknown[]) => void,
      _fail: (type: string, message: string) => void,
    ) => {
      streamCount += 1;
      succeed(`stream-${streamCount}`, [buildTrack(`microphone-${streamCount}`)]);
    },
  ),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamRelease: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  peerConnectionInit: jest.fn((_configuration: unknown, _pcId: number) => true),
  peerConnectionAddTrack: jest.fn((pcId: number, _trackId: string) => {
    const sender = { id: "sender", rtpParameters: RTP_PARAMETERS };
    const track = buildTrack("remote", pcId);
    const receiver = { id: "receiver", rtpParameters: RTP_PARAMETERS, track };
    return { transceiverOrder: 0, sender, transceiver: { sender, receiver } };
  }),
  peerConnectionCreateOffer: async () => ({
    sdpInfo: { type: "offer", sdp: FAKE_SDP },
    transceiversInfo: [],
  }),
  peerConnectionSetLocalDescription: async (_pcId: number, sdpInfo: unknown) => ({
    sdpInfo,
    transceiversInfo: [],
  }),
  async peerConnectionSetRemoteDescription(pcId: number, sdpInfo: unknown) {
    const event = { pcId, receiver: { id: "receiver" }, transceiver: {}, streams: [] };
    DeviceEventEmitter.emit("peerConnectionOnTrack", event);
    return { sdpInfo, transceiversInfo: [] };
  },
  peerConnectionClose: jest.fn(),
};

export const inCallManagerModule = {
  start: jest.fn(),
  stop: jest.fn(),
  startProximitySensor: jest.fn(),
  stopProximitySensor: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
};

export const callKeepModule = {
  ...emitterMethods,
  getAudioRoutes: jest.fn(async (): Promise<object[]> => []),
  setAudioRoute: jest.fn(async () => true),
};

/** The native ids of the peer connection that was created last, and of its microphone track. */
export function getLastConnectionIds(): { pcId: number; microphoneTrackId: string } {
  const lastCall = webRtcModule.peerConnectionAddTrack.mock.lastCall;
  if (!lastCall) throw new Error("No peer connection has a track.");
  return { pcId: lastCall[0], microphoneTrackId: lastCall[1] };
}

export function emitIceCandidate(candidate = HOST_CANDIDATE): void {
  DeviceEventEmitter.emit("peerConnectionGotICECandidate", {
    pcId: getLastConnectionIds().pcId,
    candidate: { candidate, sdpMid: "0" },
    sdp: { type: "offer", sdp: `${FAKE_SDP}a=${candidate}\r\n` },
  });
}

export function emitConnectionState(connectionState: RTCPeerConnectionState): void {
  const { pcId } = getLastConnectionIds();
  DeviceEventEmitter.emit("peerConnectionStateChanged", { pcId, connectionState });
}

Object.assign(NativeModules, {
  WebRTCModule: webRtcModule,
  InCallManager: inCallManagerModule,
  RNCallKeep: callKeepModule,
});
// React Native defines `navigator` at startup; Jest does not.
Object.assign(globalThis, { navigator: globalThis.navigator ?? {} });
jest.spyOn(PermissionsAndroid, "request").mockResolvedValue("granted");
// react-native-webrtc logs every call to its native module.
jest.spyOn(console, "log").mockImplementation();
