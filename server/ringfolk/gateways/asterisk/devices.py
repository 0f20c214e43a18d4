"""The single-use SIP account with which a device joins one leg."""

import base64
import hmac
import secrets
import time

from ringfolk.gateways.asterisk.client import NOT_FOUND, AriClient
from ringfolk.gateways.asterisk.config import AsteriskConfig
from ringfolk.gateways.voice import DeviceCredentials, IceServer

ENDPOINT_PREFIX = "device-"
# Requests travel on the device's WebSocket, so the domain is never resolved.
SIP_DOMAIN = "ringfolk.invalid"
UNUSED_ACCOUNT_LIFETIME_SECONDS = 300
# A TURN server checks the credentials each time the allocation is refreshed during a call.
TURN_CREDENTIAL_LIFETIME_SECONDS = 12 * 3600

ENDPOINT_FIELDS = {
    "context": "from-device",
    "identify_by": "username",
    "webrtc": "yes",
    # The trunk carries G.711, so Opus would add a transcoder per call and no audio quality.
    "allow": "!all,ulaw",
    "direct_media": "no",
    "allow_transfer": "no",
    "allow_subscribe": "no",
    "send_connected_line": "no",
    "timers": "no",
    "rtp_timeout": "15",
    "rtp_timeout_hold": "15",
}


def _get_config_path(object_type: str, name: str) -> str:
    return f"asterisk/config/dynamic/res_pjsip/{object_type}/{name}"


def build_ice_servers(config: AsteriskConfig, leg_id: str) -> list[IceServer]:
    """TURN credentials follow the time-limited scheme of coturn's `use-auth-secret`."""
    ice_servers = [IceServer(urls=config.stun_urls)] if config.stun_urls else []
    if config.turn_urls:
        username = f"{int(time.time()) + TURN_CREDENTIAL_LIFETIME_SECONDS}:{leg_id}"
        digest = hmac.digest(config.turn_secret.encode(), username.encode(), "sha1")
        ice_servers.append(IceServer(config.turn_urls, username, base64.b64encode(digest).decode()))
    return ice_servers


class DeviceAccounts:
    def __init__(self, client: AriClient, config: AsteriskConfig) -> None:
        self._client = client
        self._config = config

    def create(self, leg_id: str) -> DeviceCredentials:
        name = ENDPOINT_PREFIX + leg_id
        password = secrets.token_urlsafe(24)
        # The endpoint is created first and deleted last, because only endpoints can be listed.
        # It refuses every call until its auth exists. `accountcode` holds the creation time.
        endpoint_fields = {**ENDPOINT_FIELDS, "auth": name, "accountcode": str(int(time.time()))}
        self._put_object("endpoint", name, endpoint_fields)
        self._put_object("auth", name, {"username": name, "password": password})
        return DeviceCredentials(
            websocket_url=self._config.sip_websocket_url,
            sip_uri=f"sip:{name}@{SIP_DOMAIN}",
            username=name,
            password=password,
            target_uri=f"sip:join@{SIP_DOMAIN}",
            ice_servers=build_ice_servers(self._config, leg_id),
        )

    def delete(self, leg_id: str) -> None:
        """Revoke the credentials. A device that has already joined keeps its call."""
        for object_type in ("auth", "endpoint"):
            path = _get_config_path(object_type, ENDPOINT_PREFIX + leg_id)
            self._client.send_request("DELETE", path, ignored_statuses=NOT_FOUND)

    def delete_expired(self) -> None:
        """Delete the accounts left behind by a process that stopped before they were used."""
        for endpoint in self._client.send_request("GET", "endpoints"):
            name: str = endpoint["resource"]
            if name.startswith(ENDPOINT_PREFIX) and self._is_expired(name):
                self.delete(name.removeprefix(ENDPOINT_PREFIX))

    def _is_expired(self, name: str) -> bool:
        fields = self._client.send_request(
            "GET", _get_config_path("endpoint", name), ignored_statuses=NOT_FOUND
        )
        if fields is None:
            return False
        created_at = next(int(field["value"]) for field in fields if field["attribute"] == "accountcode")
        return time.time() - created_at > UNUSED_ACCOUNT_LIFETIME_SECONDS

    def _put_object(self, object_type: str, name: str, fields: dict[str, str]) -> None:
        body = {"fields": [{"attribute": attribute, "value": value} for attribute, value in fields.items()]}
        self._client.send_request("PUT", _get_config_path(object_type, name), body=body)
