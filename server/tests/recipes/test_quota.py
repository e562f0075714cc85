from collections import Counter
from datetime import timedelta

import pytest

from tellspoon.clock import get_current_time
from tests.concurrency import run_concurrently
from tests.device import build_envelope, generate_id
from tests.responses import get_error

SOURCES = ["dictated", "manual", "copied"]


@pytest.fixture
def full_cookbook(factory, device):
    return factory.create_recipes(device.user, 20)


def get_dictation_count(device):
    return device.pull_page()["user"]["dictationCount"]


def replace_recipes(device, recipes):
    """Delete `recipes` and create as many new ones. Return each recipe with its deletion."""
    deletions = [(recipe, device.delete_recipe(recipe)) for recipe in recipes]
    for _ in recipes:
        device.create_recipe()
    return deletions


@pytest.mark.parametrize("source", SOURCES)
def test_free_user_cannot_add_a_21st_recipe(device, full_cookbook, source):
    assert get_error(device.create_recipe(source=source)) == (403, "quota")


def test_concurrent_creations_never_add_a_21st_recipe(factory, device, create_device):
    factory.create_recipes(device.user, 18)

    responses = run_concurrently(
        lambda sender: sender.create_recipe(), [create_device(device.user) for _ in range(8)]
    )

    assert Counter(response.status_code for response in responses) == {200: 2, 403: 6}
    assert len(device.pull_page()["recipes"]) == 20


def test_concurrent_dictations_in_two_scopes_never_exceed_20(factory, create_device):
    user = factory.create_user(dictation_count=19)
    household = factory.create_household(factory.create_paid_user(), user)

    responses = run_concurrently(
        lambda household_id: create_device(user).create_recipe(
            source="dictated", householdId=household_id
        ),
        [None, household.id] * 3,
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 403: 5}


def test_rejected_mutation_applies_once_quota_is_available(device, full_cookbook):
    recipe_id, envelope = generate_id(), build_envelope()
    device.save_recipe(recipe_id, envelope, source="dictated")
    device.delete_recipe(full_cookbook[0])

    response = device.save_recipe(recipe_id, envelope, source="dictated")

    assert response.json["recipe"]["id"] == recipe_id
    assert get_dictation_count(device) == 1


@pytest.mark.parametrize(
    ("source", "expected_status"), [("copied", 200), ("manual", 403), ("dictated", 403)]
)
def test_full_cookbook_allows_only_copies_into_the_household(
    device, full_cookbook, shared_household, source, expected_status
):
    response = device.create_recipe(householdId=shared_household.id, source=source)

    assert response.status_code == expected_status


def test_household_recipes_do_not_count(factory, device, shared_household):
    factory.create_recipes(device.user, 20, shared_household)

    assert device.create_recipe().status_code == 200


@pytest.mark.parametrize(("source", "expected_reason"), [("dictated", "quota"), ("manual", None)])
def test_dictation_limit_rejects_only_dictations(factory, create_device, source, expected_reason):
    device = create_device(factory.create_user(dictation_count=20))

    assert device.create_recipe(source=source).json.get("reason") == expected_reason


def test_paid_user_has_neither_limit(factory, create_device):
    device = create_device(factory.create_paid_user(dictation_count=20))
    factory.create_recipes(device.user, 20)

    assert device.create_recipe(source="dictated").status_code == 200


def test_only_dictations_count_on_any_tier_and_in_any_scope(paid_device, shared_household):
    for source in SOURCES:
        paid_device.create_recipe(source=source)
        paid_device.create_recipe(source=source, householdId=shared_household.id)

    assert get_dictation_count(paid_device) == 2


def test_edit_deletion_and_undo_keep_the_dictation_count(factory, create_device):
    device = create_device(factory.create_user(dictation_count=1))
    recipe = factory.create_recipe(device.user, source="dictated")

    device.edit_recipe(recipe, source="dictated")
    deletion = device.delete_recipe(recipe)
    count_after_deletion = get_dictation_count(device)
    device.undo_deletion(recipe, deletion)

    assert (count_after_deletion, get_dictation_count(device)) == (1, 1)


def test_lapsed_user_above_the_limit_edits_but_cannot_add(factory, create_device):
    device = create_device(factory.create_lapsed_user())
    recipes = factory.create_recipes(device.user, 22)

    assert device.edit_recipe(recipes[-1]).status_code == 200
    assert get_error(device.create_recipe()) == (403, "quota")


def test_restoration_checks_the_quota(device, full_cookbook):
    device.delete_recipe(full_cookbook[0])
    device.create_recipe()

    assert get_error(device.edit_recipe(full_cookbook[0])) == (403, "quota")


def test_undo_succeeds_although_another_recipe_was_added_meanwhile(device, full_cookbook):
    deletion = device.delete_recipe(full_cookbook[0])
    device.create_recipe()

    device.undo_deletion(full_cookbook[0], deletion)

    assert len(device.pull_page()["recipes"]) == 21


def test_undo_succeeds_for_a_lapsed_user_far_above_the_limit(factory, create_device):
    device = create_device(factory.create_lapsed_user())
    device.create_recipe()
    recipe, *_ = factory.create_recipes(device.user, 33)

    device.undo_deletion(recipe, device.delete_recipe(recipe))

    assert len(device.pull_page()["recipes"]) == 34


def test_queued_undo_succeeds_after_the_cookbook_grew_and_the_tier_lapsed(
    factory, create_device, advance_time
):
    expires_at = get_current_time() + timedelta(days=14)
    device = create_device(factory.create_paid_user(tier_expires_at=expires_at))
    recipe, *_ = factory.create_recipes(device.user, 33)
    deletion = device.delete_recipe(recipe)
    device.create_recipe()
    advance_time(timedelta(days=20))

    device.undo_deletion(recipe, deletion)

    assert len(device.pull_page()["recipes"]) == 34


def test_undoing_the_deletions_of_replaced_recipes_stops_at_25(device, full_cookbook):
    deletions = replace_recipes(device, full_cookbook[:6])

    responses = [device.undo_deletion(recipe, deletion) for recipe, deletion in deletions]

    assert get_error(responses[-1]) == (403, "quota")
    assert len(device.pull_page()["recipes"]) == 25


def test_deleting_a_recipe_to_undo_an_older_deletion_does_not_exceed_25(device, full_cookbook):
    older_deletion, *deletions = replace_recipes(device, full_cookbook[:6])
    for recipe, deletion in deletions:
        device.undo_deletion(recipe, deletion)
    newer_deletion = device.delete_recipe(full_cookbook[-1])
    device.undo_deletion(*older_deletion)

    assert get_error(device.undo_deletion(full_cookbook[-1], newer_deletion)) == (403, "quota")
