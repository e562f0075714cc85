from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from dev.databases import build_alembic_config, upgrade_database
from tellspoon.database import Base


def test_migrations_match_the_models(open_session):
    with open_session() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_drops_every_table(database_url):
    command.downgrade(build_alembic_config(database_url), "base")
    table_names = inspect(create_engine(database_url, poolclass=NullPool)).get_table_names()
    upgrade_database(database_url)

    assert table_names == ["alembic_version"]
