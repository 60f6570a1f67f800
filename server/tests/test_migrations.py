from alembic import command
from sqlalchemy import inspect

from hodi.models import metadata


def test_migrations_build_the_schema_of_the_models(alembic_config, database_url):
    command.check(alembic_config)


def test_migrations_apply_again_after_a_full_downgrade(alembic_config, engine):
    command.downgrade(alembic_config, "base")
    command.upgrade(alembic_config, "head")

    assert set(inspect(engine).get_table_names()) == {*metadata.tables, "alembic_version"}
