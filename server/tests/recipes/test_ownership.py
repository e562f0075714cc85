from concurrent.futures import ThreadPoolExecutor
from threading import Event

from sqlalchemy import select

from tellspoon.households.models import Household
from tellspoon.recipes import ownership
from tellspoon.scopes import lock_scopes
from tellspoon.users.models import User
from tests.concurrency import run_concurrently
from tests.device import get_ids
from tests.responses import get_error


def test_household_deletion_syncs_recipes_to_a_former_member_above_the_quota(
    factory, device, paid_device
):
    factory.create_recipes(device.user, 20)
    recipes = factory.create_recipes(device.user, 2, factory.create_household(paid_device.user))
    cursor = device.pull_page()["cursor"]

    paid_device.client.delete("/household")

    returned_recipes = device.pull_page(cursor=cursor)["recipes"]
    assert get_ids(returned_recipes) == {str(recipe.id) for recipe in recipes}
    assert {recipe["householdId"] for recipe in returned_recipes} == {None}


def test_pending_edit_applies_without_a_conflict_after_the_recipe_returns(
    factory, device, paid_device, shared_household
):
    recipe = factory.create_recipe(device.user, shared_household)
    paid_device.client.delete("/household")

    result = device.edit_recipe(recipe, householdId=shared_household.id, title="Waffles").json

    assert (result["recipe"]["title"], result["changedElsewhere"]) == ("Waffles", False)


def test_household_deletion_keeps_only_own_recipes_in_a_personal_plan(
    factory, device, paid_device, shared_household
):
    own_entry, foreign_entry = (
        factory.create_plan_entry(device.user, factory.create_recipe(owner, shared_household))
        for owner in (device.user, paid_device.user)
    )

    paid_device.client.delete("/household")

    page = device.pull_page()
    assert get_ids(page["planEntries"]) == {str(own_entry.id)}
    assert get_ids(page["tombstones"]) == {str(foreign_entry.id)}


def test_leaving_removes_household_recipes_from_the_personal_plan_only(
    factory, device, paid_device, shared_household
):
    recipe = factory.create_recipe(device.user, shared_household)
    personal_entry = factory.create_plan_entry(device.user, recipe)
    shared_entry = factory.create_plan_entry(device.user, recipe, shared_household)

    device.client.post("/household/leave")

    assert get_ids(device.pull_page()["tombstones"]) == {str(personal_entry.id)}
    assert get_ids(paid_device.pull_page(shared_household)["planEntries"]) == {str(shared_entry.id)}


def test_account_deletion_leaves_tombstones_in_a_former_household(factory, device, paid_device):
    household = factory.create_household(paid_device.user)
    recipe = factory.create_recipe(device.user, household)
    other_recipe = factory.create_recipe(paid_device.user, household)
    records = [
        recipe,
        factory.create_plan_entry(paid_device.user, recipe, household),
        factory.create_plan_entry(device.user, other_recipe, household),
        factory.create_shopping_item(device.user, household),
    ]
    cursor = paid_device.pull_page(household)["cursor"]

    device.client.delete("/me")

    tombstones = paid_device.pull_page(household, cursor)["tombstones"]
    assert get_ids(tombstones) == {str(record.id) for record in records}


def test_pending_edit_does_not_restore_the_recipe_of_a_deleted_account(
    factory, device, paid_device, shared_household
):
    recipe = factory.create_recipe(device.user, shared_household)
    device.client.delete("/me")

    response = paid_device.edit_recipe(recipe, householdId=shared_household.id)

    assert get_error(response) == (404, "not_found")


def test_household_deletion_loses_no_concurrently_saved_recipe(
    device, paid_device, shared_household
):
    def create_recipe():
        return device.create_recipe(householdId=shared_household.id)

    *creations, deletion = run_concurrently(
        lambda send_request: send_request(),
        [*[create_recipe] * 7, lambda: paid_device.client.delete("/household")],
    )

    saved = [response.json["recipe"] for response in creations if response.status_code != 403]
    assert deletion.status_code == 204
    assert get_ids(device.pull_page()["recipes"]) == get_ids(saved)


def test_account_deletion_keeps_the_lock_order_if_the_user_joins_meanwhile(
    factory, device, paid_device, open_session, monkeypatch
):
    household_locked, user_locked = Event(), Event()

    def join_then_lock_in_order():
        household = factory.create_household(paid_device.user, device.user)
        with open_session() as session:
            session.get(Household, household.id, with_for_update=True)
            household_locked.set()
            user_locked.wait(timeout=10)
            lock_scopes(household_ids=[household.id])

    def lock_after_the_join(**scope_ids):
        monkeypatch.undo()
        futures.append(executor.submit(join_then_lock_in_order))
        household_locked.wait(timeout=10)
        lock_scopes(**scope_ids)
        user_locked.set()

    futures = []
    monkeypatch.setattr(ownership, "lock_scopes", lock_after_the_join)

    with ThreadPoolExecutor(1) as executor:
        response = device.client.delete("/me")

    assert (response.status_code, futures[0].exception()) == (204, None)


def test_account_deletion_locks_the_owner_of_a_returned_recipe_that_has_the_users_photo(
    factory, device, paid_device, open_session
):
    factory.create_recipe(paid_device.user, photo_key=factory.create_photo(device.user))

    with open_session():
        ownership.lock_user_records(device.user.id)
        with open_session() as session:
            unlocked_ids = session.scalars(select(User.id).with_for_update(skip_locked=True)).all()

    assert unlocked_ids == []
