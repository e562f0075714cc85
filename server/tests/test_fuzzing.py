"""Schemathesis sends valid and invalid requests to every operation, as a signed-in user.

LONG_FUZZING_SEED=<integer> selects a long run, which also tries the boundary values of each field.
"""

import os
from uuid import UUID

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from schemathesis import checks

from dev.receipts import FakeReceiptVerifier
from tellspoon.openapi import DOCUMENT_PATH
from tellspoon.rate_limits import limiter

LONG_RUN_SEED = os.environ.get("LONG_FUZZING_SEED")
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

# Generated ids include those of stored rows, so that requests get past the lookups.
STORED_IDS = [UUID(int=number, version=4) for number in range(6)]
schemathesis.openapi.format("uuid", (st.sampled_from(STORED_IDS) | st.uuids()).map(str))
schema = schemathesis.openapi.from_path(DOCUMENT_PATH)
schema.config.seed = int(LONG_RUN_SEED or 1)
schema.config.phases.coverage.enabled = LONG_RUN_SEED is not None


@pytest.fixture(autouse=True)
def _prepare_app(app, inbox, apple_server, monkeypatch):
    monkeypatch.setitem(app.extensions, "receipt_verifier", FakeReceiptVerifier())
    monkeypatch.setattr(limiter, "enabled", False)


@pytest.fixture
def token(factory):
    recipe_id, user_id, member_id, household_id, plan_entry_id, shopping_item_id = STORED_IDS
    user = factory.create_paid_user(id=user_id)
    member = factory.create_user(id=member_id, share_cookbook=True)
    factory.create_friendship(user, member)
    household = factory.create_household(user, member, id=household_id)
    recipe = factory.create_recipe(user, household, id=recipe_id)
    factory.create_plan_entry(user, recipe, id=plan_entry_id)
    factory.create_shopping_item(user, id=shopping_item_id)
    return factory.create_token(user)


@schema.parametrize()
@settings(
    max_examples=300 if LONG_RUN_SEED else 10,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_is_documented_and_no_server_error(app, token, case):
    case.call_and_validate(app=app, headers={"Authorization": f"Bearer {token}"}, checks=CHECKS)
