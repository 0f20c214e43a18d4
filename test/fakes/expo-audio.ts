import type { AudioStatus } from "expo-audio";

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
