import pytest


@pytest.fixture
def owner(factory):
    return factory.create_paid_user(handle="owner")


@pytest.fixture
def member(factory):
    return factory.create_user(handle="member")


@pytest.fixture
def household(factory, owner, member):
    return factory.create_household(owner, member, invite_code="ACDE3467")
