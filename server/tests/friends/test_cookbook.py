import pytest

from tellspoon.clock import get_current_time
from tests.responses import get_error


@pytest.fixture
def owner(factory):
    return factory.create_paid_user(share_cookbook=True)


@pytest.fixture
def friend(factory, owner):
    friend = factory.create_user()
    factory.create_friendship(friend, owner)
    return friend


def test_cookbook_contains_only_live_personal_recipes(factory, owner, friend, sign_in):
    factory.create_recipe(owner, title="Personal")
    factory.create_recipe(owner, title="Deleted", deleted_at=get_current_time())
    factory.create_recipe(owner, factory.create_household(owner), title="Household")

    page = sign_in(friend).get(f"/friends/{owner.id}/recipes").json

    assert [recipe["title"] for recipe in page["recipes"]] == ["Personal"]


def test_cookbook_omits_transcripts(factory, owner, friend, sign_in):
    factory.create_recipe(owner, transcript="Two cups flour")

    page = sign_in(friend).get(f"/friends/{owner.id}/recipes").json

    assert page["recipes"][0]["transcript"] is None


def test_pages_contain_every_recipe_once_newest_first(factory, owner, friend, sign_in):
    recipes = factory.create_recipes(owner, 70)
    client = sign_in(friend)

    pages = [client.get(f"/friends/{owner.id}/recipes").json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get(f"/friends/{owner.id}/recipes?cursor={cursor}").json)

    recipe_ids = [recipe["id"] for page in pages for recipe in page["recipes"]]
    assert len(pages) > 1
    assert recipe_ids == [str(recipe.id) for recipe in reversed(recipes)]


def test_turning_sharing_off_hides_the_cookbook(owner, friend, sign_in):
    sign_in(owner).patch("/me", json={"shareCookbook": False})

    assert get_error(sign_in(friend).get(f"/friends/{owner.id}/recipes")) == (403, "not_shared")


def test_removing_the_friend_hides_the_cookbook(owner, friend, sign_in):
    sign_in(owner).delete(f"/friends/{friend.id}")

    assert get_error(sign_in(friend).get(f"/friends/{owner.id}/recipes")) == (403, "not_shared")
