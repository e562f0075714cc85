"""Fixtures. A run has its own database, Redis key prefix and photo directory."""

import os
from contextlib import contextmanager
from uuid import uuid4

import pytest
from redis import Redis
from sqlalchemy import make_url

from dev.databases import create_database, drop_database, upgrade_database
from tellspoon.app import create_app
from tellspoon.config import Settings
from tellspoon.database import Base, session, transaction
from tests.factories import Factory


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    run_name = f"tellspoon_test_{uuid4().hex[:12]}"
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql://localhost/postgres"))
    return Settings(
        secret_key=uuid4().hex,
        database_url=server_url.set(database=run_name).render_as_string(hide_password=False),
        redis_url=os.environ.get("REDIS_URL", "redis://localhost"),
        redis_key_prefix=run_name,
        photo_directory=tmp_path_factory.mktemp("photos"),
        socket_async_mode="threading",
        smtp_host="localhost",
        mail_sender="Tellspoon <hello@example.com>",
    )


@pytest.fixture(scope="session")
def database_url(settings):
    """The URL of the run's migrated database."""
    create_database(settings.database_url)
    try:
        upgrade_database(settings.database_url)
        yield settings.database_url
    finally:
        drop_database(settings.database_url)


@pytest.fixture(scope="session")
def app(settings, database_url):
    app = create_app(settings)
    app.testing = True
    return app


@pytest.fixture(scope="session")
def open_session(app):
    """Run a block in its own app context and transaction: `with open_session() as session`."""

    @contextmanager
    def open_session():
        with app.app_context(), transaction():
            yield session

    return open_session


@pytest.fixture(autouse=True)
def _reset_state(settings, open_session):
    yield
    with open_session() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"*{settings.redis_key_prefix}*", count=1000):
            redis.delete(key)


@pytest.fixture
def factory(open_session):
    return Factory(open_session)


@pytest.fixture
def client(app):
    """A client with no session."""
    return app.test_client()


@pytest.fixture
def sign_in(app, factory):
    """Return a client that has a new session of the given user."""

    def sign_in(user):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {factory.create_token(user)}"
        return client

    return sign_in
