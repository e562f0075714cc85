import json
from datetime import timedelta

import pytest

from dev.receipts import FakeReceiptVerifier
from tellspoon.clock import get_current_time
from tests.concurrency import run_concurrently
from tests.responses import get_error


def post_receipt(client, *, tier="pro", days=30, subscription_id="subscription-1"):
    expires_at = get_current_time() + timedelta(days=days)
    receipt = {"subscriptionId": subscription_id, "tier": tier, "expiresAt": expires_at.isoformat()}
    return client.post("/billing/receipts", json={"receipt": json.dumps(receipt)})


@pytest.fixture
def subscriber(app, factory, sign_in, monkeypatch):
    """The client of a free user, on a server that has a receipt verifier."""
    monkeypatch.setitem(app.extensions, "receipt_verifier", FakeReceiptVerifier())
    return sign_in(factory.create_user())


def test_purchases_are_unavailable_without_a_verifier(factory, sign_in):
    client = sign_in(factory.create_user())

    assert get_error(post_receipt(client)) == (403, "purchases_unavailable")
    assert client.get("/me").json["tier"] == "free"


@pytest.mark.parametrize(("days", "expected_tier"), [(13, "trial"), (14, "free")])
def test_trial_lasts_until_its_expiry(subscriber, advance_time, days, expected_tier):
    post_receipt(subscriber, tier="trial", days=14)

    advance_time(timedelta(days=days))

    assert subscriber.get("/me").json["tier"] == expected_tier


def test_purchase_converts_a_trial(subscriber):
    post_receipt(subscriber, tier="trial", days=14)

    assert post_receipt(subscriber, tier="pro").json["tier"] == "pro"


def test_ended_subscription_returns_the_user_to_free(subscriber):
    post_receipt(subscriber)

    assert post_receipt(subscriber, days=-1).json["tier"] == "free"


def test_restoring_an_expired_subscription_keeps_an_active_one(subscriber):
    post_receipt(subscriber)

    assert post_receipt(subscriber, days=-90, subscription_id="older").json["tier"] == "pro"


def test_receipt_that_the_verifier_rejects_is_rejected(subscriber):
    response = subscriber.post("/billing/receipts", json={"receipt": "pro"})

    assert get_error(response) == (400, "invalid_receipt")


def test_subscription_is_bound_to_one_account(subscriber, factory, sign_in):
    clients = [subscriber, sign_in(factory.create_user())]

    responses = run_concurrently(post_receipt, clients)

    assert {response.json.get("reason") for response in responses} == {None, "receipt_in_use"}
    assert sorted(client.get("/me").json["tier"] for client in clients) == ["free", "pro"]


def test_subscription_can_be_restored_after_its_account_is_deleted(subscriber, factory, sign_in):
    post_receipt(subscriber)
    subscriber.delete("/me")

    assert post_receipt(sign_in(factory.create_user())).json["tier"] == "pro"
