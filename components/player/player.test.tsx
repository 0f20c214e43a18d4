import { act, fireEvent, screen } from "@testing-library/react-native";

import { receiveCall } from "@/lib/calls/call-tracking";
import { togglePlayback, usePlaybackStore } from "@/lib/playback/playback-store";
import { resamplePeaks } from "@/lib/playback/waveform";
import { buildRingingCall } from "@/test/factories/calls";
import { getLatestAudioPlayer } from "@/test/fakes/expo-audio";
import { pressButton } from "@/test/interactions";
import { renderScreen, TEST_TOKEN } from "@/test/render";

import { Player } from "./player";

async function renderPlayer(): Promise<void> {
  await renderScreen(
    <Player source={{ mediaKey: "media-1" }} durationSec={40} peaks={[1, 5, 2]} />,
  );
}

async function startPlayer(): Promise<void> {
  await renderPlayer();
  await pressButton("Play");
}

beforeEach(() => usePlaybackStore.setState({ speed: 1 }));

it("streams the file with the session token", async () => {
  await startPlayer();
  expect(getLatestAudioPlayer()).toMatchObject({
    paused: false,
    source: {
      uri: expect.stringMatching(/\/api\/media\/media-1$/),
      headers: { Authorization: `Bearer ${TEST_TOKEN}` },
    },
  });
});

it("shows the elapsed time", async () => {
  await startPlayer();
  act(() => getLatestAudioPlayer().emitStatus({ currentTime: 12.4 }));
  expect(screen.getByRole("slider")).toHaveAccessibilityValue({ text: "0:12 of 0:40" });
});

it("starts at the position that was touched on the waveform", async () => {
  await renderPlayer();
  const slider = screen.getByRole("slider");
  fireEvent(slider, "layout", { nativeEvent: { layout: { width: 200 } } });
  fireEvent(slider, "responderRelease", { nativeEvent: { locationX: 150 } });
  await pressButton("Play");
  expect(getLatestAudioPlayer().currentTime).toBe(30);
});

it("skips no further than the end", async () => {
  await startPlayer();
  for (let count = 0; count < 3; count += 1) await pressButton("Forward 15 s");
  expect(getLatestAudioPlayer().currentTime).toBe(40);
});

it("changes the speed", async () => {
  await startPlayer();
  await pressButton(/Playback speed/);
  expect(getLatestAudioPlayer().playbackRate).toBe(1.5);
});

it("stops when another source starts", async () => {
  await startPlayer();
  const firstPlayer = getLatestAudioPlayer();
  await act(async () => togglePlayback({ uri: "file:///greeting.m4a" }));
  expect(firstPlayer.isReleased).toBe(true);
});

it("stops when its screen closes", async () => {
  await startPlayer();
  screen.unmount();
  expect(getLatestAudioPlayer().isReleased).toBe(true);
});

it("stops for a call and does not restart during it", async () => {
  await startPlayer();
  act(() => receiveCall(buildRingingCall()));
  await pressButton("Play");
  expect(getLatestAudioPlayer().isReleased).toBe(true);
  expect(screen.getByText("You can listen after your call.")).toBeOnTheScreen();
});

it("reports audio that cannot be played", async () => {
  await startPlayer();
  act(() => getLatestAudioPlayer().emitStatus({ playbackState: "failed" }));
  expect(screen.getByText(/couldn’t be played/)).toBeOnTheScreen();
});

it.each([
  [[0, 8, 2, 4], 2, [1, 0.5]],
  [[2, 4], 4, [0.5, 0.5, 1, 1]],
  [[], 2, [0, 0]],
])("resamples %j to %i bars", (peaks, barCount, expected) => {
  expect(resamplePeaks(peaks, barCount)).toEqual(expected);
});
