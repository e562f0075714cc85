from collections import Counter
from datetime import date

import pytest

from tests.concurrency import run_concurrently
from tests.device import build_plan_entry, generate_id, get_ids
from tests.responses import get_error

WEDNESDAY = date(2027, 2, 10)
THURSDAY = date(2027, 2, 11)


@pytest.fixture
def recipe(factory, paid_device):
    return factory.create_recipe(paid_device.user)


@pytest.fixture
def entry(factory, paid_device, recipe):
    return factory.create_plan_entry(paid_device.user, recipe, date=WEDNESDAY)


@pytest.fixture
def full_thursday(factory, paid_device, recipe):
    return [factory.create_plan_entry(paid_device.user, recipe, date=THURSDAY) for _ in range(6)]


def build_move(entry, target_date, position=0):
    return {"id": str(entry.id), "date": target_date.isoformat(), "position": position}


def test_added_entry_syncs_with_its_calendar_date(paid_device, recipe):
    added = build_plan_entry(recipe, date="2027-02-10", position=2)

    response = paid_device.change_plan(added=[added])

    expected = [added | {"ownerId": str(paid_device.user.id), "householdId": None}]
    assert response.json["entries"] == expected
    assert paid_device.pull_page()["planEntries"] == expected


def test_moved_entry_syncs(paid_device, entry):
    cursor = paid_device.pull_page()["cursor"]

    paid_device.change_plan(moved=[build_move(entry, THURSDAY, position=3)])

    [moved] = paid_device.pull_page(cursor=cursor)["planEntries"]
    assert (moved["date"], moved["position"]) == ("2027-02-11", 3)


def test_removed_entry_is_not_restored_by_a_move_or_an_addition(paid_device, recipe, entry):
    paid_device.change_plan(removedIds=[entry.id])

    response = paid_device.change_plan(
        added=[build_plan_entry(recipe, id=entry.id)], moved=[build_move(entry, THURSDAY)]
    )

    assert response.json == {"entries": []}
    assert paid_device.pull_page()["tombstones"] == [
        {"id": str(entry.id), "recordType": "plan_entry"}
    ]


def test_adding_a_live_id_keeps_the_stored_entry(paid_device, recipe, entry):
    added = build_plan_entry(recipe, id=entry.id, date="2027-03-14")

    response = paid_device.change_plan(added=[added])

    assert [entry["date"] for entry in response.json["entries"]] == ["2027-02-10"]


def test_replay_does_not_revert_a_later_move(paid_device, entry):
    first_move = {"mutationId": generate_id(), "moved": [build_move(entry, THURSDAY)]}
    paid_device.change_plan(**first_move)
    paid_device.change_plan(moved=[build_move(entry, WEDNESDAY)])

    response = paid_device.change_plan(**first_move)

    assert [entry["date"] for entry in response.json["entries"]] == ["2027-02-10"]


def test_entry_of_a_deleted_recipe_is_skipped(factory, paid_device, recipe):
    live_entry = build_plan_entry(factory.create_recipe(paid_device.user))
    paid_device.delete_recipe(recipe)

    response = paid_device.change_plan(added=[build_plan_entry(recipe), live_entry])

    assert get_ids(response.json["entries"]) == {live_entry["id"]}


def test_seventh_entry_of_a_day_rejects_the_whole_mutation(
    paid_device, recipe, entry, full_thursday
):
    before = paid_device.pull_page()

    response = paid_device.change_plan(
        added=[build_plan_entry(recipe, date="2027-02-12")], moved=[build_move(entry, THURSDAY)]
    )

    assert get_error(response) == (409, "day_full")
    assert paid_device.pull_page() == before


def test_day_limit_applies_to_the_final_state(paid_device, recipe, entry, full_thursday):
    response = paid_device.change_plan(
        added=[build_plan_entry(recipe, date=THURSDAY.isoformat())],
        moved=[build_move(entry, THURSDAY), build_move(full_thursday[0], WEDNESDAY)],
        removedIds=[full_thursday[1].id],
    )

    assert response.status_code == 200


def test_members_adding_at_once_never_exceed_six_entries(
    factory, device, paid_device, shared_household
):
    recipe = factory.create_recipe(device.user, shared_household)

    responses = run_concurrently(
        lambda sender: sender.change_plan(shared_household, added=[build_plan_entry(recipe)]),
        [device, paid_device] * 5,
    )

    assert Counter(response.status_code for response in responses) == {200: 6, 409: 4}
    assert len(device.pull_page(shared_household)["planEntries"]) == 6


def test_recipe_deletion_leaves_no_concurrently_added_entry(
    factory, device, paid_device, shared_household
):
    recipe = factory.create_recipe(device.user, shared_household)

    def add_entry():
        return paid_device.change_plan(added=[build_plan_entry(recipe)])

    responses = run_concurrently(
        lambda send_request: send_request(),
        [*[add_entry] * 5, lambda: device.delete_recipe(recipe)],
    )

    assert {response.status_code for response in responses} == {200}
    assert paid_device.pull_page()["planEntries"] == []


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("date", "2027-02-30"),
        ("date", "2027-02-10T23:00:00Z"),
        ("position", -1),
        ("position", 2**31),
    ],
)
def test_invalid_entry_is_rejected_by_field(paid_device, recipe, field, value):
    response = paid_device.change_plan(added=[build_plan_entry(recipe, **{field: value})])

    assert list(response.json["fields"]) == [f"added.0.{field}"]
