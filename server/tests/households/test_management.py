import pytest

from tests.concurrency import run_concurrently
from tests.device import get_ids
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("household")


@pytest.fixture
def non_member(factory):
    user = factory.create_user()
    factory.create_household(factory.create_paid_user(), user)
    return user


def get_household(client):
    return client.get("/household").json["household"]


def test_new_name_is_visible_to_members(owner, member, sign_in):
    sign_in(owner).patch("/household", json={"name": "Lake house"})

    assert get_household(sign_in(member))["name"] == "Lake house"


def test_regenerating_replaces_the_invite_code(factory, household, owner, sign_in):
    client = sign_in(factory.create_user())

    new_code = sign_in(owner).post("/household/invite-code").json["inviteCode"]

    responses = [
        client.post("/household/join", json={"inviteCode": code})
        for code in (household.invite_code, new_code)
    ]
    assert [response.status_code for response in responses] == [404, 200]


def test_leaving_ends_the_membership(member, sign_in):
    sign_in(member).post("/household/leave")

    assert get_household(sign_in(member)) is None


def test_leaving_keeps_the_members_recipes_in_the_household(
    factory, household, owner, member, create_device
):
    recipe = factory.create_recipe(member, household)

    create_device(member).client.post("/household/leave")

    assert get_ids(create_device(owner).pull_page(household)["recipes"]) == {str(recipe.id)}


def test_leaving_removes_only_household_recipes_from_the_personal_plan(
    factory, household, owner, member, create_device
):
    factory.create_plan_entry(member, factory.create_recipe(owner, household))
    kept_entry = factory.create_plan_entry(member, factory.create_recipe(member))
    device = create_device(member)

    device.client.post("/household/leave")

    assert get_ids(device.pull_page()["planEntries"]) == {str(kept_entry.id)}


def test_owner_cannot_leave(owner, sign_in):
    assert get_error(sign_in(owner).post("/household/leave")) == (409, "owner_must_transfer")


def test_owner_cannot_remove_themselves(owner, sign_in):
    response = sign_in(owner).delete(f"/household/members/{owner.id}")

    assert get_error(response) == (409, "owner_must_transfer")


def test_owner_can_leave_after_transferring(owner, member, sign_in):
    client = sign_in(owner)
    client.put("/household/owner", json={"userId": member.id})

    client.post("/household/leave")

    members = get_household(sign_in(member))["members"]
    assert [(row["handle"], row["role"]) for row in members] == [("member", "owner")]


def test_owner_cannot_transfer_to_a_member_of_another_household(owner, non_member, sign_in):
    response = sign_in(owner).put("/household/owner", json={"userId": non_member.id})

    assert response.status_code == 404


def test_owner_cannot_remove_a_member_of_another_household(owner, non_member, sign_in):
    assert sign_in(owner).delete(f"/household/members/{non_member.id}").status_code == 404


def test_transfer_and_the_new_owners_departure_never_both_succeed(owner, member, sign_in):
    owner_client, member_client = sign_in(owner), sign_in(member)
    requests = [
        lambda: owner_client.put("/household/owner", json={"userId": member.id}),
        lambda: member_client.post("/household/leave"),
    ]

    status_codes = run_concurrently(lambda send_request: send_request().status_code, requests)

    assert status_codes in ([200, 409], [404, 204])


def test_removed_member_cannot_rejoin_with_the_old_code(household, owner, member, sign_in):
    sign_in(owner).delete(f"/household/members/{member.id}")

    response = sign_in(member).post("/household/join", json={"inviteCode": household.invite_code})

    assert get_error(response) == (404, "invalid_invite_code")


def test_deletion_ends_every_membership(owner, member, sign_in):
    sign_in(owner).delete("/household")

    assert (get_household(sign_in(owner)), get_household(sign_in(member))) == (None, None)
