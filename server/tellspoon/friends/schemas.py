from uuid import UUID

from tellspoon.schemas import Schema
from tellspoon.users.schemas import Handle, Profile


class Friend(Profile):
    share_cookbook: bool


class FriendList(Schema):
    friends: list[Friend]
    incoming: list[Profile]
    outgoing: list[Profile]


class HandleQuery(Schema):
    handle: Handle


class HandleSearchResult(Schema):
    user: Profile | None


class FriendRequest(Schema):
    handle: Handle


class FriendCookbookQuery(Schema):
    cursor: UUID | None = None
