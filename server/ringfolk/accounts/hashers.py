import hashlib
from typing import Any

from django.contrib.auth.hashers import BasePasswordHasher
from django.utils.crypto import constant_time_compare, salted_hmac


def hash_token(token: str) -> str:
    """Hash a random bearer token. Its entropy makes a salt and a slow hash unnecessary."""
    return hashlib.sha256(token.encode()).hexdigest()


class SignInCodeHasher(BasePasswordHasher):
    """An HMAC keyed with `SECRET_KEY`. No unkeyed hash, however slow, protects a six-digit code."""

    algorithm = "hmac_sha256"

    def encode(self, password: str, salt: str) -> str:
        digest = salted_hmac(salt, password, algorithm="sha256").hexdigest()
        return f"{self.algorithm}${salt}${digest}"

    def decode(self, encoded: str) -> dict[str, Any]:
        algorithm, salt, digest = encoded.split("$")
        return {"algorithm": algorithm, "salt": salt, "hash": digest}

    def verify(self, password: str, encoded: str) -> bool:
        return constant_time_compare(encoded, self.encode(password, self.decode(encoded)["salt"]))
