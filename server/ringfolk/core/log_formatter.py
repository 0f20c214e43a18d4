import logging

import psycopg


def find_database_error(error: BaseException | None) -> psycopg.Error | None:
    while error is not None and not isinstance(error, psycopg.Error):
        error = error.__cause__ or error.__context__
    return error


class RedactingFormatter(logging.Formatter):
    """Omits the DETAIL and CONTEXT of a PostgreSQL error, which quote values such as a message's body."""

    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        if record.exc_info and (error := find_database_error(record.exc_info[1])):
            for quoted_text in filter(None, [error.diag.message_detail, error.diag.context]):
                text = text.replace(quoted_text, "(redacted)")
        return text
