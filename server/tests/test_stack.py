"""The commands of `dev/`, as real gunicorn, Celery and SMTP processes."""

import re
from types import SimpleNamespace

import pytest
from redis import Redis

from dev.databases import replace_database_name
from dev.environment import Environment
from dev.prepare import reset_stack
from dev.processes import find_free_port
from tests.device import build_envelope, build_recipe, generate_id
from tests.stack import Stack

EMAIL = "sam@example.com"
TRANSCRIPT = "Grandmother's secret"


@pytest.fixture(scope="module")
def environment(settings):
    environment = Environment(
        database_url=replace_database_name(settings.database_url, f"stack_{generate_id()}"),
        redis_url=settings.redis_url,
        api_port=find_free_port(),
        smtp_port=find_free_port(),
    )
    yield environment
    with Redis.from_url(environment.redis_url) as redis:
        reset_stack(environment, redis)


@pytest.fixture(scope="module")
def completed_run(environment, tmp_path_factory):
    """The outcome of signing in with a mailed code and saving a recipe."""
    stack = Stack(environment, tmp_path_factory.mktemp("stack") / "stack.log")
    try:
        stack.prepare()
        stack.start()
        stack.send_request("POST", "/auth/code", {"email": EMAIL})
        code = stack.send_request("GET", f"/dev/mail?email={EMAIL}").json()["code"]
        sign_in = stack.send_request("POST", "/auth/verify", {"email": EMAIL, "code": code}).json()
        body = build_envelope() | {"recipe": build_recipe(transcript=TRANSCRIPT)}
        stack.send_request("PUT", f"/recipes/{generate_id()}", body, sign_in["token"])
    finally:
        stack.stop()
    return SimpleNamespace(**sign_in, code=code, log=stack.log_path.read_text())


def test_mailed_code_signs_in_to_the_sample_account(completed_run):
    assert (completed_run.user["handle"], completed_run.user["tier"]) == ("sam", "pro")


def test_only_the_mail_sink_logs_the_code(completed_run):
    lines = re.findall(rf".*(?<![\w.]){completed_run.code}\b.*", completed_run.log)

    assert "send_sign_in_code" in completed_run.log
    assert lines == [f"Sign-in code for {EMAIL}: {completed_run.code}"]


def test_no_process_logs_the_token_or_the_transcript(completed_run):
    assert "PUT /recipes/" in completed_run.log
    assert [text for text in (completed_run.token, TRANSCRIPT) if text in completed_run.log] == []


@pytest.mark.parametrize(
    ("setting", "url_template", "expected_advice"),
    [
        ("database_url", "postgresql://127.0.0.1:{}/tellspoon", "Start PostgreSQL"),
        ("redis_url", "redis://127.0.0.1:{}", "Start Redis"),
    ],
)
def test_prepare_explains_an_unreachable_service_in_one_line(
    environment, tmp_path, setting, url_template, expected_advice
):
    unreachable_url = url_template.format(find_free_port())
    stack = Stack(environment.model_copy(update={setting: unreachable_url}), tmp_path / "stack.log")

    exit_code = stack.prepare()

    (line,) = stack.log_path.read_text().splitlines()
    assert exit_code == 1
    assert line.startswith(expected_advice)
