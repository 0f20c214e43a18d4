import { getJson, postJson } from "./api.js";
import { createElement, getElement, renderChildren, reportErrors } from "./dom.js";
import { findBusinessNumber, getBusinessE164, getCustomerNumber } from "./parties.js";

const LONG_CALL_SECONDS = 45;
const VOICEMAIL_SECONDS = 12;
const SILENCE_SECONDS = 4;
const LIVE_STATES = ["ringing", "active", "onHold", "transferring"];

const PROMPT_LABELS = {
  main: "Main greeting",
  closed: "Closed greeting",
  voicemail: "Voicemail greeting",
  ivr: "Phone menu",
  invalid_digit: "That isn’t an option",
  accept_call: "Press 1 to accept this call",
  recording_notice: "This call is being recorded",
};
const AUDIO_LABELS = {
  none: "Listening…",
  ringback: "Ringing…",
  holdMusic: "On hold",
  bridge: "Connected",
  voicemail: "Leave a message after the beep",
};
const ENDED_LABELS = { voicemail: "Voicemail left", missed: "No answer", failed: "Call failed" };

/**
 * The customer's view of the current or last call, with `isLive`, `isCaller` and `partyNumber`,
 * which is undefined when the number is withheld. Null before the first call.
 */
let call = null;
let actionCount = 0;

function describeStatus() {
  if (!call) return "Ready to call";
  if (!call.isLive) return ENDED_LABELS[call.state] ?? "Call ended";
  return isRingingHere() ? "Incoming call" : AUDIO_LABELS[call.audio];
}

function isRingingHere() {
  return Boolean(call?.isLive) && !call.isCaller && !call.isAnswered;
}

export function renderCall() {
  const isLive = Boolean(call?.isLive);
  const e164 = isLive ? call.businessE164 : getBusinessE164();
  const business = findBusinessNumber(e164);
  getElement("call-title").textContent = business?.workspaceName ?? "Call";
  getElement("call-number").textContent = business
    ? `${business.name} · ${business.formatted}`
    : e164;
  getElement("call-status").textContent = describeStatus();

  const prompts = call?.prompts ?? [];
  const promptList = getElement("call-prompts");
  const createPrompts = () =>
    prompts.map((prompt) => createElement("li", {}, PROMPT_LABELS[prompt] ?? prompt));
  if (renderChildren(promptList, prompts, createPrompts))
    promptList.scrollTop = promptList.scrollHeight;

  for (const key of getElement("keypad").children) key.disabled = !isLive || isRingingHere();
  getElement("start-call").hidden = isLive;
  getElement("start-call").disabled = !e164;
  getElement("withhold-option").hidden = isLive;
  getElement("answer").hidden = !isRingingHere();
  getElement("hang-up").hidden = !isLive;
  getElement("hang-up").textContent = isRingingHere() ? "Decline" : "Hang up";
  getElement("long-call-option").hidden = !isLive || call.audio !== "bridge";
  getElement("voicemail-options").hidden = !isLive || call.audio !== "voicemail";
}

/** Returns the customer's live call, or else the latest state of the previous one. */
async function fetchCall() {
  const e164 = call?.isLive ? call.partyNumber : getCustomerNumber();
  const liveViews = e164 ? (await getJson("calls", { e164 })).results : [];
  const liveView = liveViews.find(({ id }) => !call?.isLive || id === call.id);
  if (liveView) {
    const isCaller = call?.isLive
      ? call.isCaller
      : liveView.direction === "in" && liveView.audio !== "none";
    return { ...liveView, isLive: true, isCaller, partyNumber: e164 };
  }
  if (!call || !LIVE_STATES.includes(call.state)) return call;

  // A withheld call is in no list. Any other unlisted call has ended for this party.
  const { partyNumber } = call;
  const view = await getJson(`calls/${call.id}`, partyNumber ? { e164: partyNumber } : {});
  return { ...call, ...view, isLive: !partyNumber && LIVE_STATES.includes(view.state) };
}

export async function refreshCall() {
  const initialActionCount = actionCount;
  const refreshedCall = await fetchCall();
  // An action that finished meanwhile has a newer result.
  if (actionCount !== initialActionCount) return;
  call = refreshedCall;
  renderCall();
}

async function startCall() {
  const e164 = getElement("withhold").checked ? undefined : getCustomerNumber() || undefined;
  const view = await postJson("calls", { from: e164 ?? null, to: getBusinessE164() });
  call = { ...view, isLive: true, isCaller: true, partyNumber: e164 };
  actionCount += 1;
  await refreshCall();
}

async function performAction(action, body = {}) {
  await postJson(`calls/${call.id}/${action}`, { e164: call.partyNumber, ...body });
  actionCount += 1;
  await refreshCall();
}

function hangUp() {
  const isLongCall = call.audio === "bridge" && getElement("long-call").checked;
  return performAction("hangup", isLongCall ? { durationSec: LONG_CALL_SECONDS } : {});
}

export function setUpCall() {
  const createHandler = (handleClick) => reportErrors("call-error", handleClick);
  for (const digits of "123456789*0#") {
    const onclick = createHandler(() => performAction("digits", { digits }));
    getElement("keypad").append(createElement("button", { onclick }, digits));
  }
  getElement("start-call").onclick = createHandler(startCall);
  getElement("answer").onclick = createHandler(() => performAction("answer"));
  getElement("hang-up").onclick = createHandler(hangUp);
  getElement("leave-voicemail").onclick = createHandler(() =>
    performAction("voicemail", { durationSec: VOICEMAIL_SECONDS }),
  );
  getElement("leave-silence").onclick = createHandler(() =>
    performAction("voicemail", { durationSec: SILENCE_SECONDS, isSilent: true }),
  );
  renderCall();
}
