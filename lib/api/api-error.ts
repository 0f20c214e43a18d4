import { AxiosError } from "axios";
import { z } from "zod";

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.array(z.string())).nullish(),
});

/** Codes for responses that come from a proxy and so lack the API's error body. */
const CODES_BY_STATUS: Record<number, string> = {
  401: "unauthenticated",
  403: "permission_denied",
  404: "not_found",
  413: "payload_too_large",
  429: "rate_limited",
};

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
    /** Error codes by the JSON path of the invalid field. */
    readonly fields: Record<string, string[]> = {},
  ) {
    super(message);
  }
}

export function convertAxiosError(error: AxiosError): ApiError {
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? "timeout" : "no_connection", error.message);
  }
  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(data);
  if (!body.success) {
    return new ApiError(CODES_BY_STATUS[status] ?? "server_error", error.message, status);
  }
  return new ApiError(body.data.code, body.data.message, status, body.data.fields ?? {});
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether the same request can succeed later: no response, a rate limit or a server fault. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || error.status === 429 || error.status >= 500)
  );
}

/** Whether the resource does not exist, or this user may not read it. */
export function isUnavailableError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 403 || error.status === 404);
}
