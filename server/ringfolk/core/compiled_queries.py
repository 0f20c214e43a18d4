"""QuerySets that are compiled to SQL once, for the paths that a ring or a text waits for.

Building and compiling a QuerySet takes about twice as long as PostgreSQL needs for an indexed lookup.
"""

from functools import cached_property
from typing import Any, Generic, TypeVar

from django.db import connection
from django.db.models import Expression, Field, Lookup, Model, QuerySet

ModelT = TypeVar("ModelT", bound=Model)


class Parameter(Expression):
    """A value that each execution of a `CompiledQuery` supplies, as the keyword argument `name`."""

    def __init__(self, name: str) -> None:
        super().__init__(output_field=Field())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        return "%s", [self]


class OpaqueArray(Parameter):
    """A list of strings for `__overlap`, in a subquery that hides its length from the planner.

    PostgreSQL expects each element to match 0.5% of the rows, so a page of phone numbers would make it
    scan the table instead of the GIN index.
    """

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        return "(SELECT %s::text[])", [self]


@Field.register_lookup
class AnyLookup(Lookup):  # type: ignore[type-arg]
    """`field__any=Parameter(...)` is `field__in` for a list whose length differs between executions."""

    lookup_name = "any"

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        column, column_values = self.process_lhs(compiler, connection)
        array, array_values = self.process_rhs(compiler, connection)
        return f"{column} = ANY({array})", [*column_values, *array_values]


class CompiledQuery(Generic[ModelT]):
    """Loads the model's own columns: `queryset` cannot select related models or annotations."""

    def __init__(self, queryset: QuerySet[ModelT, Any]) -> None:
        self._queryset = queryset

    def fetch_all(self, **arguments: object) -> list[ModelT]:
        with connection.cursor() as cursor:
            cursor.execute(*self._bind_arguments(arguments))
            if not (rows := cursor.fetchall()):
                return []
            fields = [self._fields_by_column[column.name] for column in cursor.description]
        names = [field.attname for field in fields]
        return [
            self._queryset.model.from_db(connection.alias, names, _convert_row(fields, row)) for row in rows
        ]

    def fetch_first(self, **arguments: object) -> ModelT | None:
        return next(iter(self.fetch_all(**arguments)), None)

    def fetch_rows(self, **arguments: object) -> list[tuple[Any, ...]]:
        """Return the columns of a `values_list` query, as the driver decodes them."""
        with connection.cursor() as cursor:
            cursor.execute(*self._bind_arguments(arguments))
            rows: list[tuple[Any, ...]] = cursor.fetchall()
        return rows

    def _bind_arguments(self, arguments: dict[str, object]) -> tuple[str, list[Any]]:
        statement, values = self._statement_and_values
        return statement, [arguments[item.name] if isinstance(item, Parameter) else item for item in values]

    @cached_property
    def _statement_and_values(self) -> tuple[str, tuple[Any, ...]]:
        return self._queryset.query.sql_with_params()

    @cached_property
    def _fields_by_column(self) -> dict[str | None, "Field[Any, Any]"]:
        return {field.column: field for field in self._queryset.model._meta.concrete_fields}


def _convert_row(fields: list["Field[Any, Any]"], row: tuple[Any, ...]) -> list[Any]:
    """The driver decodes every column except those of fields with `from_db_value`, such as JSON."""
    return [
        field.from_db_value(value, None, connection) if hasattr(field, "from_db_value") else value
        for field, value in zip(fields, row, strict=True)
    ]
