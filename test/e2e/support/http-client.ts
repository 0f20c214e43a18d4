/** A JSON client whose methods throw, with the response body, on any status but 2xx. */
export class HttpClient {
  constructor(
    private readonly baseUrl: string,
    private readonly token?: string,
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest("GET", path);
  }

  post<Result>(path: string, body: object = {}): Promise<Result> {
    return this.sendRequest("POST", path, body);
  }

  put<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest("PUT", path, body);
  }

  patch<Result>(path: string, body: object): Promise<Result> {
    return this.sendRequest("PATCH", path, body);
  }

  delete<Result>(path: string): Promise<Result> {
    return this.sendRequest("DELETE", path);
  }

  private async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Result);
  }
}
