"""Sign-in and outages through real gunicorn, Celery and SMTP processes."""

import pytest
from redis import Redis
from sqlalchemy import make_url

from dev.environment import Environment
from dev.prepare import reset_stack
from tests.ports import find_free_port
from tests.stack import Stack

EMAIL = "sam@example.com"


@pytest.fixture
def stack(settings, tmp_path):
    url = make_url(settings.database_url)
    environment = Environment(
        database_url=url.set(database=f"{url.database}_stack").render_as_string(
            hide_password=False
        ),
        redis_url=settings.redis_url,
        api_port=find_free_port(),
        smtp_port=find_free_port(),
    )
    stack = Stack(environment.model_copy(), tmp_path / "stack.log")
    yield stack
    stack.stop()
    with Redis.from_url(environment.redis_url) as redis:
        reset_stack(environment, redis)


def test_mailed_code_signs_in_and_only_the_mail_sink_logs_it(stack):
    stack.prepare()
    stack.start_api()
    stack.start_mail_sink()
    stack.start_worker()

    stack.send_request("POST", "/auth/code", {"email": EMAIL})
    code = stack.send_request("GET", f"/dev/mail?email={EMAIL}").json()["code"]
    token = stack.send_request("POST", "/auth/verify", {"email": EMAIL, "code": code}).json()[
        "token"
    ]
    user = stack.send_request("GET", "/me", token=token).json()
    stack.stop()

    log = stack.log_path.read_text()
    assert (user["handle"], user["tier"]) == ("sam", "pro")
    assert "send_sign_in_code" in log
    assert [line for line in log.splitlines() if code in line or token in line] == [
        f"Sign-in code for {EMAIL}: {code}"
    ]


def test_only_sign_in_by_mail_fails_when_redis_is_down(stack):
    stack.prepare()
    stack.environment.redis_url = f"redis://127.0.0.1:{find_free_port()}"
    stack.start_api()

    code_response = stack.send_request("POST", "/auth/code", {"email": EMAIL})
    login = stack.send_request("POST", "/dev/sessions", {"handle": "ada", "recipeCount": 21}).json()
    changes = stack.send_request(
        "GET", f"/changes?scopeId={login['user']['id']}", token=login["token"]
    )
    friends = stack.send_request("POST", "/friends/requests", {"handle": "sam"}, login["token"])

    assert (code_response.status_code, code_response.json()["reason"]) == (
        503,
        "sign_in_unavailable",
    )
    assert len(changes.json()["recipes"]) == 21
    assert len(friends.json()["outgoing"]) == 1


@pytest.mark.parametrize(
    ("setting", "url_template", "expected_advice"),
    [
        ("database_url", "postgresql://127.0.0.1:{}/tellspoon", "Start PostgreSQL"),
        ("redis_url", "redis://127.0.0.1:{}", "Start Redis"),
    ],
)
def test_prepare_explains_an_unreachable_service_in_one_line(
    stack, setting, url_template, expected_advice
):
    setattr(stack.environment, setting, url_template.format(find_free_port()))

    exit_code = stack.prepare()

    (line,) = stack.log_path.read_text().splitlines()
    assert exit_code == 1
    assert line.startswith(expected_advice)
