"""One owner's data, and a user in each possible relation to that owner."""

from enum import StrEnum, auto
from functools import cached_property
from uuid import uuid4

from tellspoon.friends.models import FriendshipStatus

# Appears in every recipe and shopping item of the owner.
PRIVATE_TEXT = "Saffron"


class Role(StrEnum):
    OWNER = auto()
    MEMBER = auto()
    FORMER_MEMBER = auto()
    FRIEND_SHARING_ON = auto()
    FRIEND_SHARING_OFF = auto()
    PENDING_FRIEND = auto()
    STRANGER = auto()
    ANONYMOUS = auto()


class Scenario:
    """Every user is paid, so that only the relation decides. Records are created on first use."""

    def __init__(self, factory, sign_in, role):
        self._factory = factory
        self._sign_in = sign_in
        self.owner = factory.create_paid_user(share_cookbook=role != Role.FRIEND_SHARING_OFF)
        self.member = factory.create_paid_user()
        self.pending_friend = factory.create_paid_user()
        factory.create_friendship(self.pending_friend, self.owner, FriendshipStatus.PENDING)
        self.household = factory.create_household(self.owner, self.member)
        self.caller = self._create_caller(role)

    @cached_property
    def personal_recipe(self):
        return self._create_recipe(None)

    @cached_property
    def household_recipe(self):
        return self._create_recipe(self.household)

    def build_plan_removal(self, household):
        recipe = self.household_recipe if household else self.personal_recipe
        entry = self._factory.create_plan_entry(self.owner, recipe, household)
        return _build_removal(entry) | {"added": [], "moved": []}

    def build_shopping_removal(self, household):
        item = self._factory.create_shopping_item(self.owner, household, name=PRIVATE_TEXT)
        return _build_removal(item) | {"upserted": [], "checked": []}

    def _create_recipe(self, household):
        photo_key = self._factory.create_photo(self.owner)
        return self._factory.create_recipe(
            self.owner, household, title=PRIVATE_TEXT, photo_key=photo_key
        )

    def _create_caller(self, role):
        existing_users = {
            Role.OWNER: self.owner,
            Role.MEMBER: self.member,
            Role.PENDING_FRIEND: self.pending_friend,
            Role.ANONYMOUS: None,
        }
        if role in existing_users:
            return existing_users[role]

        user = self._factory.create_paid_user()
        if role in (Role.FRIEND_SHARING_ON, Role.FRIEND_SHARING_OFF):
            self._factory.create_friendship(user, self.owner)
        if role == Role.FORMER_MEMBER:
            client = self._sign_in(user)
            client.post("/household/join", json={"inviteCode": self.household.invite_code})
            assert client.post("/household/leave").status_code == 204
        return user


def _build_removal(record):
    return {"mutationId": uuid4(), "householdId": record.household_id, "removedIds": [record.id]}
