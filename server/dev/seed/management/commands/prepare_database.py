from argparse import ArgumentParser
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


def build_connection_error(service: str, variable: str, error: Exception) -> CommandError:
    return CommandError(f"Cannot use {service}; check {variable}: {str(error).splitlines()[0]}")


def check_redis() -> None:
    try:
        with redis.from_url(settings.REDIS_URL, socket_timeout=CONNECT_TIMEOUT_SECONDS) as client:
            client.ping()
    except (redis.RedisError, ValueError) as error:
        raise build_connection_error("Redis", "REDIS_URL", error) from error


def create_missing_database() -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    parameters |= {"dbname": "postgres", "connect_timeout": CONNECT_TIMEOUT_SECONDS}
    try:
        with psycopg.connect(**parameters, autocommit=True) as server:
            if server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.Error as error:
        raise build_connection_error("PostgreSQL", "DATABASE_URL", error) from error


class Command(BaseCommand):
    help = "Checks that PostgreSQL and Redis answer, then creates and migrates the database."
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--seed", action="store_true", help="also run seed_demo")

    def handle(self, *args: object, **options: Any) -> None:
        check_redis()
        create_missing_database()
        call_command("migrate", verbosity=0)
        if options["seed"]:
            call_command("seed_demo")
