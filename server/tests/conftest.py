"""Tests run through HTTP against real PostgreSQL, in a database that the migrations build."""

import os
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from pathlib import Path
from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config
from redis import Redis
from sqlalchemy import NullPool, create_engine, event, text
from sqlalchemy.orm import Session

from hodi.app import create_app
from hodi.auth.passwords import PASSWORD_CONTEXT
from hodi.config import Settings
from hodi.db import build_engine_url, db
from hodi.models import metadata
from tests.factories import Factory

SERVER_URL = build_engine_url(
    os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/postgres")
)
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
SERVER_DIRECTORY = Path(__file__).parent.parent
DELETE_ALL_ROWS = ";".join(
    f"DELETE FROM {table.name}" for table in reversed(metadata.sorted_tables)
)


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
    yield Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": url})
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
        connection.exec_driver_sql(DELETE_ALL_ROWS)
    autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    with Session(autocommit_engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture(scope="session", autouse=True)
def production_password_context():
    """Lower the hashing cost for all tests, and return a context with the original cost."""
    production_context = PASSWORD_CONTEXT.copy()
    PASSWORD_CONTEXT.update(argon2__memory_cost=8, argon2__rounds=1)
    return production_context


@pytest.fixture(scope="session")
def default_settings(database_url):
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_key_prefix=f"hodi-test-{uuid4().hex}:",
        secret_key="a-secret-key-for-the-test-suite-only",
    )


@pytest.fixture(scope="session")
def redis():
    with Redis.from_url(REDIS_URL) as redis:
        yield redis


@pytest.fixture
def settings(default_settings, redis):
    """A copy that a test may change. A value that create_app reads needs `create_new_app`."""
    yield default_settings.model_copy()
    for key in redis.scan_iter(f"{default_settings.redis_key_prefix}*", count=10_000):
        redis.delete(key)


def dispose_engine(app):
    with app.app_context():
        db.engine.dispose()


@pytest.fixture(scope="session")
def shared_app(default_settings):
    """One app for all tests, since a new one compiles every route and SQL statement again."""
    app = create_app(default_settings)
    app.testing = True
    yield app
    dispose_engine(app)


@pytest.fixture
def app(shared_app, settings, session):
    shared_app.extensions["settings"] = settings
    return shared_app


@pytest.fixture
def create_new_app(settings, session):
    """Return a function that creates another app. Its keyword arguments override `settings`."""
    with ExitStack() as cleanup:

        def create_with_overrides(**overrides):
            app = create_app(settings.model_copy(update=overrides))
            cleanup.callback(dispose_engine, app)
            return app

        yield create_with_overrides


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
def patient(factory, chw):
    return factory.create_patient(chw)


@pytest.fixture
def facility(factory, organization):
    return factory.create_facility(organization)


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


@pytest.fixture
def start_process(settings):
    """Return a function that runs a Python module with `settings` as its environment."""
    processes = []

    def start_module(*arguments, **options):
        environment = {name.upper(): str(value) for name, value in settings}
        environment["SECRET_KEY"] = settings.secret_key.get_secret_value()
        process = subprocess.Popen(
            [sys.executable, "-m", *arguments],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            **options,
        )
        processes.append(process)
        return process

    yield start_module
    for process in processes:
        process.terminate()
        process.communicate()
