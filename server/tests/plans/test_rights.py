from datetime import timedelta

from tellspoon.clock import get_current_time
from tellspoon.users.models import Tier
from tests.device import build_plan_entry, generate_id, get_ids
from tests.responses import get_error


def add_entry(device, recipe, household=None):
    return device.change_plan(household, added=[build_plan_entry(recipe)])


def test_free_user_cannot_edit_a_plan(factory, device):
    response = add_entry(device, factory.create_recipe(device.user))

    assert get_error(response) == (403, "not_paid")


def test_plan_becomes_read_only_when_the_trial_ends(factory, create_device, time_machine):
    expires_at = get_current_time() + timedelta(days=14)
    device = create_device(factory.create_user(tier=Tier.TRIAL, tier_expires_at=expires_at))
    recipe = factory.create_recipe(device.user)
    add_entry(device, recipe)

    time_machine.move_to(expires_at)

    assert get_error(add_entry(device, recipe)) == (403, "not_paid")
    assert len(device.pull_page()["planEntries"]) == 1


def test_free_member_edits_both_plans_even_if_the_owner_lapsed(factory, device):
    household = factory.create_household(factory.create_lapsed_user(), device.user)
    recipe = factory.create_recipe(device.user, household)

    assert add_entry(device, recipe).status_code == 200
    assert add_entry(device, recipe, household).status_code == 200


def test_lapsed_owner_edits_neither_plan(factory, create_device):
    device = create_device(factory.create_lapsed_user())
    household = factory.create_household(device.user)
    recipe = factory.create_recipe(device.user, household)

    assert get_error(add_entry(device, recipe)) == (403, "not_paid")
    assert get_error(add_entry(device, recipe, household)) == (403, "not_paid")


def test_household_plan_rejects_a_personal_recipe(factory, device, shared_household):
    response = add_entry(device, factory.create_recipe(device.user), shared_household)

    assert get_error(response) == (403, "not_shared")


def test_personal_plan_rejects_a_recipe_of_a_friend(factory, paid_device):
    friend = factory.create_user(share_cookbook=True)
    factory.create_friendship(friend, paid_device.user)

    assert get_error(add_entry(paid_device, factory.create_recipe(friend))) == (403, "not_shared")


def test_mutation_cannot_reach_an_entry_of_another_scope(factory, device, paid_device):
    entry = factory.create_plan_entry(device.user, factory.create_recipe(device.user))

    response = paid_device.change_plan(removedIds=[entry.id])

    assert response.json == {"entries": []}
    assert get_ids(device.pull_page()["planEntries"]) == {str(entry.id)}


def test_replay_by_a_former_member_returns_no_entries(factory, device, shared_household):
    recipe = factory.create_recipe(device.user, shared_household)
    mutation = {"mutationId": generate_id(), "added": [build_plan_entry(recipe)]}
    device.change_plan(shared_household, **mutation)
    device.client.post("/household/leave")

    assert device.change_plan(shared_household, **mutation).json == {"entries": []}
