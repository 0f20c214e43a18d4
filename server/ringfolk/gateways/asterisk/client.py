"""HTTP and WebSocket access to the Asterisk REST Interface (ARI)."""

from collections.abc import Collection
from http import HTTPStatus
from typing import Any, BinaryIO

import httpx
from websockets.headers import build_authorization_basic
from websockets.sync.client import ClientConnection, connect

from ringfolk.gateways.voice import VoiceGatewayError

APPLICATION_NAME = "ringfolk"
ARI_USERNAME = "ringfolk"
REQUEST_TIMEOUT_SECONDS = 10

JsonObject = dict[str, Any]

NOT_FOUND = (HTTPStatus.NOT_FOUND,)
# A channel that is hanging up answers 409 (it left the application) or 412 (invalid state).
CHANNEL_GONE = (HTTPStatus.NOT_FOUND, HTTPStatus.CONFLICT, HTTPStatus.PRECONDITION_FAILED)


class AriClient:
    def __init__(self, ari_url: str, password: str) -> None:
        self._password = password
        self._http = httpx.Client(
            base_url=ari_url, auth=(ARI_USERNAME, password), timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        )

    def send_request(
        self,
        method: str,
        path: str,
        params: dict[str, str | int] | None = None,
        *,
        body: JsonObject | None = None,
        ignored_statuses: Collection[int] = (),
    ) -> Any:
        """Return the decoded response, or None if it is empty or has one of `ignored_statuses`."""
        try:
            response = self._http.request(method, path, params=params, json=body)
        except httpx.HTTPError as error:
            raise VoiceGatewayError(f"ARI {method} {path} failed: {error!r}") from error
        if response.status_code in ignored_statuses:
            return None
        if not response.is_success:
            raise VoiceGatewayError(f"ARI {method} {path} returned {response.status_code}: {response.text}")
        return response.json() if response.content else None

    def download_file(self, path: str, destination: BinaryIO) -> bool:
        """Stream the file at `path` to `destination`. Return False if it does not exist."""
        try:
            with self._http.stream("GET", path) as response:
                if response.status_code == HTTPStatus.NOT_FOUND:
                    return False
                response.raise_for_status()
                destination.writelines(response.iter_bytes())
        except httpx.HTTPError as error:
            raise VoiceGatewayError(f"ARI GET {path} failed: {error!r}") from error
        return True

    def open_event_socket(self) -> ClientConnection:
        """Register the Stasis application and subscribe it to the events of every channel."""
        base_url = self._http.base_url
        url = base_url.join("events").copy_with(
            scheme="wss" if base_url.scheme == "https" else "ws",
            params={"app": APPLICATION_NAME, "subscribeAll": "true"},
        )
        return connect(
            str(url),
            additional_headers={"Authorization": build_authorization_basic(ARI_USERNAME, self._password)},
            open_timeout=REQUEST_TIMEOUT_SECONDS,
            # Asterisk drops a connection whose reader is slow, so events are buffered without limit.
            max_queue=None,
            proxy=None,
        )
