from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.processes import find_free_port
from tellspoon.auth import delivery
from tellspoon.auth.models import SignInCode
from tests.concurrency import run_concurrently
from tests.responses import get_error

EMAIL = "cook@example.com"


def post_code_request(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def post_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"


@pytest.fixture
def code(client, inbox):
    post_code_request(client)
    return inbox.get_last_code()


def test_code_is_mailed_to_the_address(client, inbox):
    response = post_code_request(client)

    assert response.status_code == 204
    assert [message["To"] for message in inbox.messages] == [EMAIL]


def test_first_sign_in_creates_a_free_account_without_a_profile(client, code):
    token = post_code(client, code).json["token"]

    user = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json

    assert (user["email"], user["handle"], user["tier"]) == (EMAIL, None, "free")


def test_address_ignores_case_and_surrounding_spaces(client, factory, inbox):
    user = factory.create_user(email=EMAIL)
    post_code_request(client, " Cook@Example.com ")

    response = post_code(client, inbox.get_last_code(), "COOK@example.COM")

    assert response.json["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "email", ["", "cook", "cook@", "a@example.com\r\nBcc: b@example.com", "a@example.com, b@b.com"]
)
def test_malformed_address_is_rejected_by_field(client, email):
    response = post_code_request(client, email)

    assert get_error(response) == (422, "invalid_request")
    assert list(response.json["fields"]) == ["email"]


def test_response_does_not_reveal_whether_an_account_exists(client, factory, inbox):
    known = post_code_request(client, factory.create_user().email)
    unknown = post_code_request(client, "nobody@example.com")

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


def test_code_is_stored_hashed(code, open_session):
    with open_session() as session:
        assert code not in session.scalar(select(SignInCode.code_hash))


def test_code_is_valid_only_for_its_address(client, code):
    assert post_code(client, code, "other@example.com").status_code == 400


def test_new_code_replaces_the_previous_one(client, code, inbox):
    post_code_request(client)

    assert get_error(post_code(client, code)) == (400, "invalid_code")
    assert post_code(client, inbox.get_last_code()).status_code == 200


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(client, code, advance_time, minutes, expected_status):
    advance_time(timedelta(minutes=minutes))

    assert post_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        post_code(client, get_wrong_code(code))

    assert post_code(client, code).status_code == expected_status


def test_concurrent_attempts_never_exceed_five(app, code):
    clients = [app.test_client() for _ in range(10)]

    responses = run_concurrently(lambda client: post_code(client, get_wrong_code(code)), clients)

    reasons = Counter(response.json["reason"] for response in responses)
    assert reasons == {"invalid_code": 5, "code_expired": 5}


def test_concurrent_requests_redeem_a_code_once(app, code):
    clients = [app.test_client() for _ in range(4)]

    responses = run_concurrently(lambda client: post_code(client, code), clients)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 3}


def test_code_requests_are_limited_per_address_across_clients(client, inbox):
    for index in range(5):
        client.environ_base["REMOTE_ADDR"] = f"192.0.2.{index}"
        post_code_request(client)

    response = post_code_request(client, EMAIL.upper())

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 601
    assert len(inbox.messages) == 5


def test_code_requests_are_limited_per_client_across_addresses(
    client, inbox, settings, monkeypatch
):
    monkeypatch.setattr(settings, "sign_in_client_rate_limit", "2/hour")

    responses = [post_code_request(client, f"cook{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]


def test_mail_is_retried_after_temporary_failures(client, inbox):
    inbox.failure_count = 2

    assert post_code_request(client).status_code == 204
    assert post_code(client, inbox.get_last_code()).status_code == 200


def test_previous_code_stays_valid_when_a_new_one_cannot_be_sent(client, code, inbox):
    inbox.failure_count = 3

    assert post_code_request(client).status_code == 503
    assert post_code(client, code).status_code == 200


def test_code_request_fails_when_smtp_is_down(client, eager_tasks, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_port", find_free_port())

    assert get_error(post_code_request(client)) == (503, "sign_in_unavailable")


def test_recipe_saves_when_smtp_is_down(device, eager_tasks, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_port", find_free_port())
    post_code_request(device.client, device.user.email)

    assert device.create_recipe().status_code == 200


def test_code_request_fails_when_no_worker_is_running(client, monkeypatch):
    monkeypatch.setattr(delivery, "DELIVERY_TIMEOUT_SECONDS", 1)

    assert get_error(post_code_request(client)) == (503, "sign_in_unavailable")
