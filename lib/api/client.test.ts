import { apiMock, buildErrorBody } from "@/test/api-mock";

import {
  ApiError,
  configureApi,
  fetchJson,
  getErrorMessage,
  getFieldErrorMessage,
  useReachabilityStore,
} from ".";

const onUnauthorized = jest.fn();

beforeEach(() => {
  onUnauthorized.mockClear();
  configureApi({ serverUrl: "http://127.0.0.1:8000", token: "token-1", onUnauthorized });
});

describe("apiClient", () => {
  it("sends the token as a Bearer header", async () => {
    await fetchJson("/numbers");
    expect(apiMock.history.get[0]?.headers?.Authorization).toBe("Bearer token-1");
  });

  it("rejects with the response's code, status and fields", async () => {
    const fields = { email: ["required"] };
    apiMock.onGet("/me").reply(422, buildErrorBody("invalid_input", fields));
    await expect(fetchJson("/me")).rejects.toMatchObject({
      code: "invalid_input",
      status: 422,
      fields,
    });
  });

  it("reports a proxy's HTML error page as a server error", async () => {
    apiMock.onGet("/me").reply(502, "<html>Bad gateway</html>");
    await expect(fetchJson("/me")).rejects.toMatchObject({ code: "server_error", status: 502 });
  });

  it("distinguishes a timeout from an unreachable server", async () => {
    apiMock.onGet("/me").timeout();
    await expect(fetchJson("/me")).rejects.toMatchObject({ code: "timeout" });
    expect(useReachabilityStore.getState().isServerReachable).toBe(true);
  });

  it("marks the server unreachable until a response arrives", async () => {
    apiMock.onGet("/me").networkError();
    await expect(fetchJson("/me")).rejects.toMatchObject({ code: "no_connection" });
    expect(useReachabilityStore.getState().isServerReachable).toBe(false);

    await fetchJson("/numbers");
    expect(useReachabilityStore.getState().isServerReachable).toBe(true);
  });

  it("reports a 401 for the current token", async () => {
    apiMock.onGet("/me").reply(401, buildErrorBody("unauthenticated"));
    await expect(fetchJson("/me")).rejects.toMatchObject({ status: 401 });
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it("ignores a late 401 for an earlier token", async () => {
    apiMock.onGet("/me").reply(() => {
      configureApi({ token: "token-2" });
      return [401, buildErrorBody("unauthenticated")];
    });
    await expect(fetchJson("/me")).rejects.toMatchObject({ status: 401 });
    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});

describe("getErrorMessage", () => {
  it("translates a known code", () => {
    const error = new ApiError("invalid_phone_number", "toE164 is not a valid number", 422);
    expect(getErrorMessage(error)).toBe("Check the number.");
  });

  it.each([new ApiError("new_code", "technical detail", 409), new TypeError("technical detail")])(
    "hides the technical message of %s",
    (error) => {
      expect(getErrorMessage(error)).toBe("Something went wrong. Try again.");
    },
  );

  it("translates one field's code", () => {
    const error = new ApiError("invalid_input", "name is required", 422, { name: ["required"] });
    expect(getFieldErrorMessage(error, "name")).toBe("Fill in this field.");
    expect(getFieldErrorMessage(error, "email")).toBeUndefined();
  });
});
