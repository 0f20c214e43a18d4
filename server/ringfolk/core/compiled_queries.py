"""QuerySets that are compiled to SQL once, for the paths that a ring or a text waits for.

Building and compiling a QuerySet takes about twice as long as PostgreSQL needs for an indexed lookup.
"""

from functools import cached_property
from typing import Any, Generic, TypeVar, cast

from django.db import connection
from django.db.models import Expression, Field, Lookup, Model, QuerySet

ModelT = TypeVar("ModelT", bound=Model)
Row = tuple[Any, ...]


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
    """`queryset` cannot select annotations or related models. `related` joins one foreign key that is set."""

    def __init__(self, queryset: QuerySet[ModelT, Any], *, related: str | None = None) -> None:
        self._queryset = queryset.select_related(related) if related else queryset
        self._related = related
        self._columns: list[str] = []

    def fetch_all(self, **arguments: object) -> list[ModelT]:
        with connection.cursor() as cursor:
            cursor.execute(*self._bind_arguments(arguments))
            if not (rows := cursor.fetchall()):
                return []
            # The driver builds `description` anew for each access, and the columns never change.
            self._columns = self._columns or [column.name for column in cursor.description]
        model, columns = self._queryset.model, self._columns
        if self._related is None:
            return _build_instances(model, columns, rows)

        # The related model's columns follow the model's own.
        related_model = cast(type[Model], model._meta.get_field(self._related).related_model)
        start = len(columns) - len(related_model._meta.concrete_fields)
        instances = _build_instances(model, columns[:start], [row[:start] for row in rows])
        related_instances = _build_instances(related_model, columns[start:], [row[start:] for row in rows])
        for instance, related_instance in zip(instances, related_instances, strict=True):
            setattr(instance, self._related, related_instance)
        return instances

    def fetch_first(self, **arguments: object) -> ModelT | None:
        return next(iter(self.fetch_all(**arguments)), None)

    def fetch_rows(self, **arguments: object) -> list[Row]:
        """Return the columns of a `values_list` query, as the driver decodes them."""
        with connection.cursor() as cursor:
            cursor.execute(*self._bind_arguments(arguments))
            rows: list[Row] = cursor.fetchall()
        return rows

    def _bind_arguments(self, arguments: dict[str, object]) -> tuple[str, list[Any]]:
        statement, values = self._statement_and_values
        return statement, [arguments[item.name] if isinstance(item, Parameter) else item for item in values]

    @cached_property
    def _statement_and_values(self) -> tuple[str, tuple[Any, ...]]:
        return self._queryset.query.sql_with_params()


def _build_instances(model: type[ModelT], columns: list[str], rows: list[Row]) -> list[ModelT]:
    fields_by_column = {field.column: field for field in model._meta.concrete_fields}
    fields = [fields_by_column[column] for column in columns]
    names = [field.attname for field in fields]
    return [model.from_db(connection.alias, names, _convert_row(fields, row)) for row in rows]


def _convert_row(fields: list["Field[Any, Any]"], row: Row) -> list[Any]:
    """The driver decodes every column except those of fields with `from_db_value`, such as JSON."""
    return [
        field.from_db_value(value, None, connection) if hasattr(field, "from_db_value") else value
        for field, value in zip(fields, row, strict=True)
    ]
