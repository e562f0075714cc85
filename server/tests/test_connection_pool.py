"""A request holds no database connection while it waits for a phone or another server."""

from io import BytesIO
from types import SimpleNamespace

import pytest
from sqlalchemy import text
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from tellspoon.billing.verifier import InvalidReceiptError
from tests.apple_server import AUTHORIZATION_CODE, create_identity_token
from tests.images import create_image

BOUNDARY, PHOTO_FORM = encode_multipart({"photo": FileStorage(BytesIO(create_image()), "a.jpg")})


class PoolObserver:
    def __init__(self, app):
        self._engine = app.extensions["database"]
        self.connection_counts = set()

    def record_connection_count(self):
        self.connection_counts.add(self._engine.pool.checkedout())


@pytest.fixture
def observer(app):
    return PoolObserver(app)


@pytest.mark.parametrize(
    ("method", "path", "content_type", "body"),
    [
        ("PATCH", "/me", "application/json", b'{"shareCookbook": true}'),
        ("POST", "/photos", f"multipart/form-data; boundary={BOUNDARY}", PHOTO_FORM),
    ],
    ids=["JSON", "photo"],
)
def test_no_connection_is_held_while_the_body_arrives(
    device, observer, method, path, content_type, body
):
    class ObservedStream(BytesIO):
        def readinto(self, buffer):
            observer.record_connection_count()
            return super().readinto(buffer)

    device.client.open(
        path, method=method, input_stream=ObservedStream(body), content_type=content_type
    )

    assert observer.connection_counts == {0}


def test_no_connection_is_held_while_the_store_verifies_a_receipt(
    app, device, observer, monkeypatch
):
    def verify_receipt(_receipt):
        observer.record_connection_count()
        raise InvalidReceiptError

    verifier = SimpleNamespace(verify_receipt=verify_receipt)
    monkeypatch.setitem(app.extensions, "receipt_verifier", verifier)

    device.client.post("/billing/receipts", json={"receipt": "receipt"})

    assert observer.connection_counts == {0}


def test_no_connection_is_held_while_apple_responds(client, apple_server, observer):
    apple_server.app.before_request(observer.record_connection_count)
    token = create_identity_token(nonce=client.post("/auth/apple/nonce").json["nonce"])
    body = {"identityToken": token, "authorizationCode": AUTHORIZATION_CODE, "displayName": None}

    client.post("/auth/apple", json=body)

    assert observer.connection_counts == {0}


def test_postgres_ends_an_abandoned_transaction_after_a_minute(open_session):
    with open_session() as session:
        assert session.scalar(text("SHOW idle_in_transaction_session_timeout")) == "1min"
