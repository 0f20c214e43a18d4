import { create, isAxiosError, isCancel } from "axios";

import { convertAxiosError } from "./api-error";
import { setServerReachable } from "./reachability";

const REQUEST_TIMEOUT_MS = 10_000;

/** The timeout of uploads and downloads, which can be megabytes over a mobile connection. */
export const FILE_TRANSFER_TIMEOUT_MS = 180_000;

interface ApiConfig {
  /** The server's origin, without `/api`. */
  serverUrl: string;
  token: string | null;
  /** Called when the server rejects the current token. */
  onUnauthorized: () => void;
}

let config: ApiConfig = { serverUrl: "", token: null, onUnauthorized: () => {} };

/** Rejects with an `ApiError`. It has no default content type, which would break `FormData`. */
export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  // The server reads a list as a repeated parameter, without brackets.
  paramsSerializer: { indexes: null },
});

export function configureApi(changes: Partial<ApiConfig>): void {
  config = { ...config, ...changes };
}

export function getServerUrl(): string {
  return config.serverUrl;
}

/** The absolute URL of an API path, for native modules that make their own requests. */
export function getApiUrl(path: string): string {
  return `${config.serverUrl}/api${path}`;
}

export function getAuthHeaders(): Record<string, string> {
  return config.token ? { Authorization: `Bearer ${config.token}` } : {};
}

apiClient.interceptors.request.use(
  (request) => {
    request.baseURL = getApiUrl("");
    request.headers.set(getAuthHeaders(), false);
    return request;
  },
  null,
  { synchronous: true },
);

apiClient.interceptors.response.use(
  (response) => {
    setServerReachable(true);
    return response;
  },
  (error: unknown) => {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const apiError = convertAxiosError(error);
    if (apiError.code !== "timeout") setServerReachable(apiError.status !== null);
    // A late 401 for an earlier token must not end the session that replaced it.
    const usedCurrentToken =
      config.token !== null &&
      error.config?.headers.Authorization === getAuthHeaders().Authorization;
    if (apiError.status === 401 && usedCurrentToken) config.onUnauthorized();
    throw apiError;
  },
);

/** GETs `path` and returns the JSON body. */
export async function fetchJson<Body>(
  path: string,
  params?: object,
  signal?: AbortSignal,
): Promise<Body> {
  const response = await apiClient.get<Body>(path, { params, signal });
  return response.data;
}
