import pytest

from tellspoon.database import Base
from tests.images import find_photo_files
from tests.responses import get_error


@pytest.fixture
def owner(factory):
    return factory.create_paid_user()


@pytest.fixture
def member(factory):
    return factory.create_user(handle="departing")


@pytest.fixture
def household(factory, owner, member):
    return factory.create_household(owner, member)


@pytest.fixture
def create_records(factory):
    """Return a function that gives a user a record of each synced type in one scope."""

    def create_records(user, household=None):
        photo_key = factory.create_photo(user)
        recipe = factory.create_recipe(
            user, household, transcript="A private story", photo_key=photo_key
        )
        plan_entry = factory.create_plan_entry(user, recipe, household)
        return [recipe, plan_entry, factory.create_shopping_item(user, household)]

    return create_records


@pytest.fixture
def load_all_rows(open_session):
    def load_all_rows():
        with open_session() as session:
            tables = Base.metadata.sorted_tables
            return [tuple(row) for table in tables for row in session.execute(table.select())]

    return load_all_rows


def test_deleting_the_only_user_leaves_no_row(
    factory, owner, sign_in, create_records, load_all_rows, inbox
):
    create_records(owner)
    create_records(owner, factory.create_household(owner))
    client = sign_in(owner)
    client.post("/auth/code", json={"email": owner.email})

    client.delete("/me")

    assert load_all_rows() == []


def test_deleting_a_member_leaves_none_of_their_data(
    factory, household, owner, member, sign_in, create_records, load_all_rows
):
    factory.create_friendship(owner, member)
    create_records(member, household)

    sign_in(member).delete("/me")

    dump = repr(load_all_rows())
    assert str(owner.id) in dump
    assert [text for text in (str(member.id), "departing", "A private story") if text in dump] == []


@pytest.mark.parametrize("has_left", [False, True], ids=["member", "former member"])
def test_household_receives_tombstones(
    household, owner, member, sign_in, create_device, create_records, has_left
):
    records = create_records(member, household)
    if has_left:
        sign_in(member).post("/household/leave")
    cursor = create_device(owner).pull_page(household)["cursor"]

    sign_in(member).delete("/me")

    tombstones = create_device(owner).pull_page(household, cursor)["tombstones"]
    assert {row["id"] for row in tombstones} == {str(record.id) for record in records}


def test_photo_is_removed_from_another_members_recipe(
    factory, household, owner, member, sign_in, create_device
):
    factory.create_recipe(owner, household, photo_key=factory.create_photo(member))
    cursor = create_device(owner).pull_page(household)["cursor"]

    sign_in(member).delete("/me")

    recipes = create_device(owner).pull_page(household, cursor)["recipes"]
    assert [recipe["photoKey"] for recipe in recipes] == [None]


def test_only_the_users_photo_files_are_deleted(factory, owner, member, sign_in, settings):
    deleted_key, kept_key = factory.create_photo(member), factory.create_photo(owner)

    sign_in(member).delete("/me")

    assert not find_photo_files(settings, deleted_key)
    assert find_photo_files(settings, kept_key)


def test_every_session_is_revoked(member, sign_in):
    phone, tablet = sign_in(member), sign_in(member)

    phone.delete("/me")

    assert tablet.get("/friends").status_code == 401


def test_owner_of_a_household_with_members_must_transfer_first(factory, household, owner, sign_in):
    client = sign_in(owner)
    photo_key = factory.create_photo(owner)

    assert get_error(client.delete("/me")) == (409, "owner_must_transfer")
    assert client.get(f"/photos/{photo_key}", buffered=True).status_code == 200
