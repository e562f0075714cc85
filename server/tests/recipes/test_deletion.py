from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tellspoon.recipes import tasks
from tellspoon.recipes.models import Ingredient, Recipe, RecipeConflict, Step
from tests.device import build_envelope, generate_id, get_ids
from tests.responses import get_error


@pytest.fixture
def recipe(factory, device):
    return factory.create_recipe(device.user)


def test_deleted_recipe_becomes_a_tombstone(device, recipe):
    device.delete_recipe(recipe)

    page = device.pull_page()
    assert page["recipes"] == []
    assert page["tombstones"] == [{"id": str(recipe.id), "recordType": "recipe"}]
    assert get_error(device.get_recipe(recipe.id)) == (404, "not_found")


def test_deleting_an_unknown_recipe_succeeds_and_changes_nothing(device):
    response = device.client.post(f"/recipes/{generate_id()}/delete", json=build_envelope())

    assert response.json["recipe"] is None
    assert device.pull_page()["cursor"] == 0


def test_deletion_removes_the_entries_from_every_plan(
    factory, device, paid_device, shared_household
):
    recipe, other_recipe = factory.create_recipes(device.user, 2, shared_household)
    factory.create_plan_entry(device.user, recipe, shared_household)
    other_entry = factory.create_plan_entry(device.user, other_recipe, shared_household)
    personal_entry = factory.create_plan_entry(paid_device.user, recipe)

    device.delete_recipe(recipe)

    assert get_ids(device.pull_page(shared_household)["planEntries"]) == {str(other_entry.id)}
    assert get_ids(paid_device.pull_page()["tombstones"]) == {str(personal_entry.id)}


def test_undo_returns_the_content_to_devices_that_saw_the_deletion(device, recipe):
    steps = device.edit_recipe(recipe).json["recipe"]["steps"]
    deletion = device.delete_recipe(recipe)
    cursor = device.pull_page()["cursor"]

    response = device.undo_deletion(recipe, deletion)

    assert response.json["changedElsewhere"] is False
    assert device.pull_page(cursor=cursor)["recipes"][0]["steps"] == steps
    assert device.pull_page()["tombstones"] == []


def test_replayed_deletion_does_not_revert_an_undo(device, recipe):
    envelope = build_envelope(recipe.last_mutation_id)
    device.undo_deletion(recipe, device.delete_recipe(recipe, envelope))

    assert device.delete_recipe(recipe, envelope).json["recipe"]["id"] == str(recipe.id)


def test_undo_keeps_a_version_that_was_restored_elsewhere(device, recipe):
    deletion = device.delete_recipe(recipe)
    device.edit_recipe(recipe, title="Theirs")

    result = device.undo_deletion(recipe, deletion).json

    assert (result["recipe"]["title"], result["changedElsewhere"]) == ("Theirs", True)


def test_edit_after_the_undo_of_an_unseen_version_reports_that_version(device, recipe):
    device.edit_recipe(recipe, title="Unseen")
    device.delete_recipe(recipe)
    own_deletion = build_envelope(recipe.last_mutation_id)
    undo = build_envelope(own_deletion["mutationId"])
    device.delete_recipe(recipe, own_deletion)
    device.client.post(f"/recipes/{recipe.id}/undo-delete", json=undo)

    response = device.save_recipe(recipe.id, build_envelope(undo["mutationId"]))

    assert response.json["superseded"]["title"] == "Unseen"


def test_purge_erases_the_content_and_keeps_the_tombstone(
    device, recipe, run_task_later, open_session
):
    device.edit_recipe(recipe)
    device.delete_recipe(recipe)

    run_task_later(tasks.purge_deleted_recipes, timedelta(days=31))

    with open_session() as session:
        row = session.get_one(Recipe, recipe.id)
        assert (row.title, row.transcript, row.tags) == ("", None, [])
        for model in (Ingredient, Step, RecipeConflict):
            assert session.scalar(select(func.count()).select_from(model)) == 0
    assert get_ids(device.pull_page()["tombstones"]) == {str(recipe.id)}


def test_purge_continues_past_one_batch(factory, device, run_task_later, open_session, monkeypatch):
    monkeypatch.setattr(tasks, "PURGE_BATCH_SIZE", 2)
    live_recipe, *deleted_recipes = factory.create_recipes(device.user, 6)
    for recipe in deleted_recipes:
        device.delete_recipe(recipe)

    run_task_later(tasks.purge_deleted_recipes, timedelta(days=31))

    with open_session() as session:
        assert session.scalars(select(Recipe.id).where(Recipe.title != "")).all() == [
            live_recipe.id
        ]


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 200), (31, 404)])
def test_undo_succeeds_until_the_purge(device, recipe, run_task_later, day_count, expected_status):
    deletion = device.delete_recipe(recipe)

    run_task_later(tasks.purge_deleted_recipes, timedelta(days=day_count))

    assert device.undo_deletion(recipe, deletion).status_code == expected_status


def test_edit_from_before_the_deletion_does_not_restore_a_purged_recipe(
    device, recipe, run_task_later
):
    device.delete_recipe(recipe)
    run_task_later(tasks.purge_deleted_recipes, timedelta(days=31))
    envelope = build_envelope(recipe.last_mutation_id, age=timedelta(days=40))

    result = device.save_recipe(recipe.id, envelope, title="Old edit").json

    assert (result["recipe"], result["superseded"]["title"]) == (None, "Old edit")


def test_edit_from_after_the_deletion_restores_a_purged_recipe(device, recipe, run_task_later):
    device.delete_recipe(recipe)
    run_task_later(tasks.purge_deleted_recipes, timedelta(days=31))

    assert device.edit_recipe(recipe, title="New edit").json["recipe"]["title"] == "New edit"
