import { getFirstName } from "@/lib/format/name";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { joinDetails } from "@/lib/format/text-direction";
import { i18n } from "@/lib/i18n";

import type { Call } from "./types";

const LIVE_STATES: Call["state"][] = ["ringing", "active", "onHold", "transferring"];

export type CallKind = "inbound" | "outbound" | "missed" | "voicemail";

export interface CounterpartLabels {
  /** The contact's name, if there is a contact. */
  name: string | null;
  /** The name, else the formatted number, else "No caller ID". */
  title: string;
  /** The title for use in a sentence: a first name or the number. */
  shortName: string;
  /** The company and the number, unless the title is the number. */
  subtitle: string;
  colorKey: string;
}

export function isLiveCall(call: Call): boolean {
  return LIVE_STATES.includes(call.state);
}

export function getCallKind({ direction, state }: Call): CallKind {
  if (state === "voicemail") return "voicemail";
  if (direction === "out") return "outbound";
  return state === "missed" || state === "failed" ? "missed" : "inbound";
}

/** Withheld numbers, short codes and sender names cannot be called. */
export function getCallbackNumber({ counterpart }: Call): string | null {
  return counterpart.e164?.startsWith("+") ? counterpart.e164 : null;
}

export function describeCounterpart(call: Call, country: string): CounterpartLabels {
  const { e164, contactId, name, company } = call.counterpart;
  const number = e164 ? formatPhoneNumber(e164, country) : i18n.t("calls:noCallerId");
  return {
    name,
    title: name || number,
    shortName: name ? getFirstName(name) : number,
    subtitle: name ? joinDetails([company, number]) : "",
    colorKey: contactId ?? e164 ?? "",
  };
}
