const SAMPLE_RATE = 8000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_SIZE = 44;

/** A mono 16-bit WAV file with a 440 Hz tone, in the form that Playwright's file chooser takes. */
export function buildToneFile(durationSec: number): {
  name: string;
  mimeType: string;
  buffer: Buffer;
} {
  const sampleCount = SAMPLE_RATE * durationSec;
  const buffer = Buffer.alloc(WAV_HEADER_SIZE + sampleCount * BYTES_PER_SAMPLE);
  buffer.write("RIFF", 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write("WAVEfmt ", 8);
  buffer.writeUInt32LE(16, 16); // format chunk size
  buffer.writeUInt16LE(1, 20); // PCM
  buffer.writeUInt16LE(1, 22); // channel count
  buffer.writeUInt32LE(SAMPLE_RATE, 24);
  buffer.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  buffer.write("data", 36);
  buffer.writeUInt32LE(sampleCount * BYTES_PER_SAMPLE, 40);
  for (let index = 0; index < sampleCount; index++) {
    const sample = Math.round(12_000 * Math.sin((2 * Math.PI * 440 * index) / SAMPLE_RATE));
    buffer.writeInt16LE(sample, WAV_HEADER_SIZE + index * BYTES_PER_SAMPLE);
  }
  return { name: "greeting.wav", mimeType: "audio/wav", buffer };
}
