"""Alembic's entry point. Migrates the database at the `database_url` attribute or DATABASE_URL."""

from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from tellspoon.config import DatabaseSettings
from tellspoon.database import Base

# The app imports every feature's models, which registers their tables in `Base.metadata`.
import_module("tellspoon.app")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
