"""Local APNs and FCM servers that enforce the documented headers, payload limits and error replies.

A device token selects the reply: `dead...` is unregistered and `busy...` meets an overloaded service.
"""

import json
import re
import time
from urllib.parse import parse_qs

import jwt

BUNDLE_ID = "com.example.ringfolk"
ACCESS_TOKEN = "access-token"


class MockService:
    def __init__(self, public_key):
        self.public_key = public_key
        self.accepted = []
        self.has_expired_credentials = False

    async def __call__(self, scope, receive, send):
        if scope["type"] != "http":
            return
        body, has_more = b"", True
        while has_more:
            message = await receive()
            body, has_more = body + message.get("body", b""), message.get("more_body")
        headers = {name.decode(): value.decode() for name, value in scope["headers"]}
        status, reply = self.handle_request(scope, headers, body)
        await send({"type": "http.response.start", "status": status, "headers": []})
        await send({"type": "http.response.body", "body": json.dumps(reply).encode() if reply else b""})


class MockApns(MockService):
    def handle_request(self, scope, headers, body):
        token = scope["path"].removeprefix("/3/device/")
        push_type = headers.get("apns-push-type")
        provider_token = headers["authorization"].removeprefix("bearer ")
        claims = jwt.decode(provider_token, self.public_key, ["ES256"], options={"require": ["iss", "iat"]})
        failures = [
            (scope["http_version"] != "2", 405, "MethodNotAllowed"),
            ("kid" not in jwt.get_unverified_header(provider_token), 403, "InvalidProviderToken"),
            (self.has_expired_credentials or claims["iat"] < time.time() - 3600, 403, "ExpiredProviderToken"),
            (push_type not in {"alert", "voip"}, 400, "InvalidPushType"),
            (
                headers.get("apns-topic") != BUNDLE_ID + (".voip" if push_type == "voip" else ""),
                400,
                "TopicDisallowed",
            ),
            (headers.get("apns-priority") not in {"1", "5", "10"}, 400, "BadPriority"),
            (not headers.get("apns-expiration", "0").isdigit(), 400, "BadExpirationDate"),
            (len(body) > (5120 if push_type == "voip" else 4096), 413, "PayloadTooLarge"),
            (token.startswith("dead"), 410, "Unregistered"),
            (token.startswith("busy"), 429, "TooManyRequests"),
            (not re.fullmatch(r"[0-9a-f]+", token), 400, "BadDeviceToken"),
        ]
        for has_failed, status, reason in failures:
            if has_failed:
                return status, {"reason": reason}
        self.accepted.append({"headers": headers, "payload": json.loads(body)})
        return 200, None


class MockFcm(MockService):
    grant_count = 0

    def handle_request(self, scope, headers, body):
        if scope["path"] == "/token":
            return self.grant_access_token(headers, parse_qs(body.decode()))
        message = json.loads(body)["message"]
        data, token = message["data"], message["token"]
        content = json.dumps(data, ensure_ascii=False)
        invalid_argument = {"errorCode": "INVALID_ARGUMENT"}
        failures = [
            (scope["path"] != "/v1/projects/ringfolk/messages:send", 403, {}),
            (
                self.has_expired_credentials or headers.get("authorization") != f"Bearer {ACCESS_TOKEN}",
                401,
                {},
            ),
            (not re.fullmatch(r"\d+s", message["android"]["ttl"]), 400, invalid_argument),
            (not all(isinstance(value, str) for value in data.values()), 400, invalid_argument),
            (any(re.match(r"from$|message_type$|gcm|google", key) for key in data), 400, invalid_argument),
            (len(content.encode()) > 4096, 400, invalid_argument),
            (token.startswith("dead"), 404, {"errorCode": "UNREGISTERED"}),
            (token.startswith("busy"), 503, {"errorCode": "UNAVAILABLE"}),
            (not re.fullmatch(r"[0-9a-f]+", token), 400, {"fieldViolations": [{"field": "message.token"}]}),
        ]
        for has_failed, status, detail in failures:
            if has_failed:
                return status, {"error": {"code": status, "details": [detail]}}
        self.accepted.append(message)
        return 200, {"name": "projects/ringfolk/messages/1"}

    def grant_access_token(self, headers, form):
        claims = jwt.decode(
            form["assertion"][0], self.public_key, ["RS256"], audience=f"http://{headers['host']}/token"
        )
        if (
            form["grant_type"] != ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
            or "messaging" not in claims["scope"]
        ):
            return 400, {"error": "invalid_grant"}
        self.grant_count += 1
        return 200, {"access_token": ACCESS_TOKEN, "expires_in": 3599}
