"""Each scenario prepares `row_count` rows, and returns a function that sends one request."""

import pytest
from sqlalchemy import event

from tests.device import build_ingredient, build_plan_entry, build_shopping_item, build_step


def prepare_recipe_creation(factory, device, household, row_count):
    ingredients = [build_ingredient(quantity=index % 2 or None) for index in range(row_count)]
    steps = [build_step(timerSeconds=index % 2 or None) for index in range(row_count)]
    return lambda: device.create_recipe(ingredients=ingredients, steps=steps)


def prepare_recipe_deletion(factory, device, household, row_count):
    recipe = factory.create_recipe(device.user)
    for _ in range(row_count):
        factory.create_plan_entry(device.user, recipe)
    return lambda: device.delete_recipe(recipe)


def prepare_plan_mutation(factory, device, household, row_count):
    recipes = factory.create_recipes(device.user, row_count)
    moved, removed = ([build_plan_entry(recipe) for recipe in recipes] for _ in range(2))
    device.change_plan(added=[*moved, *(entry | {"date": "2027-02-11"} for entry in removed)])
    added = [build_plan_entry(recipe, date="2027-02-12") for recipe in recipes]
    removed_ids = [entry["id"] for entry in removed]
    return lambda: device.change_plan(added=added, moved=moved, removedIds=removed_ids)


def prepare_shopping_mutation(factory, device, household, row_count):
    items = [build_shopping_item(quantity=index % 2 or None) for index in range(row_count)]
    checked = [{"id": item["id"], "isChecked": True} for item in items]
    removed_ids = [factory.create_shopping_item(device.user).id for _ in range(row_count)]
    return lambda: device.change_shopping_list(
        upserted=items, checked=checked, removedIds=removed_ids
    )


def fill_household(factory, device, household, row_count):
    for recipe in factory.create_recipes(device.user, row_count, household):
        device.edit_recipe(recipe)
        factory.create_plan_entry(device.user, recipe, household)
        factory.create_shopping_item(device.user, household)


def prepare_pull(factory, device, household, row_count):
    fill_household(factory, device, household, row_count)
    return lambda: device.get_changes(household)


def prepare_household_deletion(factory, device, household, row_count):
    fill_household(factory, device, household, row_count)
    return lambda: device.client.delete("/household")


def add_members(factory, device, household, row_count):
    """Add members who each own a household recipe and have planned one by the user of `device`."""
    recipe = factory.create_recipe(device.user, household)
    for _ in range(row_count):
        member = factory.create_user()
        factory.create_membership(member, household)
        factory.create_token(member)
        factory.create_recipe(member, household)
        factory.create_plan_entry(member, recipe)
    return recipe


def prepare_member_list(factory, device, household, row_count):
    add_members(factory, device, household, row_count)
    return lambda: device.client.get("/household")


def prepare_household_deletion_with_members(factory, device, household, row_count):
    add_members(factory, device, household, row_count)
    return lambda: device.client.delete("/household")


def prepare_deletion_from_members_plans(factory, device, household, row_count):
    recipe = add_members(factory, device, household, row_count)
    return lambda: device.delete_recipe(recipe)


def prepare_undo_in_members_plans(factory, device, household, row_count):
    recipe = add_members(factory, device, household, row_count)
    deletion = device.delete_recipe(recipe)
    return lambda: device.undo_deletion(recipe, deletion)


def prepare_member_removal(factory, device, household, row_count):
    member = factory.create_user()
    factory.create_membership(member, household)
    for recipe in factory.create_recipes(device.user, row_count, household):
        factory.create_plan_entry(member, recipe)
    return lambda: device.client.delete(f"/household/members/{member.id}")


def add_friends(factory, device, row_count):
    for _ in range(row_count):
        friend = factory.create_user()
        factory.create_token(friend)
        factory.create_friendship(friend, device.user)


def prepare_friend_list(factory, device, household, row_count):
    add_friends(factory, device, row_count)
    return lambda: device.client.get("/friends")


def prepare_friend_cookbook(factory, device, household, row_count):
    friend = factory.create_user(share_cookbook=True)
    factory.create_friendship(friend, device.user)
    factory.create_recipes(friend, row_count)
    return lambda: device.client.get(f"/friends/{friend.id}/recipes")


def prepare_account_update(factory, device, household, row_count):
    add_friends(factory, device, row_count)
    return lambda: device.client.patch("/me", json={"shareCookbook": True})


def prepare_account_deletion(factory, device, household, row_count):
    add_friends(factory, device, row_count)
    fill_household(factory, device, household, row_count)
    return lambda: device.client.delete("/me")


def count_statements(engine, send_request):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        assert send_request().status_code < 300
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize(
    "prepare_request",
    [
        prepare_recipe_creation,
        prepare_recipe_deletion,
        prepare_plan_mutation,
        prepare_shopping_mutation,
        prepare_pull,
        prepare_household_deletion,
        prepare_member_list,
        prepare_household_deletion_with_members,
        prepare_deletion_from_members_plans,
        prepare_undo_in_members_plans,
        prepare_member_removal,
        prepare_friend_list,
        prepare_friend_cookbook,
        prepare_account_update,
        prepare_account_deletion,
    ],
)
def test_statement_count_does_not_grow_with_the_row_count(
    app, factory, create_device, prepare_request
):
    def measure_statement_count(row_count):
        device = create_device(factory.create_paid_user())
        household = factory.create_household(device.user)
        send_request = prepare_request(factory, device, household, row_count)
        return count_statements(app.extensions["database"], send_request)

    assert measure_statement_count(6) == measure_statement_count(1)
