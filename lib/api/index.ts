export { ApiError, hasErrorCode, isTransientError, isUnavailableError } from "./api-error";
export {
  apiClient,
  configureApi,
  fetchJson,
  FILE_TRANSFER_TIMEOUT_MS,
  getApiUrl,
  getAuthHeaders,
  getServerUrl,
} from "./client";
export { getErrorCodeMessage, getErrorMessage, getFieldErrorMessage } from "./error-message";
export { setServerReachable, useReachabilityStore } from "./reachability";
export type { Page, Schemas } from "./types";
