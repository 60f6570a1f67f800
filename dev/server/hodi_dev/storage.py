"""Creates and drops a backend's database and Redis keys. Run it from the server directory."""

import json
import sys

import click
from alembic import command
from alembic.config import Config
from redis import Redis, RedisError
from sqlalchemy import URL, Connection, NullPool, create_engine, exists, select, text
from sqlalchemy.exc import DBAPIError

from hodi.config import Settings
from hodi.db import build_engine_url
from hodi.organizations.models import Organization

CONNECT_TIMEOUT_SECONDS = 5
# dev/backend/storage.ts shows stderr without a stack trace for this exit code.
SETUP_ERROR_EXIT_CODE = 78


def exit_with_setup_error(message: str, cause: BaseException | None) -> None:
    first_line = str(cause).strip().splitlines()[0]
    click.echo(f"{message} ({first_line})", err=True)
    sys.exit(SETUP_ERROR_EXIT_CODE)


def connect_postgres(url: URL) -> Connection:
    return create_engine(
        url,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    ).connect()


def connect_redis(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS)


def quote_database_name(connection: Connection, url: URL) -> str:
    return connection.dialect.identifier_preparer.quote(url.database or "")


def create_database_if_missing(url: URL) -> None:
    with connect_postgres(url.set(database="postgres")) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            name = quote_database_name(connection, url)
            connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))


@click.group()
def cli() -> None:
    pass


@cli.command("prepare")
def prepare_storage() -> None:
    """Create the database if it is missing, migrate it, and print whether it is empty."""
    settings = Settings()
    url = build_engine_url(settings.database_url)
    try:
        connect_redis(settings.redis_url).ping()
    except RedisError as error:
        exit_with_setup_error("Redis is unavailable. Start it, or set REDIS_URL.", error)
    try:
        create_database_if_missing(url)
    except DBAPIError as error:
        exit_with_setup_error(
            "PostgreSQL is unavailable. Start it, or set DATABASE_URL to a role with CREATEDB.",
            error.orig,
        )

    command.upgrade(Config(toml_file="pyproject.toml"), "head")
    with connect_postgres(url) as connection:
        has_organization = connection.scalar(select(exists().select_from(Organization)))
    click.echo(json.dumps({"isEmpty": not has_organization}))


@cli.command("drop")
def drop_storage() -> None:
    """Drop the database and the Redis keys under REDIS_KEY_PREFIX."""
    settings = Settings()
    url = build_engine_url(settings.database_url)
    with connect_postgres(url.set(database="postgres")) as connection:
        name = quote_database_name(connection, url)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))
    redis = connect_redis(settings.redis_url)
    for key in redis.scan_iter(match=f"{settings.redis_key_prefix}*", count=1000):
        redis.delete(key)


if __name__ == "__main__":
    cli()
