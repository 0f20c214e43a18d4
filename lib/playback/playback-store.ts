import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from "expo-audio";
import { create } from "zustand";

import { getErrorMessage } from "@/lib/api";
import { i18n } from "@/lib/i18n";
import { getMediaPath, loadMediaSource } from "@/lib/media";

const PLAYBACK_SPEEDS = [1, 1.5, 2];
const STATUS_INTERVAL_MS = 100;
/** expo-audio reports no load error on Android, so a load that takes this long has failed. */
const LOAD_TIMEOUT_MS = 20_000;

/** A stored file, audio at another API path, or a file on this device. */
export type PlaybackSource = { mediaKey: string } | { apiPath: string } | { uri: string };

export type PlaybackStatus = "idle" | "loading" | "playing" | "paused";

interface PlaybackState {
  sourceId: string | null;
  status: PlaybackStatus;
  positionSec: number;
  speed: number;
  errorMessage: string | null;
  /** True during a call, whose audio session playback would reconfigure. */
  isSuspended: boolean;
}

const STOPPED_STATE = {
  sourceId: null,
  status: "idle",
  positionSec: 0,
  errorMessage: null,
} as const;

/** The state of the app's only player, so that two recordings never play together. */
export const usePlaybackStore = create<PlaybackState>(() => ({
  ...STOPPED_STATE,
  speed: 1,
  isSuspended: false,
}));

const finishListeners = new Set<() => void>();
let player: AudioPlayer | null = null;
let loadTimer: ReturnType<typeof setTimeout> | undefined;
/** Incremented on release, so that a superseded load can recognize itself. */
let generation = 0;

/** The URI of a local file, else the API path. */
export function getSourceId(source: PlaybackSource): string {
  if ("uri" in source) return source.uri;
  return "mediaKey" in source ? getMediaPath(source.mediaKey) : source.apiPath;
}

function releasePlayer(): void {
  generation += 1;
  clearTimeout(loadTimer);
  const releasedPlayer = player;
  player = null;
  releasedPlayer?.pause();
  releasedPlayer?.release();
}

function failPlayback(errorMessage: string = i18n.t("player:failed")): void {
  releasePlayer();
  usePlaybackStore.setState({ status: "idle", errorMessage });
}

function startLoadedPlayer(loadedPlayer: AudioPlayer): void {
  clearTimeout(loadTimer);
  const { positionSec, speed } = usePlaybackStore.getState();
  usePlaybackStore.setState({ status: "playing" });
  if (positionSec > 0) void loadedPlayer.seekTo(positionSec);
  loadedPlayer.setPlaybackRate(speed, "high");
  loadedPlayer.play();
}

function handleStatus(currentPlayer: AudioPlayer, audioStatus: AudioStatus): void {
  if (currentPlayer !== player) return;
  if (audioStatus.playbackState === "failed") {
    failPlayback();
  } else if (usePlaybackStore.getState().status === "loading") {
    if (audioStatus.isLoaded) startLoadedPlayer(currentPlayer);
  } else if (audioStatus.didJustFinish) {
    releasePlayer();
    usePlaybackStore.setState({ status: "idle", positionSec: 0 });
    finishListeners.forEach((listener) => listener());
  } else if (!audioStatus.isBuffering) {
    // The system also pauses, for example when headphones are unplugged.
    const status = currentPlayer.paused ? "paused" : "playing";
    usePlaybackStore.setState({ status, positionSec: audioStatus.currentTime });
  }
}

async function loadPlayer(source: PlaybackSource): Promise<void> {
  const loadGeneration = generation;
  usePlaybackStore.setState({ status: "loading", errorMessage: null });
  try {
    const audioSource = "uri" in source ? source : await loadMediaSource(getSourceId(source));
    await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
    if (loadGeneration !== generation) return;
    const newPlayer = createAudioPlayer(audioSource, { updateInterval: STATUS_INTERVAL_MS });
    player = newPlayer;
    loadTimer = setTimeout(() => failPlayback(), LOAD_TIMEOUT_MS);
    newPlayer.addListener("playbackStatusUpdate", (status) => handleStatus(newPlayer, status));
    if (newPlayer.isLoaded) startLoadedPlayer(newPlayer);
  } catch (error) {
    if (loadGeneration === generation) failPlayback(getErrorMessage(error));
  }
}

function selectSource(source: PlaybackSource): void {
  const sourceId = getSourceId(source);
  if (usePlaybackStore.getState().sourceId === sourceId) return;
  releasePlayer();
  usePlaybackStore.setState({ ...STOPPED_STATE, sourceId });
}

export function togglePlayback(source: PlaybackSource): void {
  selectSource(source);
  const { status, isSuspended } = usePlaybackStore.getState();
  if (isSuspended) {
    failPlayback(i18n.t("player:callInProgress"));
  } else if (status === "idle") {
    void loadPlayer(source);
  } else if (status === "loading") {
    releasePlayer();
    usePlaybackStore.setState({ status: "idle" });
  } else if (status === "playing") {
    player?.pause();
    usePlaybackStore.setState({ status: "paused" });
  } else {
    player?.play();
    usePlaybackStore.setState({ status: "playing" });
  }
}

/** A position that is set before playback becomes its starting point. */
export function seekPlayback(source: PlaybackSource, positionSec: number): void {
  selectSource(source);
  usePlaybackStore.setState({ positionSec });
  if (usePlaybackStore.getState().status !== "loading") void player?.seekTo(positionSec);
}

export function skipPlayback(source: PlaybackSource, offsetSec: number, durationSec: number): void {
  selectSource(source);
  const positionSec = usePlaybackStore.getState().positionSec + offsetSec;
  seekPlayback(source, Math.min(durationSec, Math.max(0, positionSec)));
}

export function cyclePlaybackSpeed(): void {
  const { speed: currentSpeed } = usePlaybackStore.getState();
  const speed = PLAYBACK_SPEEDS.find((candidate) => candidate > currentSpeed) ?? 1;
  usePlaybackStore.setState({ speed });
  player?.setPlaybackRate(speed, "high");
}

/** Calls `onFinish` whenever `source` plays to its end. */
export function subscribeToPlaybackFinish(
  source: PlaybackSource,
  onFinish: () => void,
): () => void {
  const handleFinish = (): void => {
    if (usePlaybackStore.getState().sourceId === getSourceId(source)) onFinish();
  };
  finishListeners.add(handleFinish);
  return () => void finishListeners.delete(handleFinish);
}

export function stopPlayback(): void {
  releasePlayer();
  usePlaybackStore.setState(STOPPED_STATE);
}

/** Suspension keeps the position, so that the user can continue after the call. */
export function setPlaybackSuspended(isSuspended: boolean): void {
  if (usePlaybackStore.getState().isSuspended === isSuspended) return;
  releasePlayer();
  usePlaybackStore.setState({ isSuspended, status: "idle", errorMessage: null });
}
