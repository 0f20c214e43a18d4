import { t } from "i18next";

import type { PlaybackSource } from "@/lib/playback/playback-store";

import type { Greeting, GreetingKind } from "./queries";

export const MAX_GREETING_SEC = 120;
export const MAX_GREETING_BYTES = 5 * 1024 * 1024;
export const MAX_GREETING_NAME_LENGTH = 80;

export function getGreetingName(greeting: Greeting): string {
  return greeting.name || t(`greetings:kinds.${greeting.kind}.title`);
}

/** The greeting `greetingId`, else the workspace's default of `kind`. Undefined is the built-in one. */
export function findEffectiveGreeting(
  greetings: Greeting[],
  kind: GreetingKind,
  greetingId: string | null,
): Greeting | undefined {
  return (
    greetings.find((greeting) => greeting.id === greetingId) ??
    greetings.find((greeting) => greeting.kind === kind && greeting.isDefault)
  );
}

export function getGreetingSource(kind: GreetingKind, greeting?: Greeting): PlaybackSource {
  return greeting ? { mediaKey: greeting.mediaKey } : { apiPath: `/greetings/built-in/${kind}` };
}
