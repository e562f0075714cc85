"""Fixtures. A run has its own database, Redis key prefix and photo directory."""

from functools import partial
from threading import Thread
from uuid import uuid4

import pytest
from redis import Redis
from werkzeug.serving import make_server

from dev.databases import create_database, drop_database, replace_database_name, upgrade_database
from dev.environment import Environment
from dev.mail_sink import run_smtp_server
from dev.processes import find_free_port
from tellspoon.app import create_app
from tellspoon.auth.apple import AppleClient
from tellspoon.clock import get_current_time
from tellspoon.config import Settings
from tellspoon.database import Base
from tests.apple_server import CREDENTIALS, AppleServer
from tests.device import Device
from tests.factories import Factory, open_app_session
from tests.smtp_inbox import SmtpInbox


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    run_name = f"tellspoon_test_{uuid4().hex[:12]}"
    environment = Environment()
    return Settings(
        secret_key=uuid4().hex,
        database_url=replace_database_name(environment.database_url, run_name),
        redis_url=environment.redis_url,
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
    """`open_app_session` for the app under test: `with open_session() as session`."""
    return partial(open_app_session, app)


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
def factory(app):
    return Factory(app)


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


@pytest.fixture
def eager_tasks(app, monkeypatch):
    """Run Celery tasks, with their retries, in the thread that queues them."""
    celery = app.extensions["celery"]
    celery.set_current()
    celery.set_default()
    monkeypatch.setitem(celery.conf, "task_always_eager", True)


@pytest.fixture
def inbox(settings, eager_tasks, monkeypatch):
    """The messages of a local SMTP server, through which the app sends its mail."""
    inbox = SmtpInbox()
    monkeypatch.setattr(settings, "smtp_port", find_free_port())
    monkeypatch.setattr(settings, "smtp_security", "none")
    with run_smtp_server(inbox, settings.smtp_port):
        yield inbox


@pytest.fixture
def apple_server(app, eager_tasks, monkeypatch):
    """A local server that the app's Apple client calls in place of Apple."""
    apple_server = AppleServer()
    http_server = make_server("127.0.0.1", 0, apple_server.app)
    apple_client = AppleClient(CREDENTIALS, f"http://127.0.0.1:{http_server.port}")
    monkeypatch.setitem(app.extensions, "apple_client", apple_client)
    Thread(target=http_server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield apple_server
    http_server.shutdown()


@pytest.fixture
def advance_time(time_machine):
    """Return a function that moves the clock forward by a timedelta until the test ends."""
    return lambda duration: time_machine.move_to(get_current_time() + duration)


@pytest.fixture
def run_task_later(advance_time, eager_tasks):
    """Return a function that advances the clock by `delay`, then runs a Celery `task`."""

    def run_task_later(task, delay):
        advance_time(delay)
        task.delay().get()

    return run_task_later


@pytest.fixture
def create_device(sign_in):
    return lambda user: Device(user, sign_in(user))


@pytest.fixture
def device(factory, create_device):
    """A device of a free user."""
    return create_device(factory.create_user())


@pytest.fixture
def paid_device(factory, create_device):
    return create_device(factory.create_paid_user())


@pytest.fixture
def shared_household(factory, paid_device, device):
    """A household that the user of `paid_device` owns, with the user of `device` as a member."""
    return factory.create_household(paid_device.user, device.user)
