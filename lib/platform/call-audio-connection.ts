import { UA, WebSocketInterface } from "jssip";
import type { EndEvent, IceCandidateEvent, RTCSession } from "jssip/lib/RTCSession";

import type { AudioConnectionState, IceServer, LegCredentials } from "./call-audio-types";

export const CONNECT_TIMEOUT_MS = 10_000;
export const INTERRUPTION_TIMEOUT_MS = 4_000;
export const ICE_GATHERING_TIMEOUT_MS = 1_000;
const DTMF_DURATION_MS = 160;
/** Sent in the BYE's Reason header, so that the server waits for a rejoin and keeps the call. */
const CONNECTION_LOST_STATUS_CODE = 408;

/** The parts of WebRTC that differ between a phone and a browser. */
export interface MediaPlatform {
  /** Starts playing the other party's `track` and returns the function that stops it. */
  playTrack(track: MediaStreamTrack): () => void;
  releaseStream(stream: MediaStream): void;
}

function toRtcIceServer({ urls, username, credential }: IceServer): RTCIceServer {
  return username !== null && credential !== null
    ? { urls: [...urls], username, credential }
    : { urls: [...urls] };
}

/** Matches the SDP line of the IPv4 UDP candidate that is the last one that gathering waits for. */
function buildSufficientCandidatePattern(iceServers: readonly IceServer[]): RegExp {
  const urls = iceServers.flatMap((server) => server.urls);
  const typeWithoutTurn = urls.length > 0 ? "srflx" : "host";
  const type = urls.some((url) => url.startsWith("turn")) ? "relay" : typeWithoutTurn;
  return new RegExp(` udp \\d+ [\\d.]+ \\d+ typ ${type}`, "i");
}

/** One SIP call over its own WebSocket. It never reconnects: its credentials are single-use. */
export class SipConnection {
  private userAgent: UA | null = null;
  private session: RTCSession | null = null;
  private microphone: MediaStream | null = null;
  private remoteTrack: MediaStreamTrack | null = null;
  private stopPlayback: (() => void) | null = null;
  private failureTimer: ReturnType<typeof setTimeout> | undefined;
  private gatheringTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;
  private isSending = true;
  private isReceiving = true;

  constructor(
    private readonly credentials: LegCredentials,
    private readonly platform: MediaPlatform,
    private readonly onStateChange: (state: AudioConnectionState) => void,
  ) {}

  open(): void {
    this.failAfter(CONNECT_TIMEOUT_MS);
    this.onStateChange("connecting");
    Promise.all([this.connectSocket(), this.openMicrophone()])
      .then(([userAgent, microphone]) => this.sendInvite(userAgent, microphone))
      .catch(() => this.reportFailure());
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    clearTimeout(this.failureTimer);
    clearTimeout(this.gatheringTimer);
    this.userAgent?.stop();
    this.stopPlayback?.();
    if (this.microphone) this.platform.releaseStream(this.microphone);
  }

  setDirections(directions: { isSending: boolean; isReceiving: boolean }): void {
    this.isSending = directions.isSending;
    this.isReceiving = directions.isReceiving;
    this.applyDirections();
  }

  /** JsSIP sends SIP INFO by default; react-native-webrtc has no RTP DTMF sender. */
  sendDtmf(digit: string): void {
    if (this.session?.isEstablished()) this.session.sendDTMF(digit, { duration: DTMF_DURATION_MS });
  }

  private async connectSocket(): Promise<UA> {
    const userAgent = new UA({
      sockets: [new WebSocketInterface(this.credentials.websocketUrl)],
      uri: this.credentials.sipUri,
      authorization_user: this.credentials.username,
      password: this.credentials.password,
      register: false,
      session_timers: false,
    });
    this.userAgent = userAgent;
    userAgent.on("disconnected", () => this.reportFailure());
    return new Promise((resolve) => {
      userAgent.on("connected", () => resolve(userAgent));
      userAgent.start();
    });
  }

  private async openMicrophone(): Promise<MediaStream> {
    const microphone = await navigator.mediaDevices.getUserMedia({ audio: true, video: false });
    if (this.isClosed) {
      this.platform.releaseStream(microphone);
    } else {
      this.microphone = microphone;
      this.applyDirections();
    }
    return microphone;
  }

  private sendInvite(userAgent: UA, microphone: MediaStream): void {
    if (this.isClosed) return;
    this.session = userAgent.call(this.credentials.targetUri, {
      mediaStream: microphone,
      pcConfig: { iceServers: this.credentials.iceServers.map(toRtcIceServer) },
      eventHandlers: {
        peerconnection: ({ peerconnection }) => this.observePeerConnection(peerconnection),
        icecandidate: (event) => this.handleIceCandidate(event),
        ended: (event) => this.handleSessionEnd(event),
        failed: () => this.reportFailure(),
      },
    });
  }

  /** Gathering can last 40 seconds on a device with an unroutable interface. */
  private handleIceCandidate({ candidate, ready }: IceCandidateEvent): void {
    this.gatheringTimer ??= setTimeout(ready, ICE_GATHERING_TIMEOUT_MS);
    if (buildSufficientCandidatePattern(this.credentials.iceServers).test(candidate.candidate)) {
      ready();
    }
  }

  private observePeerConnection(peerConnection: RTCPeerConnection): void {
    peerConnection.addEventListener("track", ({ track }) => {
      this.remoteTrack = track;
      this.stopPlayback = this.platform.playTrack(track);
      this.applyDirections();
    });
    peerConnection.addEventListener("connectionstatechange", () => {
      if (this.isClosed) return;
      if (peerConnection.connectionState === "connected") {
        clearTimeout(this.failureTimer);
        this.onStateChange("connected");
      } else if (peerConnection.connectionState === "disconnected") {
        this.failAfter(INTERRUPTION_TIMEOUT_MS);
        this.onStateChange("interrupted");
      } else if (peerConnection.connectionState === "failed") {
        this.reportFailure();
      }
    });
  }

  private handleSessionEnd({ originator }: EndEvent): void {
    if (this.isClosed) return;
    this.close();
    this.onStateChange(originator === "remote" ? "ended" : "failed");
  }

  private applyDirections(): void {
    if (this.isClosed) return;
    this.microphone?.getAudioTracks().forEach((track) => {
      track.enabled = this.isSending;
    });
    if (this.remoteTrack) this.remoteTrack.enabled = this.isReceiving;
  }

  private failAfter(timeoutMs: number): void {
    clearTimeout(this.failureTimer);
    this.failureTimer = setTimeout(() => this.reportFailure(), timeoutMs);
  }

  private reportFailure(): void {
    if (this.isClosed) return;
    if (this.session?.isEstablished()) {
      // Raises the session's `ended` event, which closes this connection.
      this.session.terminate({ status_code: CONNECTION_LOST_STATUS_CODE });
      return;
    }
    this.close();
    this.onStateChange("failed");
  }
}
