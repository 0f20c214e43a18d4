"""Converts every exception to the API's one error format."""

import logging
from collections.abc import Iterator, Mapping, Sequence
from typing import Any

from django.db import OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from ringfolk.core.errors import ApiError

logger = logging.getLogger(__name__)


def build_error_body(
    code: str, message: str, fields: Mapping[str, Sequence[str]] | None = None
) -> dict[str, object]:
    body: dict[str, object] = {"code": code, "message": message}
    if fields:
        body["fields"] = fields
    return body


def flatten_errors(detail: object, path: str = "") -> Iterator[tuple[str, exceptions.ErrorDetail]]:
    """Yield (dotted JSON path, error) for each leaf of a serializer's nested errors."""
    if isinstance(detail, exceptions.ErrorDetail):
        yield path, detail
    elif isinstance(detail, dict):
        for key, child in detail.items():
            yield from flatten_errors(child, f"{path}.{key}".lstrip("."))
    elif isinstance(detail, list):
        for index, child in enumerate(detail):
            is_leaf = isinstance(child, exceptions.ErrorDetail)
            yield from flatten_errors(child, path if is_leaf else f"{path}.{index}".lstrip("."))


def build_validation_body(error: exceptions.ValidationError) -> dict[str, object]:
    errors = list(flatten_errors(error.detail))
    fields: dict[str, list[str]] = {}
    for path, detail in errors:
        fields.setdefault(path, []).append(detail.code or "invalid")
    first_path, first_detail = errors[0]
    return build_error_body("invalid_input", f"{first_path}: {first_detail}", fields)


def handle_exception(error: Exception, context: Mapping[str, Any]) -> Response | None:
    match error:
        case ApiError():
            return Response(build_error_body(error.code, error.message, error.fields), error.status)
        case exceptions.ValidationError():
            return Response(build_validation_body(error), 422)
        case exceptions.ParseError():
            return Response(build_error_body("malformed_body", str(error.detail)), 422)
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            body = build_error_body("unauthenticated", str(error.detail))
            return Response(body, 401, headers={"WWW-Authenticate": "Bearer"})
        case exceptions.APIException():
            return Response(build_error_body(str(error.get_codes()), str(error.detail)), error.status_code)
        case OperationalError():
            logger.error("Database operation failed: %s", error)
            return Response(build_error_body("unavailable", "The database is unavailable."), 503)
    return None


def respond_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("bad_request", "The request is malformed."), status=400)


def respond_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("not_found", "No route matches the request path."), status=404)


def respond_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_error_body("server_error", "An unhandled exception occurred."), status=500)
