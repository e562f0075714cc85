"""The production processes, on their own PostgreSQL, Redis and SMTP servers."""

import pytest
from aiosmtpd.handlers import Sink
from flask import Flask

from dev.databases import upgrade_database
from dev.environment import CLIENT_RATE_LIMIT
from dev.mail_sink import run_smtp_server
from dev.processes import find_free_port, run_api_process, run_celery_process
from tellspoon.database import init_database
from tests.factories import Factory
from tests.faults.outbox import Outbox
from tests.faults.servers import run_postgres, run_redis
from tests.listener import Listener


@pytest.fixture(scope="module")
def postgres():
    with run_postgres() as server:
        upgrade_database(server.url)
        yield server


@pytest.fixture(scope="module")
def redis():
    with run_redis() as server:
        yield server


@pytest.fixture(scope="module")
def smtp_port():
    port = find_free_port()
    with run_smtp_server(Sink(), port):
        yield port


@pytest.fixture(scope="module")
def api_settings(settings, postgres, redis, smtp_port):
    return settings.model_copy(
        update={
            "database_url": postgres.url,
            "redis_url": redis.url,
            "smtp_port": smtp_port,
            "smtp_security": "none",
            "sign_in_client_rate_limit": CLIENT_RATE_LIMIT,
        }
    )


@pytest.fixture(scope="module")
def api(api_settings):
    with run_celery_process(api_settings), run_api_process(api_settings) as process:
        yield process


@pytest.fixture
def outbox(api, api_settings):
    """The outbox of a new paid user."""
    # A second `create_app` would rebind the rate limiter and Celery of the `app` fixture.
    app = Flask(__name__)
    app.extensions["settings"] = api_settings
    init_database(app, api_settings)
    factory = Factory(app)
    user = factory.create_paid_user()
    yield Outbox(api.url, user, factory.create_token(user))
    app.extensions["database"].dispose()


@pytest.fixture
def listener():
    listener = Listener()
    yield listener
    listener.client.disconnect()
