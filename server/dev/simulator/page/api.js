async function sendRequest(path, options) {
  const response = await fetch(`/dev/${path}`, options);
  if (response.status === 204) return null;
  const body = await response.json();
  if (!response.ok) throw Object.assign(new Error(body.message), { status: response.status });
  return body;
}

export function getJson(path, query = {}) {
  return sendRequest(`${path}?${new URLSearchParams(query)}`);
}

export function postJson(path, body) {
  const headers = { "Content-Type": "application/json" };
  return sendRequest(path, { method: "POST", headers, body: JSON.stringify(body) });
}

export function postForm(path, form) {
  return sendRequest(path, { method: "POST", body: form });
}
