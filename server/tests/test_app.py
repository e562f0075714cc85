import json
import subprocess
import sys
from unittest.mock import Mock

import pytest

from dev.processes import SERVER_DIRECTORY, build_environment
from tellspoon import openapi
from tellspoon.recipes import service as recipe_service
from tests.device import generate_id
from tests.responses import get_error


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_needs_no_session(client, method):
    assert client.open("/health", method=method).status_code == 204


def test_unknown_path_has_the_error_shape(client):
    assert client.get("/unknown").json == {"reason": "not_found", "message": "Not Found"}


def test_wrong_method_lists_the_allowed_ones(client):
    response = client.post("/health")

    assert get_error(response) == (405, "invalid_request")
    assert "GET" in response.allow


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        pytest.param(b"", (400, "invalid_request"), id="empty"),
        pytest.param(b'{"a":', (400, "invalid_request"), id="truncated"),
        pytest.param(b'"\xff"', (400, "invalid_request"), id="not UTF-8"),
        pytest.param(b"[" * 100_000, (400, "invalid_request"), id="deeply nested"),
        pytest.param(b"[]", (422, "invalid_request"), id="not an object"),
        pytest.param(b" " * (1024 * 1024 + 1), (413, "too_large"), id="over 1 MB"),
    ],
)
def test_invalid_body_is_rejected(device, body, expected):
    response = device.client.put(
        f"/recipes/{generate_id()}", data=body, content_type="application/json"
    )

    assert get_error(response) == expected


@pytest.fixture
def failed_save_response(app, device, monkeypatch):
    """The response to a save that raises an unhandled exception after its writes."""
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr(recipe_service, "load_recipe", Mock(side_effect=RuntimeError("detail")))
    return device.create_recipe()


def test_response_omits_the_message_of_an_unhandled_exception(failed_save_response):
    assert failed_save_response.json == {
        "reason": "server_error",
        "message": "Internal Server Error",
    }


def test_unhandled_exception_rolls_back_the_request(device, failed_save_response):
    assert device.pull_page()["recipes"] == []


@pytest.mark.parametrize("secret", [{}, {"SECRET_KEY": "too short"}])
def test_production_refuses_to_start_without_a_strong_secret(settings, secret):
    environment = build_environment(settings)
    del environment["SECRET_KEY"]

    process = subprocess.run(
        [sys.executable, "-c", "import tellspoon.wsgi"],
        cwd=SERVER_DIRECTORY,
        env=environment | secret,
        capture_output=True,
        text=True,
    )

    assert process.returncode == 1
    assert "secret_key" in process.stderr
    assert settings.database_url not in process.stderr


def test_openapi_document_is_up_to_date(app):
    assert json.loads(openapi.DOCUMENT_PATH.read_text()) == openapi.build_document(app)
