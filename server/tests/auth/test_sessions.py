from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
from sqlalchemy import func, select

from tellspoon.auth.models import AppleNonce, AuthSession, SignInCode
from tellspoon.auth.tasks import delete_expired_credentials
from tests.responses import get_error


@pytest.mark.parametrize(
    "header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Bearer a=b", "Basic YTpi"]
)
def test_malformed_authorization_is_rejected(client, header):
    response = client.get("/me", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_token_without_the_servers_signature_is_rejected(client, factory):
    token = factory.create_token(factory.create_user())
    claims = jwt.decode(token, options={"verify_signature": False})
    forged_token = jwt.encode(claims, jwt.Key.load(uuid4().hex, "HS256"))
    headers = {"Authorization": f"Bearer {forged_token}"}

    assert client.get("/me", headers=headers).status_code == 401


def test_sign_out_revokes_only_that_session(factory, sign_in):
    user = factory.create_user()
    phone, tablet = sign_in(user), sign_in(user)

    phone.delete("/auth/session")

    assert phone.get("/me").status_code == 401
    assert tablet.get("/me").status_code == 200


def test_unused_session_expires_after_90_days(factory, sign_in, advance_time):
    client = sign_in(factory.create_user())

    advance_time(timedelta(days=90))

    assert client.get("/me").status_code == 401


def test_use_extends_a_session(factory, sign_in, advance_time):
    client = sign_in(factory.create_user())
    advance_time(timedelta(days=89))
    client.get("/me")

    advance_time(timedelta(days=89))

    assert client.get("/me").status_code == 200


@pytest.mark.parametrize(
    ("age", "expected_counts"),
    [
        (timedelta(minutes=9), [1, 1, 1]),
        (timedelta(minutes=10), [0, 0, 1]),
        (timedelta(days=90), [0, 0, 0]),
    ],
)
def test_job_deletes_only_expired_credentials(
    client, factory, inbox, open_session, run_task_later, age, expected_counts
):
    client.post("/auth/code", json={"email": "cook@example.com"})
    client.post("/auth/apple/nonce")
    factory.create_token(factory.create_user())

    run_task_later(delete_expired_credentials, age)

    with open_session() as session:
        row_counts = [
            session.scalar(select(func.count()).select_from(model))
            for model in (SignInCode, AppleNonce, AuthSession)
        ]
    assert row_counts == expected_counts
