import re
from collections import Counter

import pytest

from tellspoon.users.models import Tier
from tests.concurrency import run_concurrently
from tests.factories import Factory
from tests.responses import get_error


def post_household(client, name="Maple Street"):
    return client.post("/household", json={"name": name})


def post_join(client, invite_code):
    return client.post("/household/join", json={"inviteCode": invite_code})


def get_roles(household):
    return [(member["handle"], member["role"]) for member in household["members"]]


@pytest.mark.parametrize("tier", [Tier.TRIAL, Tier.PRO])
def test_paid_user_creates_a_household_as_its_owner(factory, sign_in, tier):
    client = sign_in(factory.create_paid_user(handle="ada", tier=tier))

    post_household(client, " Maple Street ")

    household = client.get("/household").json["household"]
    assert (household["name"], get_roles(household)) == ("Maple Street", [("ada", "owner")])


def test_invite_code_has_eight_characters_and_no_ambiguous_ones(owner, sign_in):
    assert re.fullmatch("[^0O1IL2Z5S8B]{8}", post_household(sign_in(owner)).json["inviteCode"])


@pytest.mark.parametrize("create_user", [Factory.create_user, Factory.create_lapsed_user])
def test_unpaid_user_cannot_create_a_household(factory, sign_in, create_user):
    assert get_error(post_household(sign_in(create_user(factory)))) == (403, "not_paid")


@pytest.mark.parametrize("name", [" ", "a" * 61, "a\x00"])
def test_invalid_name_is_rejected_by_field(owner, sign_in, name):
    assert list(post_household(sign_in(owner), name).json["fields"]) == ["name"]


@pytest.mark.parametrize("invite_code", ["ACDE3467", " acde3467\n", "ACDE 3467", "acde-3467"])
def test_free_user_joins_with_the_code_as_typed(factory, household, sign_in, invite_code):
    response = post_join(sign_in(factory.create_user(handle="ada")), invite_code)

    assert get_roles(response.json) == [("owner", "owner"), ("member", "member"), ("ada", "member")]


def test_unknown_code_is_rejected(factory, household, sign_in):
    response = post_join(sign_in(factory.create_user()), "XXXXXXXX")

    assert get_error(response) == (404, "invalid_invite_code")


def test_member_cannot_join_another_household(factory, household, member, sign_in):
    other_household = factory.create_household(factory.create_paid_user())

    response = post_join(sign_in(member), other_household.invite_code)

    assert get_error(response) == (409, "already_in_household")


def test_member_cannot_create_another_household(household, owner, sign_in):
    assert get_error(post_household(sign_in(owner))) == (409, "already_in_household")


def test_household_of_a_lapsed_owner_accepts_no_joins(factory, member, sign_in):
    household = factory.create_household(factory.create_lapsed_user(), member)

    response = post_join(sign_in(factory.create_user()), household.invite_code)

    assert get_error(response) == (409, "owner_lapsed")


def test_members_see_that_a_lapsed_owner_blocks_joins(factory, member, sign_in):
    factory.create_household(factory.create_lapsed_user(), member)

    assert sign_in(member).get("/household").json["household"]["acceptsJoins"] is False


def test_join_attempts_are_limited_per_user(factory, household, sign_in):
    client = sign_in(factory.create_user())
    for _ in range(10):
        post_join(client, "XXXXXXXX")

    assert get_error(post_join(client, household.invite_code)) == (429, "rate_limited")


def test_join_attempts_are_limited_per_client(factory, sign_in, settings, monkeypatch):
    monkeypatch.setattr(settings, "join_client_rate_limit", "2/hour")

    responses = [post_join(sign_in(factory.create_user()), "XXXXXXXX") for _ in range(3)]

    assert [response.status_code for response in responses] == [404, 404, 429]


def test_concurrent_joins_never_add_a_13th_member(factory, owner, sign_in):
    household = factory.create_household(owner, *(factory.create_user() for _ in range(9)))
    clients = [sign_in(factory.create_user()) for _ in range(8)]

    responses = run_concurrently(lambda client: post_join(client, household.invite_code), clients)

    reasons = Counter(response.json.get("reason") for response in responses)
    assert reasons == {None: 2, "household_full": 6}
    assert len(sign_in(owner).get("/household").json["household"]["members"]) == 12


def test_concurrent_joins_give_a_user_one_household(factory, member, sign_in):
    codes = [factory.create_household(factory.create_paid_user()).invite_code for _ in range(6)]
    client = sign_in(member)

    responses = run_concurrently(lambda code: post_join(client, code), codes)

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 5}


def test_concurrent_creations_give_a_user_one_household(owner, sign_in):
    responses = run_concurrently(post_household, [sign_in(owner) for _ in range(6)])

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 5}
