import type { AudioStatus, RecorderState } from "expo-audio";
import { useState } from "react";

/** The native player of expo-audio. It loads at once, and a test reports its progress. */
export class FakeAudioPlayer {
  isLoaded = true;
  paused = true;
  isReleased = false;
  currentTime = 0;
  playbackRate = 1;
  private listener: (status: Partial<AudioStatus>) => void = () => {};

  constructor(readonly source: unknown) {}

  play(): void {
    this.paused = false;
  }

  pause(): void {
    this.paused = true;
  }

  release(): void {
    this.isReleased = true;
  }

  async seekTo(positionSec: number): Promise<void> {
    this.currentTime = positionSec;
  }

  setPlaybackRate(rate: number): void {
    this.playbackRate = rate;
  }

  addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void): void {
    this.listener = listener;
  }

  emitStatus(status: Partial<AudioStatus>): void {
    this.listener({ isLoaded: this.isLoaded, currentTime: this.currentTime, ...status });
  }
}

export const createAudioPlayer = jest.fn((source: unknown) => new FakeAudioPlayer(source));

export async function setAudioModeAsync(): Promise<void> {}

export function getLatestAudioPlayer(): FakeAudioPlayer {
  const result = createAudioPlayer.mock.results.at(-1);
  if (!result) throw new Error("createAudioPlayer() has not been called.");
  return result.value;
}

/** The native recorder of expo-audio. Its duration follows the clock. */
class FakeAudioRecorder {
  uri: string | null = null;
  private startedAtMs = 0;

  async prepareToRecordAsync(): Promise<void> {}

  record(): void {
    this.startedAtMs = Date.now();
  }

  getStatus(): Partial<RecorderState> {
    return { durationMillis: Date.now() - this.startedAtMs, metering: -20 };
  }

  async stop(): Promise<void> {
    this.uri = "file:///cache/recording.m4a";
  }
}

export const RecordingPresets = { HIGH_QUALITY: {} };

export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));

export function useAudioRecorder(): FakeAudioRecorder {
  return useState(() => new FakeAudioRecorder())[0];
}
