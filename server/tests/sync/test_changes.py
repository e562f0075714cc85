from concurrent.futures import ThreadPoolExecutor

import pytest

from tellspoon.sync import service
from tests.device import build_shopping_item, get_ids
from tests.responses import get_error

RECORD_LISTS = ["recipes", "planEntries", "shoppingItems", "tombstones"]


@pytest.fixture(autouse=True)
def _use_small_pages(monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 3)


def pull_all_pages(device, cursor=0):
    pages = [device.pull_page(cursor=cursor)]
    while pages[-1]["hasMore"]:
        pages.append(device.pull_page(cursor=pages[-1]["cursor"]))
    return pages


def get_records(*pages):
    return [record for page in pages for name in RECORD_LISTS for record in page[name]]


def test_recipe_reaches_a_second_device(device, create_device):
    recipe = device.create_recipe().json["recipe"]

    assert create_device(device.user).pull_page()["recipes"] == [recipe]


def test_page_contains_only_the_changes_after_the_cursor(factory, device):
    edited_recipe, _ = factory.create_recipes(device.user, 2)
    cursor = device.pull_page()["cursor"]

    device.edit_recipe(edited_recipe)

    assert get_ids(get_records(device.pull_page(cursor=cursor))) == {str(edited_recipe.id)}


def test_page_without_changes_is_empty_and_keeps_the_cursor(factory, device):
    factory.create_recipe(device.user)
    cursor = device.pull_page()["cursor"]

    page = device.pull_page(cursor=cursor)

    assert (get_records(page), page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_pages_contain_each_record_of_every_type_once(factory, device):
    recipes = factory.create_recipes(device.user, 3)
    entries = [factory.create_plan_entry(device.user, recipes[1]) for _ in range(2)]
    items = [factory.create_shopping_item(device.user) for _ in range(3)]
    device.delete_recipe(recipes[0])

    pages = pull_all_pages(device)

    assert sorted(len(get_records(page)) for page in pages) == [2, 3, 3]
    assert get_ids(get_records(*pages)) == {str(row.id) for row in recipes + entries + items}


def test_mutation_larger_than_a_page_is_split_without_loss(device):
    items = [build_shopping_item() for _ in range(7)]
    device.change_shopping_list(upserted=items)

    assert get_ids(get_records(*pull_all_pages(device))) == get_ids(items)


def test_record_edited_between_pages_arrives_in_its_latest_version(factory, device):
    recipes = factory.create_recipes(device.user, 4)
    first_page = device.pull_page()
    device.edit_recipe(recipes[0], title="Waffles")

    later_records = get_records(*pull_all_pages(device, first_page["cursor"]))

    assert sorted(recipe["title"] for recipe in later_records) == ["Pancakes", "Waffles"]


def test_pulling_during_concurrent_writes_misses_no_record(paid_device, create_device):
    writers = [create_device(paid_device.user) for _ in range(30)]
    pages = pull_all_pages(paid_device)

    with ThreadPoolExecutor(6) as executor:
        writes = [executor.submit(writer.create_recipe) for writer in writers]
        while not all(write.done() for write in writes):
            pages += pull_all_pages(paid_device, pages[-1]["cursor"])
    pages += pull_all_pages(paid_device, pages[-1]["cursor"])

    assert get_ids(get_records(*pages)) == get_ids(
        write.result().json["recipe"] for write in writes
    )


def test_cursor_beyond_the_revision_resets_to_zero(factory, device):
    recipe = factory.create_recipe(device.user)

    assert get_ids(device.pull_page(cursor=10**30)["recipes"]) == {str(recipe.id)}


def test_scopes_have_separate_feeds(factory, device, shared_household):
    personal_recipe = factory.create_recipe(device.user)
    shared_recipe = factory.create_recipe(device.user, shared_household)

    assert get_ids(device.pull_page()["recipes"]) == {str(personal_recipe.id)}
    assert get_ids(device.pull_page(shared_household)["recipes"]) == {str(shared_recipe.id)}


def test_page_describes_the_caller_and_their_scopes(factory, device, paid_device, shared_household):
    factory.create_recipes(paid_device.user, 2, shared_household)

    page = device.pull_page()

    assert page["user"] == device.client.get("/me").json
    assert page["household"]["ownerId"] == str(paid_device.user.id)
    assert page["scopes"] == [
        {"id": str(device.user.id), "revision": 0},
        {"id": str(shared_household.id), "revision": 2},
    ]


def test_former_member_loses_the_household_scope(device, shared_household):
    device.client.post("/household/leave")

    assert get_ids(device.pull_page()["scopes"]) == {str(device.user.id)}
    assert get_error(device.get_changes(shared_household)) == (403, "not_shared")


def test_feed_of_a_friend_is_rejected_even_with_sharing_on(factory, device):
    friend = factory.create_user(share_cookbook=True)
    factory.create_friendship(friend, device.user)

    assert get_error(device.get_changes(friend)) == (403, "not_shared")


@pytest.mark.parametrize("cursor", [-1, "abc"])
def test_invalid_cursor_is_rejected_by_field(device, cursor):
    assert list(device.get_changes(cursor=cursor).json["fields"]) == ["cursor"]
