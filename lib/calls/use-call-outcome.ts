import { useTranslation } from "react-i18next";

import { useCurrentUser } from "@/lib/auth";
import { useMemberShortName } from "@/lib/members";

import { isLiveCall } from "./call-summary";
import type { Call } from "./types";

/** The member who handled a call, or why it was unanswered: "Answered by Dana", "You called", "No answer". */
export function useCallOutcome(call: Call): string {
  const { t } = useTranslation("calls");
  const { id: userId } = useCurrentUser();
  const getMemberShortName = useMemberShortName();

  if (call.answeredAt) {
    const isOutbound = call.direction === "out";
    const memberId = isOutbound ? call.placedByUserId : call.answeredByUserId;
    const name = getMemberShortName(memberId);
    if (memberId === userId)
      return t(isOutbound ? "outcomes.calledByYou" : "outcomes.answeredByYou");
    if (!name) return t("outcomes.answered");
    return t(isOutbound ? "outcomes.calledBy" : "outcomes.answeredBy", { name });
  }
  if (isLiveCall(call)) return t("outcomes.ringing");
  if (call.state === "voicemail") return t("outcomes.voicemail");
  if (call.direction === "in") return t("outcomes.missed");
  if (call.endReason === "busy") return t("outcomes.busy");
  if (call.endReason === "memberHangup") return t("outcomes.canceled");
  return t(call.endReason === "noAnswer" ? "outcomes.noAnswer" : "outcomes.failed");
}
