from datetime import datetime, timedelta

import pytest

from tellspoon.clock import get_current_time
from tests.concurrency import run_concurrently
from tests.device import build_envelope

HOUR = timedelta(hours=1)


@pytest.fixture
def recipe(factory, device):
    return factory.create_recipe(device.user)


def get_outcome(response):
    """Return the current title, `changedElsewhere` and the superseded title."""
    recipe, superseded = response.json["recipe"], response.json["superseded"]
    return (
        recipe and recipe["title"],
        response.json["changedElsewhere"],
        superseded and superseded["title"],
    )


def test_edit_of_the_current_version_applies_whatever_its_time(device, recipe):
    envelope = build_envelope(recipe.last_mutation_id, age=HOUR)

    response = device.save_recipe(recipe.id, envelope, title="Mine")

    assert get_outcome(response) == ("Mine", False, None)


@pytest.mark.parametrize("clock_skew", [timedelta(0), timedelta(days=-400), timedelta(days=400)])
@pytest.mark.parametrize(
    ("age", "expected"),
    [(timedelta(0), ("Mine", True, "Theirs")), (HOUR, ("Theirs", True, "Mine"))],
)
def test_later_of_two_concurrent_edits_wins_at_any_clock_skew(
    device, recipe, clock_skew, age, expected
):
    device.edit_recipe(recipe, title="Theirs")
    envelope = build_envelope(recipe.last_mutation_id, age, clock_skew)

    assert get_outcome(device.save_recipe(recipe.id, envelope, title="Mine")) == expected


def test_update_time_after_the_sending_time_is_clamped_to_now(device, recipe):
    response = device.save_recipe(recipe.id, build_envelope(recipe.last_mutation_id, age=-HOUR))

    assert datetime.fromisoformat(response.json["recipe"]["updatedAt"]) <= get_current_time()


def test_identical_concurrent_edits_report_no_conflict(device, recipe):
    device.edit_recipe(recipe, title="Same")

    assert get_outcome(device.edit_recipe(recipe, title="Same")) == ("Same", False, None)


@pytest.mark.parametrize(
    ("age", "expected"), [(timedelta(0), ("Mine", True, None)), (HOUR, (None, True, "Mine"))]
)
def test_edit_beats_a_concurrent_deletion_only_if_later(device, recipe, age, expected):
    device.delete_recipe(recipe)
    envelope = build_envelope(recipe.last_mutation_id, age)

    assert get_outcome(device.save_recipe(recipe.id, envelope, title="Mine")) == expected


@pytest.mark.parametrize(
    ("age", "expected"), [(timedelta(0), (None, True, "Theirs")), (HOUR, ("Theirs", True, None))]
)
def test_deletion_beats_a_concurrent_edit_only_if_later(device, recipe, age, expected):
    device.edit_recipe(recipe, title="Theirs")

    response = device.delete_recipe(recipe, build_envelope(recipe.last_mutation_id, age))

    assert get_outcome(response) == expected


def test_two_deletions_report_no_conflict(device, recipe):
    device.delete_recipe(recipe)

    assert get_outcome(device.delete_recipe(recipe)) == (None, False, None)


def test_restoration_based_on_the_deletion_reports_no_conflict(device, recipe):
    base = device.delete_recipe(recipe).json["lastMutationId"]

    response = device.save_recipe(recipe.id, build_envelope(base), title="Restored")

    assert get_outcome(response) == ("Restored", False, None)


def test_creation_with_the_id_of_a_deleted_recipe_reports_no_conflict(device, recipe):
    device.delete_recipe(recipe)

    response = device.save_recipe(recipe.id, build_envelope(), title="Imported")

    assert get_outcome(response) == ("Imported", False, None)


def test_repeated_household_copy_keeps_the_edits_made_since_the_first(
    factory, device, paid_device, shared_household
):
    copy = factory.create_recipe(device.user, shared_household, source="copied")
    paid_device.edit_recipe(copy, title="Edited")

    response = device.save_recipe(
        copy.id, build_envelope(), source="copied", householdId=shared_household.id
    )

    assert get_outcome(response) == ("Edited", False, None)


def test_replay_reports_the_conflict_again(device, recipe):
    device.edit_recipe(recipe, title="Theirs")
    envelope = build_envelope(recipe.last_mutation_id)
    lost_response = device.save_recipe(recipe.id, envelope, title="Mine")

    response = device.save_recipe(recipe.id, envelope, title="Mine")

    assert get_outcome(response) == ("Mine", True, "Theirs")
    assert response.json == lost_response.json


def test_replay_by_a_former_member_returns_no_content(
    factory, device, paid_device, shared_household
):
    recipe = factory.create_recipe(paid_device.user, shared_household)
    paid_device.edit_recipe(recipe, title="Theirs")
    envelope = build_envelope(recipe.last_mutation_id)
    device.save_recipe(recipe.id, envelope, title="Mine")
    device.client.post("/household/leave")

    response = device.save_recipe(recipe.id, envelope, title="Mine")

    assert get_outcome(response) == (None, False, None)


def test_simultaneous_edits_lose_no_version(device, create_device, recipe):
    devices_by_title = {f"Version {number}": create_device(device.user) for number in range(6)}

    responses = run_concurrently(
        lambda title: devices_by_title[title].edit_recipe(recipe, title=title), devices_by_title
    )

    superseded_titles = [title for _, _, title in map(get_outcome, responses) if title]
    current_title = device.get_recipe(recipe.id).json["title"]
    assert sorted([*superseded_titles, current_title]) == list(devices_by_title)
