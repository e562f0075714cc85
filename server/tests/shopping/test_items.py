import pytest

from tests.concurrency import run_concurrently
from tests.device import build_shopping_item, generate_id
from tests.responses import get_error


def build_check(item_id, is_checked=True):
    return {"id": item_id, "isChecked": is_checked}


def test_free_user_adds_an_item_that_syncs(device):
    item = build_shopping_item(recipeId=generate_id(), recipeTitle="Pancakes")

    response = device.change_shopping_list(upserted=[item])

    expected = [item | {"householdId": None, "isChecked": False}]
    assert response.json["items"] == expected
    assert device.pull_page()["shoppingItems"] == expected


def test_two_members_adding_the_same_items_create_no_duplicates(
    device, paid_device, shared_household
):
    items = [build_shopping_item(), build_shopping_item(name="salt", quantity=None, unit=None)]

    run_concurrently(
        lambda sender: sender.change_shopping_list(shared_household, upserted=items),
        [device, paid_device],
    )

    stored_items = device.pull_page(shared_household)["shoppingItems"]
    assert sorted((item["name"], item["quantity"]) for item in stored_items) == [
        ("flour", 500),
        ("salt", None),
    ]


@pytest.mark.parametrize(
    ("quantity", "unit", "expected_is_checked"),
    [(500, "g", True), (250, "g", True), (750, "g", False), (1, "kg", False)],
)
def test_upsert_unchecks_an_item_only_if_its_quantity_increases_or_its_unit_changes(
    factory, device, quantity, unit, expected_is_checked
):
    item = factory.create_shopping_item(device.user, quantity=500, unit="g", is_checked=True)

    response = device.change_shopping_list(
        upserted=[build_shopping_item(id=item.id, quantity=quantity, unit=unit)]
    )

    [stored] = response.json["items"]
    assert (stored["quantity"], stored["isChecked"]) == (quantity, expected_is_checked)


def test_upsert_replaces_the_note(factory, device):
    item = factory.create_shopping_item(device.user, note="plain")

    response = device.change_shopping_list(upserted=[build_shopping_item(id=item.id, note="rye")])

    assert response.json["items"][0]["note"] == "rye"


def test_upsert_keeps_an_item_without_a_quantity_checked(factory, device):
    item = factory.create_shopping_item(device.user, is_checked=True)

    response = device.change_shopping_list(
        upserted=[build_shopping_item(id=item.id, quantity=None, unit=None)]
    )

    assert response.json["items"][0]["isChecked"] is True


def test_upsert_restores_a_removed_item_unchecked(factory, device):
    item = factory.create_shopping_item(device.user, is_checked=True)
    device.change_shopping_list(removedIds=[item.id])

    device.change_shopping_list(upserted=[build_shopping_item(id=item.id)])

    page = device.pull_page()
    assert [item["isChecked"] for item in page["shoppingItems"]] == [False]
    assert page["tombstones"] == []


def test_item_is_added_and_checked_in_one_mutation(device):
    item = build_shopping_item()

    response = device.change_shopping_list(upserted=[item], checked=[build_check(item["id"])])

    assert response.json["items"][0]["isChecked"] is True


def test_checking_a_removed_item_changes_nothing(factory, device):
    item = factory.create_shopping_item(device.user)
    device.change_shopping_list(removedIds=[item.id])

    response = device.change_shopping_list(checked=[build_check(item.id)])

    assert response.json == {"items": []}
    assert device.pull_page()["tombstones"] == [{"id": str(item.id), "recordType": "shopping_item"}]


def test_members_checking_different_items_do_not_overwrite_each_other(
    factory, device, paid_device, shared_household
):
    items_by_device = {
        sender: factory.create_shopping_item(device.user, shared_household)
        for sender in (device, paid_device)
    }

    run_concurrently(
        lambda sender: sender.change_shopping_list(
            shared_household, checked=[build_check(items_by_device[sender].id)]
        ),
        items_by_device,
    )

    items = device.pull_page(shared_household)["shoppingItems"]
    assert [item["isChecked"] for item in items] == [True, True]


def test_replay_does_not_restore_a_removed_item(device):
    item = build_shopping_item()
    addition = {"mutationId": generate_id(), "upserted": [item]}
    device.change_shopping_list(**addition)
    device.change_shopping_list(removedIds=[item["id"]])

    assert device.change_shopping_list(**addition).json == {"items": []}


def test_same_id_in_another_scope_is_another_item(factory, device, paid_device):
    item = factory.create_shopping_item(device.user, name="lemons")

    paid_device.change_shopping_list(upserted=[build_shopping_item(id=item.id, name="limes")])

    assert device.pull_page()["shoppingItems"][0]["name"] == "lemons"
    assert paid_device.pull_page()["shoppingItems"][0]["name"] == "limes"


def test_list_of_another_household_is_rejected(factory, device, paid_device):
    household = factory.create_household(paid_device.user)

    response = device.change_shopping_list(household, upserted=[build_shopping_item()])

    assert get_error(response) == (403, "not_shared")


def test_duplicate_ids_are_rejected_by_field(device):
    response = device.change_shopping_list(upserted=[build_shopping_item()] * 2)

    assert list(response.json["fields"]) == ["upserted"]


@pytest.mark.parametrize(
    ("field", "value"), [("weekStart", "2027-02-08"), ("isCleared", True), ("isEdited", True)]
)
def test_upsert_replaces_the_stored_field(device, field, value):
    item = build_shopping_item()
    device.change_shopping_list(upserted=[item])

    device.change_shopping_list(upserted=[item | {field: value}])

    assert device.pull_page()["shoppingItems"][0][field] == value
