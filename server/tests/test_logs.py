"""Failures are logged with their type and location, and without the user's data."""

import pytest
from sqlalchemy import text

from tellspoon.recipes import service

TRANSCRIPT = "Grandmother's secret"


@pytest.fixture(autouse=True)
def _log_exceptions_as_in_production(app, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)


@pytest.fixture
def fail_recipe_inserts(open_session):
    """Return a function that makes PostgreSQL raise a condition whose detail quotes the row."""

    def fail_recipe_inserts(condition_name):
        statements = f"""
            CREATE FUNCTION reject_row() RETURNS trigger LANGUAGE plpgsql
                AS 'BEGIN RAISE {condition_name} USING DETAIL = NEW::text; END';
            CREATE TRIGGER reject_row BEFORE INSERT ON recipes
                FOR EACH ROW EXECUTE FUNCTION reject_row();
        """
        with open_session() as session:
            session.execute(text(statements))

    yield fail_recipe_inserts
    with open_session() as session:
        session.execute(text("DROP FUNCTION reject_row CASCADE"))


@pytest.mark.parametrize(("title", "expected_status"), [("Pancakes", 200), ("", 422)])
def test_saving_logs_no_transcript_at_any_level(device, caplog, title, expected_status):
    caplog.set_level("DEBUG")

    response = device.create_recipe(title=title, transcript=TRANSCRIPT)

    assert response.status_code == expected_status
    assert TRANSCRIPT not in caplog.text


@pytest.mark.parametrize(
    ("condition_name", "expected_text"),
    [("check_violation", "CheckViolation"), ("disk_full", "disk_full")],
)
def test_database_error_is_logged_without_the_transcript(
    device, caplog, fail_recipe_inserts, condition_name, expected_text
):
    fail_recipe_inserts(condition_name)

    device.create_recipe(transcript=TRANSCRIPT)

    assert expected_text in caplog.text
    assert TRANSCRIPT not in caplog.text


def test_unexpected_exception_and_its_cause_are_logged_without_the_transcript(
    device, caplog, monkeypatch
):
    def raise_error(_user_id, _recipe_id, mutation):
        raise RuntimeError(mutation) from KeyError(mutation.recipe.transcript)

    monkeypatch.setattr(service, "save_recipe", raise_error)

    device.create_recipe(transcript=TRANSCRIPT)

    assert all(name in caplog.text for name in ("raise_error", "RuntimeError", "KeyError"))
    assert TRANSCRIPT not in caplog.text
