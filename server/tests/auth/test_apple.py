from datetime import timedelta
from unittest.mock import Mock

import pytest
from celery.exceptions import OperationalError as BrokerError
from cryptography.hazmat.primitives.asymmetric import rsa

from tellspoon.auth.apple import create_apple_client
from tellspoon.auth.tasks import revoke_apple_token
from tellspoon.users import service as user_service
from tests.apple_server import AUTHORIZATION_CODE, REFRESH_TOKEN, create_identity_token
from tests.concurrency import run_concurrently
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("apple_server")

INVALID_TOKEN_OPTIONS = {
    "other signing key": {"key": rsa.generate_private_key(public_exponent=65537, key_size=2048)},
    "unknown key id": {"key_id": "other"},
    "symmetric algorithm": {"key": "k" * 32, "algorithm": "HS256"},
    "other issuer": {"iss": "https://example.com"},
    "other audience": {"aud": "app.other"},
    "expired": {"exp": 1_700_000_000},
    "no expiry": {"exp": None},
    "no subject": {"sub": None},
    "unknown nonce": {"nonce": "other"},
    "no nonce": {"nonce": None},
}


def build_request(client, **token_options):
    nonce = client.post("/auth/apple/nonce").json["nonce"]
    return {
        "identityToken": create_identity_token(**{"nonce": nonce} | token_options),
        "authorizationCode": AUTHORIZATION_CODE,
        "displayName": None,
    }


def sign_in_with_apple(client, **token_options):
    return client.post("/auth/apple", json=build_request(client, **token_options))


@pytest.mark.parametrize(
    ("name", "expected_name"), [("Ada Cook", "Ada Cook"), (" ", None), ("a" * 61, "a" * 60)]
)
def test_first_sign_in_stores_the_address_and_name(client, name, expected_name):
    response = client.post("/auth/apple", json=build_request(client) | {"displayName": name})

    user = response.json["user"]
    assert (user["email"], user["displayName"]) == ("cook@example.com", expected_name)


def test_account_is_found_by_subject_after_the_address_changes(client):
    first = sign_in_with_apple(client)

    second = sign_in_with_apple(client, email="relay@privaterelay.appleid.com")

    assert second.json["user"] == first.json["user"]


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_address_joins_the_existing_account(client, factory, email_verified):
    user = factory.create_user(email="cook@example.com")

    response = sign_in_with_apple(client, email="Cook@example.com", email_verified=email_verified)

    assert response.json["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "claims",
    [
        {"email_verified": False},
        {"email_verified": "false"},
        {"email_verified": None},
        {"email": None},
    ],
)
def test_identity_without_a_verified_address_gets_its_own_account(client, factory, claims):
    existing_user = factory.create_user(email="cook@example.com")

    user = sign_in_with_apple(client, **claims).json["user"]

    assert user["id"] != str(existing_user.id)
    assert user["email"] is None


@pytest.mark.parametrize("options", INVALID_TOKEN_OPTIONS.values(), ids=list(INVALID_TOKEN_OPTIONS))
def test_invalid_token_is_rejected(client, options):
    assert get_error(sign_in_with_apple(client, **options)) == (400, "invalid_apple_token")


def test_concurrent_requests_redeem_a_nonce_once(app, client):
    responses = run_concurrently(
        lambda body: app.test_client().post("/auth/apple", json=body), [build_request(client)] * 3
    )

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


def test_nonce_expires_after_ten_minutes(client, advance_time):
    nonce = client.post("/auth/apple/nonce").json["nonce"]

    advance_time(timedelta(minutes=10))

    assert get_error(sign_in_with_apple(client, nonce=nonce)) == (400, "invalid_apple_token")


def test_sign_in_succeeds_when_the_code_exchange_fails(client):
    body = build_request(client) | {"authorizationCode": "expired"}

    assert client.post("/auth/apple", json=body).status_code == 200


def test_sign_in_is_unavailable_when_apples_keys_are_unreachable(client, apple_server):
    apple_server.failure_count = 1

    assert get_error(sign_in_with_apple(client)) == (503, "sign_in_unavailable")


def test_sign_in_is_unavailable_when_not_configured(app, client, monkeypatch):
    monkeypatch.setitem(app.extensions, "apple_client", None)

    assert get_error(sign_in_with_apple(client)) == (503, "sign_in_unavailable")


def test_incomplete_configuration_is_rejected(settings):
    with pytest.raises(ValueError, match="APPLE_PRIVATE_KEY"):
        create_apple_client(settings.model_copy(update={"apple_client_id": "app.tellspoon"}))


@pytest.mark.parametrize("failure_count", [0, 2])
def test_account_deletion_revokes_apples_token_with_retries(client, apple_server, failure_count):
    token = sign_in_with_apple(client).json["token"]
    apple_server.failure_count = failure_count

    client.delete("/me", headers={"Authorization": f"Bearer {token}"})

    assert apple_server.revoked_tokens == [REFRESH_TOKEN]


@pytest.mark.parametrize(("failure_count", "expected_tokens"), [(0, [REFRESH_TOKEN]), (1, [])])
def test_account_deletion_attempts_revocation_once_when_the_broker_is_down(
    client, apple_server, monkeypatch, failure_count, expected_tokens
):
    token = sign_in_with_apple(client).json["token"]
    apple_server.failure_count = failure_count
    monkeypatch.setattr(revoke_apple_token, "delay", Mock(side_effect=BrokerError))

    response = client.delete("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 204
    assert apple_server.revoked_tokens == expected_tokens


def test_apples_token_is_revoked_even_if_deleting_the_photo_files_fails(
    client, apple_server, monkeypatch
):
    token = sign_in_with_apple(client).json["token"]
    monkeypatch.setattr(user_service, "delete_owner_directory", Mock(side_effect=PermissionError))

    with pytest.raises(PermissionError):
        client.delete("/me", headers={"Authorization": f"Bearer {token}"})

    assert apple_server.revoked_tokens == [REFRESH_TOKEN]
