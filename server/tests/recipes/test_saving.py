from datetime import datetime

import pytest

from tellspoon.clock import get_current_time
from tests.concurrency import run_concurrently
from tests.device import build_envelope, build_ingredient, build_recipe, build_step, generate_id
from tests.responses import get_error


def test_created_recipe_is_read_back_with_every_field(device):
    recipe_id, envelope = generate_id(), build_envelope()
    fields = build_recipe(
        title="Crêpes 🥞 煎饼",
        tags=['"quick", {easy}', "NULL"],
        ingredients=[
            build_ingredient(quantity=1 / 3, note="sifted"),
            build_ingredient(quantity=None, unit=None, name="salt"),
        ],
        steps=[build_step(text="Mix.", timerSeconds=None), build_step()],
    )

    result = device.save_recipe(recipe_id, envelope, **fields).json

    recipe = device.get_recipe(recipe_id).json
    assert result["recipe"] == recipe
    assert recipe == fields | {
        "id": recipe_id,
        "ownerId": str(device.user.id),
        "photoKey": None,
        "lastMutationId": envelope["mutationId"],
        "updatedAt": recipe["updatedAt"],
    }


def test_edit_replaces_the_rows_in_their_new_order(factory, device):
    recipe = factory.create_recipe(device.user)
    steps = [build_step(text=f"Step {number}") for number in range(30)]
    base = device.edit_recipe(recipe, steps=steps).json["lastMutationId"]

    response = device.save_recipe(
        recipe.id, build_envelope(base), steps=steps[:0:-1], ingredients=[]
    )

    assert response.json["recipe"]["steps"] == steps[:0:-1]
    assert response.json["recipe"]["ingredients"] == []


def test_edit_cannot_change_the_owner_scope_or_origin(factory, device, shared_household):
    recipe = factory.create_recipe(device.user)
    fixed_fields = {
        "ownerId": generate_id(),
        "householdId": shared_household.id,
        "source": "copied",
        "copiedFromId": generate_id(),
        "createdAt": "2020-01-01T00:00:00Z",
    }
    before = device.get_recipe(recipe.id).json

    after = device.edit_recipe(recipe, **fixed_fields).json["recipe"]

    assert [after[name] for name in fixed_fields] == [before[name] for name in fixed_fields]


def test_two_recipes_may_use_the_same_row_ids(device):
    ingredients = [build_ingredient()]
    device.create_recipe(ingredients=ingredients)

    response = device.create_recipe(ingredients=ingredients)

    assert response.json["recipe"]["ingredients"] == ingredients


def test_future_creation_time_is_clamped_to_now(device):
    recipe = device.create_recipe(createdAt="2999-01-01T00:00:00Z").json["recipe"]

    assert datetime.fromisoformat(recipe["createdAt"]) <= get_current_time()


def test_replay_changes_nothing_and_returns_the_current_recipe(device):
    recipe_id, creation = generate_id(), build_envelope()
    device.save_recipe(recipe_id, creation, title="First")
    device.save_recipe(recipe_id, build_envelope(creation["mutationId"]), title="Second")

    result = device.save_recipe(recipe_id, creation, title="First").json

    assert result["recipe"]["title"] == "Second"
    assert result["changedElsewhere"] is False


def test_concurrent_replays_count_one_dictation(device, create_device):
    recipe_id, envelope = generate_id(), build_envelope()

    responses = run_concurrently(
        lambda sender: sender.save_recipe(recipe_id, envelope, source="dictated"),
        [create_device(device.user) for _ in range(6)],
    )

    assert {response.status_code for response in responses} == {200}
    assert device.pull_page()["user"]["dictationCount"] == 1


def test_member_edits_a_household_recipe_of_another_member(
    factory, device, paid_device, shared_household
):
    recipe = factory.create_recipe(paid_device.user, shared_household)

    device.edit_recipe(recipe, title="Waffles")

    assert paid_device.get_recipe(recipe.id).json["title"] == "Waffles"


def test_member_cannot_edit_a_personal_recipe_by_naming_the_household(
    factory, device, paid_device, shared_household
):
    recipe = factory.create_recipe(paid_device.user)

    response = device.edit_recipe(recipe, householdId=shared_household.id)

    assert get_error(response) == (403, "not_shared")


def test_former_member_reads_their_household_recipe_but_cannot_change_it(
    factory, device, paid_device
):
    recipe = factory.create_recipe(device.user, factory.create_household(paid_device.user))

    assert device.get_recipe(recipe.id).status_code == 200
    assert get_error(device.edit_recipe(recipe)) == (403, "not_shared")


@pytest.mark.parametrize("household_exists", [True, False])
def test_recipe_cannot_be_created_in_another_household(
    factory, device, paid_device, household_exists
):
    household = factory.create_household(paid_device.user)

    response = device.create_recipe(householdId=household.id if household_exists else generate_id())

    assert get_error(response) == (403, "not_shared")


def test_unknown_recipe_is_not_found(device):
    assert get_error(device.get_recipe(generate_id())) == (404, "not_found")


def test_friend_reads_a_recipe_without_its_transcript(factory, device):
    owner = factory.create_user(share_cookbook=True)
    factory.create_friendship(owner, device.user)
    recipe = factory.create_recipe(owner, transcript="Private words")

    body = device.get_recipe(recipe.id).json

    assert (body["title"], body["transcript"]) == (recipe.title, None)
