const SAMPLE_RATE_HZ = 22_050;
const NOTE_DURATION_SEC = 0.18;
const NOTE_DECAY_PER_SEC = 18;

interface Melody {
  frequenciesHz: number[];
  periodSec: number;
  volume: number;
}

const RING: Melody = {
  frequenciesHz: [659, 831, 988, 831, 659, 831, 988, 1319],
  periodSec: 3,
  volume: 0.3,
};
const CALL_WAITING: Melody = { frequenciesHz: [440, 440], periodSec: 6, volume: 0.1 };

function renderMelody(context: AudioContext, melody: Melody): AudioBuffer {
  const buffer = context.createBuffer(1, melody.periodSec * SAMPLE_RATE_HZ, SAMPLE_RATE_HZ);
  const samples = buffer.getChannelData(0);
  const noteSampleCount = Math.round(NOTE_DURATION_SEC * SAMPLE_RATE_HZ);
  melody.frequenciesHz.forEach((frequencyHz, noteIndex) => {
    for (let offset = 0; offset < noteSampleCount; offset += 1) {
      const timeSec = offset / SAMPLE_RATE_HZ;
      const amplitude = melody.volume * Math.exp(-NOTE_DECAY_PER_SEC * timeSec);
      samples[noteIndex * noteSampleCount + offset] =
        amplitude * Math.sin(2 * Math.PI * frequencyHz * timeSec);
    }
  });
  return buffer;
}

/** Loops a buffer, because a background tab throttles timers. Returns the function that stops it. */
export function startRingtone(isCallWaiting: boolean): () => void {
  // A browser refuses audio until the user has interacted with the page.
  if (navigator.userActivation?.hasBeenActive === false) return () => {};
  const context = new AudioContext();
  const source = context.createBufferSource();
  source.buffer = renderMelody(context, isCallWaiting ? CALL_WAITING : RING);
  source.loop = true;
  source.connect(context.destination);
  source.start();
  return () => void context.close();
}
