"""Backs up and restores with the tools that docs/deployment.md names."""

import subprocess

import pytest
from django.db import connection
from psycopg.conninfo import make_conninfo

from tests.messaging.helpers import build_picture, get_latest_item, receive_text

pytestmark = pytest.mark.django_db(transaction=True)


def run_command(*arguments, stdin=None):
    return subprocess.run(arguments, input=stdin, stdout=subprocess.PIPE, check=True).stdout


def build_connection_string():
    parameters = connection.get_connection_params()
    return make_conninfo(
        **{name: parameters.get(name) for name in ["dbname", "host", "port", "user", "password"]}
    )


def test_restored_backup_serves_picture_of_deleted_workspace(settings, number, admin_client):
    thread_id = receive_text(files=[build_picture()])["threadId"]
    database = build_connection_string()
    dump = run_command("pg_dump", "--format", "custom", database)
    archive = run_command("tar", "--create", "--file", "-", "--directory", settings.MEDIA_ROOT, ".")
    assert admin_client.delete("/api/workspace").status_code == 204

    run_command("pg_restore", "--clean", "--single-transaction", "--dbname", database, stdin=dump)
    run_command("tar", "--extract", "--file", "-", "--directory", settings.MEDIA_ROOT, stdin=archive)

    key = get_latest_item(admin_client, thread_id)["media"][0]["key"]
    assert admin_client.get(f"/api/media/{key}").getvalue() == build_picture().read()
