import i18next from "i18next";

import type errorMessages from "@/locales/en/errors.json";

import { ApiError } from "./api-error";

function hasMessage(code: string): code is keyof typeof errorMessages {
  return i18next.exists(code, { ns: "errors" });
}

/** Translates an error code with locales/en/errors.json. An unknown code gets a general message. */
export function getErrorCodeMessage(code: string): string {
  return i18next.t(hasMessage(code) ? code : "unknown", { ns: "errors" });
}

/** Describes any thrown value in the user's words. The technical `message` is never shown. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return getErrorCodeMessage("unknown");
  const fieldCode = Object.values(error.fields).flat().find(hasMessage);
  return getErrorCodeMessage(error.code === "invalid_input" && fieldCode ? fieldCode : error.code);
}

/** The message for one field of a 422 response, or undefined if that field is valid. */
export function getFieldErrorMessage(error: unknown, fieldPath: string): string | undefined {
  const code = error instanceof ApiError ? error.fields[fieldPath]?.[0] : undefined;
  if (code === undefined) return undefined;
  return getErrorCodeMessage(hasMessage(code) ? code : "invalid");
}
