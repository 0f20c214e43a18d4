import { writeFileSync } from "node:fs";
import path from "node:path";

import { chromium, type Page } from "@playwright/test";

import { findChromium } from "@/test/e2e/support/environment";

import { encodeToneWav, SAMPLE_RATE, type ToneName } from "./audio";
import { PUBLIC_URL } from "./deployment";
import { createWorkDirectory } from "./processes";

declare global {
  interface Window {
    /** What the page's call audio elements have played, as 16-bit samples. */
    playedSamples: number[];
  }
}

/** Runs in the page. Voice processing would remove a steady tone from the microphone. */
function disableVoiceProcessing(): void {
  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  const audio = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
  mediaDevices.getUserMedia = () => getUserMedia({ audio });
}

/** Runs in the page. Chromium reports itself offline when no interface has a carrier. */
function reportOnline(): void {
  Object.defineProperty(navigator, "onLine", { value: true });
}

/** Runs in the page. Records each audio element that plays a stream, while it is playing. */
function recordPlayback(sampleRate: number): void {
  window.playedSamples = [];
  let recorder: ScriptProcessorNode | null = null;
  document.addEventListener(
    "playing",
    ({ target }) => {
      if (!(target instanceof HTMLAudioElement && target.srcObject instanceof MediaStream)) return;
      if (!recorder) {
        recorder = new AudioContext({ sampleRate }).createScriptProcessor(2048, 1, 1);
        recorder.onaudioprocess = ({ inputBuffer }) => {
          const samples = Array.from(inputBuffer.getChannelData(0));
          window.playedSamples.push(...samples.map((sample) => Math.round(sample * 32767)));
        };
        recorder.connect(recorder.context.destination);
      }
      (recorder.context as AudioContext)
        .createMediaStreamSource(target.srcObject)
        .connect(recorder);
    },
    { capture: true },
  );
}

/** Opens a browser of its own, because the microphone's file is set per browser. */
export async function launchPhoneBrowser(tone: ToneName): Promise<Page> {
  const microphoneFile = path.join(createWorkDirectory("microphones"), `${tone}.wav`);
  writeFileSync(microphoneFile, encodeToneWav(tone, 10));
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      "--allow-loopback-in-peer-connection",
      "--disable-gpu",
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-audio-capture=${microphoneFile}`,
    ],
  });
  const context = await browser.newContext({
    baseURL: PUBLIC_URL,
    ignoreHTTPSErrors: true,
    permissions: ["microphone", "notifications"],
    reducedMotion: "reduce",
    viewport: { width: 390, height: 844 },
  });
  context.setDefaultTimeout(30_000);
  await context.addInitScript(disableVoiceProcessing);
  await context.addInitScript(reportOnline);
  await context.addInitScript(recordPlayback, SAMPLE_RATE);
  return context.newPage();
}

export async function readPlayedAudio(page: Page): Promise<Float32Array> {
  // A string crosses the process boundary much faster than an array.
  const samples = await page.evaluate(() => JSON.stringify(window.playedSamples));
  return Float32Array.from<number>(JSON.parse(samples), (sample) => sample / 32768);
}
