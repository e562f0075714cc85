"""Creates, migrates and drops the databases of development and test runs."""

from contextlib import suppress
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists."""
    with suppress(psycopg.errors.DuplicateDatabase):
        _execute_maintenance_statement(database_url, sql.SQL("CREATE DATABASE {}"))


def drop_database(database_url: str) -> None:
    _execute_maintenance_statement(database_url, sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)"))


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def build_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def _execute_maintenance_statement(database_url: str, statement: sql.SQL) -> None:
    url = make_url(database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(
        maintenance_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    ) as connection:
        connection.execute(statement.format(sql.Identifier(str(url.database))))
