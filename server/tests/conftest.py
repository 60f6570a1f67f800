"""Tests run through HTTP against real PostgreSQL, in a database that the migrations build."""

import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config
from redis import Redis
from sqlalchemy import NullPool, create_engine, event, text
from sqlalchemy.orm import Session

from hodi.app import create_app
from hodi.config import Settings
from hodi.db import build_engine_url, db
from hodi.models import metadata
from tests.factories import Factory

SERVER_URL = build_engine_url(
    os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/postgres")
)
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def execute_on_server(statement):
    url = SERVER_URL.set(database="postgres")
    with create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect() as server:
        server.execute(text(statement))


@pytest.fixture(scope="session")
def alembic_config():
    """Create a uniquely named database, so that several test runs can share a server."""
    name = f"hodi_test_{uuid4().hex}"
    execute_on_server(f"CREATE DATABASE {name}")
    execute_on_server(f"ALTER DATABASE {name} SET synchronous_commit = off")
    url = SERVER_URL.set(database=name).render_as_string(hide_password=False)
    yield Config(toml_file=PYPROJECT_PATH, attributes={"database_url": url})
    execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def database_url(alembic_config):
    command.upgrade(alembic_config, "head")
    return alembic_config.attributes["database_url"]


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    """A session apart from the app's, to arrange and inspect rows. Tables start empty."""
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    with Session(autocommit_engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def redis_key_prefix():
    prefix = f"hodi-test-{uuid4().hex}:"
    yield prefix
    with Redis.from_url(REDIS_URL) as redis:
        for key in redis.scan_iter(f"{prefix}*", count=10_000):
            redis.delete(key)


@pytest.fixture
def settings(database_url, redis_key_prefix):
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_key_prefix=redis_key_prefix,
        secret_key="a-secret-key-for-the-test-suite-only",
    )


@pytest.fixture
def app(settings, session):
    app = create_app(settings)
    app.testing = True
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def client(app):
    """An HTTP client that is not signed in."""
    return app.test_client()


@pytest.fixture
def factory(app, session):
    return Factory(app, session)


@pytest.fixture
def organization(factory):
    return factory.create_organization()


@pytest.fixture
def admin(factory, organization):
    return factory.create_user(organization, role="admin", full_name="Grace Wanjiru")


@pytest.fixture
def chw(factory, organization):
    return factory.create_user(organization)


@pytest.fixture
def other_chw(factory, organization):
    return factory.create_user(organization, full_name="Brian Kiprop")


@pytest.fixture
def foreign_admin(factory):
    """The admin of another organization."""
    return factory.create_user(factory.create_organization(), role="admin")


@pytest.fixture
def admin_client(factory, admin):
    return factory.create_client(admin)


@pytest.fixture
def chw_client(factory, chw):
    return factory.create_client(chw)


@pytest.fixture
def capture_statements(app):
    with app.app_context():
        app_engine = db.engine

    @contextmanager
    def capture():
        statements = []

        def record_statement(connection, cursor, statement, parameters, context, executemany):
            statements.append((statement, parameters))

        event.listen(app_engine, "before_cursor_execute", record_statement)
        yield statements
        event.remove(app_engine, "before_cursor_execute", record_statement)

    return capture
