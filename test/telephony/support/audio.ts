import { expect } from "@playwright/test";

export const SAMPLE_RATE = 8000;
const WAV_HEADER_BYTES = 44;
const WINDOW_SAMPLE_COUNT = 400;
/** A tone is present if it holds its share of the power for 200 ms, even beside two louder tones. */
const MIN_TONE_WINDOW_COUNT = 4;
const MIN_TONE_POWER_SHARE = 0.08;
const SILENCE_POWER = 0.003 ** 2;

/** The frequency in Hz that each source sends. None is a DTMF frequency or another's harmonic. */
export const TONES = {
  customer: 1100,
  external: 1800,
  dana: 2500,
  marcus: 2900,
  greeting: 2100,
  notice: 3200,
} as const;

export type ToneName = keyof typeof TONES;

/** A party to a call. */
export interface Listener {
  name: string;
  /** Returns every sample received since the party's last call began. */
  readAudio(): Promise<Float32Array>;
}

export function encodeToneWav(tone: ToneName, durationSeconds: number): Buffer {
  const dataByteCount = durationSeconds * SAMPLE_RATE * 2;
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataByteCount);
  wav.write("RIFF");
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Mono
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per sample
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write("data", 36);
  wav.writeUInt32LE(dataByteCount, 40);
  for (let index = 0; index < dataByteCount / 2; index += 1) {
    const sample = Math.sin((2 * Math.PI * TONES[tone] * index) / SAMPLE_RATE);
    wav.writeInt16LE(Math.round(sample * 8000), WAV_HEADER_BYTES + index * 2);
  }
  return wav;
}

/** Decodes 8 kHz mono 16-bit WAV, also while the file is still being written. */
export function decodeWav(wav: Buffer): Float32Array {
  const length = Math.max(0, Math.floor((wav.length - WAV_HEADER_BYTES) / 2));
  return Float32Array.from({ length }, (_, i) => wav.readInt16LE(WAV_HEADER_BYTES + i * 2) / 32768);
}

function computePower(samples: Float32Array): number {
  return samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
}

function computeTonePower(samples: Float32Array, frequency: number): number {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const angle = (2 * Math.PI * frequency * index) / SAMPLE_RATE;
    real += sample * Math.cos(angle);
    imaginary += sample * Math.sin(angle);
  });
  return (2 * (real ** 2 + imaginary ** 2)) / samples.length ** 2;
}

export function hasFrequency(samples: Float32Array, frequency: number): boolean {
  let windowCount = 0;
  for (let end = WINDOW_SAMPLE_COUNT; end <= samples.length; end += WINDOW_SAMPLE_COUNT) {
    const window = samples.subarray(end - WINDOW_SAMPLE_COUNT, end);
    const power = computePower(window);
    const isTone = computeTonePower(window, frequency) > power * MIN_TONE_POWER_SHARE;
    if (power > SILENCE_POWER && isTone) windowCount += 1;
  }
  return windowCount >= MIN_TONE_WINDOW_COUNT;
}

export function detectTones(samples: Float32Array): ToneName[] {
  const names = Object.keys(TONES) as ToneName[];
  return names.filter((name) => hasFrequency(samples, TONES[name]));
}

function isAudible(samples: Float32Array): boolean {
  return computePower(samples) > SILENCE_POWER;
}

function describeSound(samples: Float32Array): string {
  return detectTones(samples).join(" and ") || (isAudible(samples) ? "other sound" : "silence");
}

/**
 * Polls until a second of audio, received after this call, holds only `sound`. "other sound" is
 * audio without a tone, such as music.
 */
export async function expectToHear(
  listener: Listener,
  sound: ToneName | "other sound" | "silence",
): Promise<void> {
  const startIndex = (await listener.readAudio()).length;
  async function describeLastSecond(): Promise<string> {
    const samples = (await listener.readAudio()).subarray(startIndex);
    if (samples.length < SAMPLE_RATE) return "no audio";
    return describeSound(samples.subarray(-SAMPLE_RATE));
  }
  await expect
    .poll(describeLastSecond, { message: `what ${listener.name} hears`, intervals: [200] })
    .toBe(sound);
}

export async function expectToHaveHeard(listener: Listener, tone: ToneName): Promise<void> {
  await expect
    .poll(async () => detectTones(await listener.readAudio()), {
      message: `what ${listener.name} has heard`,
      intervals: [200],
    })
    .toContain(tone);
}

/** Both parties hear each other's tone and nothing else. */
export async function expectConversation(
  first: Listener & { name: ToneName },
  second: Listener & { name: ToneName },
): Promise<void> {
  await Promise.all([expectToHear(first, second.name), expectToHear(second, first.name)]);
}
