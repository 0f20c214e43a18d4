"""Errors that services raise and the API returns as `{code, message, fields?}`."""

from collections.abc import Mapping, Sequence


class ApiError(Exception):
    """`code` is stable, `message` is technical, and `fields` maps a JSON path to error codes."""

    status = 400

    def __init__(self, code: str, message: str, fields: Mapping[str, Sequence[str]] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class ForbiddenError(ApiError):
    status = 403


class NotFoundError(ApiError):
    status = 404


class ConflictError(ApiError):
    status = 409


class PayloadTooLargeError(ApiError):
    status = 413


class InvalidInputError(ApiError):
    status = 422


class RateLimitError(ApiError):
    status = 429


class UnavailableError(ApiError):
    status = 503
