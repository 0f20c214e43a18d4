import { t } from "i18next";

import { ApiError, getErrorCodeMessage } from "@/lib/api";

import type { Step } from "./types";

const STEP_PATH_PATTERN = /^steps\.(\d+)\.(?:config\.)?(.+)$/;

type GetMemberName = (userId: string | null) => string;

/** The member at a path such as `userIds.2` or `targets.0.userId`. */
function findUserId(step: Step, field: string): string | null {
  const index = Number(field.split(".")[1]);
  if (step.type === "ringGroup") return step.config.userIds[index] ?? null;
  return step.type === "traversal" ? (step.config.targets[index]?.userId ?? null) : null;
}

function describeViolation(
  step: Step,
  field: string,
  code: string,
  getMemberName: GetMemberName,
): string {
  if (code === "member_without_access" || code === "unknown_member") {
    return t(`routing:errors.${code}`, { name: getMemberName(findUserId(step, field)) });
  }
  if (code === "empty") return t("routing:errors.noTargets");
  if (code === "blank") return t("routing:errors.noNumber");
  if (code === "emergency_number") return t("routing:errors.emergencyNumber");
  if (code === "forward_to_same_number") return t("routing:errors.sameNumber");
  return getErrorCodeMessage(code);
}

/** Groups a 422 response's messages by step id. `submittedSteps` are the request's steps. */
export function getStepErrors(
  error: unknown,
  submittedSteps: Step[],
  getMemberName: GetMemberName,
): Map<string, string> {
  const messagesByStepId = new Map<string, Set<string>>();
  for (const [path, codes] of Object.entries(error instanceof ApiError ? error.fields : {})) {
    const [, stepIndex, field = ""] = STEP_PATH_PATTERN.exec(path) ?? [];
    const step = submittedSteps[Number(stepIndex)];
    if (!step) continue;
    const messages = messagesByStepId.get(step.id) ?? new Set();
    codes.forEach((code) => messages.add(describeViolation(step, field, code, getMemberName)));
    messagesByStepId.set(step.id, messages);
  }
  return new Map(
    [...messagesByStepId].map(([stepId, messages]) => [stepId, [...messages].join(" ")]),
  );
}
