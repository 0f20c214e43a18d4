import pytest
from django.core.management import call_command
from django.db import connection

INDEX_NAME = "search_item_tokens_owner_week"


@pytest.mark.django_db(transaction=True)
def test_index_left_by_an_interrupted_migration_is_rebuilt():
    call_command("migrate", "search_index", "0001", verbosity=0)
    with connection.cursor() as cursor:
        cursor.execute(f"CREATE INDEX {INDEX_NAME} ON search_index_searchentry (id)")

    call_command("migrate", verbosity=0)

    with connection.cursor() as cursor:
        cursor.execute("SELECT indexdef FROM pg_indexes WHERE indexname = %s", [INDEX_NAME])
        assert "USING gin" in cursor.fetchone()[0]
