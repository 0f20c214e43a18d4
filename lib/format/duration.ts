import { t } from "i18next";

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** "3:24", or "1:03:24" from one hour. */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = padTwoDigits(wholeSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "02:14": a running call's timer, whose width is constant for the first hour. */
export function formatTimer(totalSeconds: number): string {
  return formatDuration(totalSeconds).padStart("00:00".length, "0");
}

/** "8 s", "2 min" or "1 min 5 s" */
export function formatShortDuration(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.round(totalSeconds));
  const minutes = Math.floor(wholeSeconds / 60);
  const seconds = wholeSeconds % 60;
  if (minutes === 0) return t("ui:duration.seconds", { seconds });
  if (seconds === 0) return t("ui:duration.minutes", { minutes });
  return t("ui:duration.minutesSeconds", { minutes, seconds });
}
