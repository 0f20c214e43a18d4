"""Keyset pagination: a cursor holds the sort values of the previous page's last row."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, Generic, TypeVar

import orjson
from django.core.exceptions import ValidationError
from django.db import DataError
from django.db.models import Model, QuerySet
from django.db.models.query_utils import Q
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from rest_framework import serializers

from ringfolk.core.errors import InvalidInputError
from ringfolk.core.json import encode_json
from ringfolk.core.serializers import ApiSerializer

DEFAULT_PAGE_SIZE = 50

ItemT = TypeVar("ItemT")
ModelT = TypeVar("ModelT", bound=Model)


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    results: Sequence[ItemT]
    next: str | None = None


class PageQuerySerializer(ApiSerializer):
    cursor = serializers.CharField(required=False, max_length=2000)


@cache
def build_page_serializer(item_serializer: type[ApiSerializer]) -> type[ApiSerializer]:
    """Return the `{results, next}` serializer; `ThreadSerializer` gives the schema `ThreadPage`."""
    name = item_serializer.__name__.replace("Serializer", "PageSerializer")
    fields = {"results": item_serializer(many=True), "next": serializers.CharField(allow_null=True)}
    return type(name, (ApiSerializer,), fields)


def build_cursor_error() -> InvalidInputError:
    return InvalidInputError("invalid_cursor", "cursor is not the `next` value of this list.")


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_base64_encode(encode_json(values))


def decode_cursor(cursor: str) -> list[Any]:
    try:
        values = orjson.loads(urlsafe_base64_decode(cursor))
    except ValueError as error:
        raise build_cursor_error() from error
    if not isinstance(values, list) or any("\x00" in value for value in values if isinstance(value, str)):
        raise build_cursor_error()
    return values


def build_keyset_filter(ordering: Sequence[str], values: Sequence[object]) -> Q:
    """Match the rows that sort after `values`. The inclusive bound lets an index scan start there."""
    name = ordering[0].removeprefix("-")
    operator = "lt" if ordering[0].startswith("-") else "gt"
    is_after = Q(**{f"{name}__{operator}": values[0]})
    if len(ordering) == 1:
        return is_after
    is_at_or_after = Q(**{f"{name}__{operator}e": values[0]})
    return is_at_or_after & (is_after | build_keyset_filter(ordering[1:], values[1:]))


def paginate_by_keyset(
    queryset: QuerySet[ModelT],
    ordering: Sequence[str],
    cursor: str | None,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> Page[ModelT]:
    """`ordering` names non-null columns that together are unique, such as `("-created_at", "-id")`."""
    if cursor is not None:
        try:
            queryset = queryset.filter(build_keyset_filter(ordering, decode_cursor(cursor)))
        except (AttributeError, IndexError, TypeError, ValueError, ValidationError) as error:
            raise build_cursor_error() from error
    try:
        rows = list(queryset.order_by(*ordering)[: page_size + 1])
    except DataError as error:
        if cursor is None:
            raise
        # PostgreSQL rejects some values that Django accepts, such as a UTC offset of 16 hours or more.
        raise build_cursor_error() from error
    if len(rows) <= page_size:
        return Page(rows)
    last_row = rows[page_size - 1]
    sort_values = [getattr(last_row, name.removeprefix("-")) for name in ordering]
    return Page(rows[:page_size], encode_cursor(sort_values))
