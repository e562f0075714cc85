"""Who receives the change event after an account, friend or household operation."""

from unittest.mock import Mock

import pytest
from sqlalchemy import select

from tellspoon.auth.models import AuthSession
from tellspoon.friends.models import FriendshipStatus
from tellspoon.users.models import User

HANDLES = ["owner", "member", "friend", "requester", "stranger"]
HOUSEHOLD = {"owner", "member"}
CONTACTS = {"friend", "requester"}


@pytest.fixture
def users(factory):
    users = {handle: factory.create_paid_user(handle=handle) for handle in HANDLES}
    for user in users.values():
        factory.create_token(user)
    factory.create_household(users["owner"], users["member"], invite_code="ACDE3467")
    factory.create_friendship(users["friend"], users["owner"])
    factory.create_friendship(users["requester"], users["owner"], FriendshipStatus.PENDING)
    return users


@pytest.mark.parametrize(
    ("caller", "request_line", "body", "expected_handles"),
    [
        ("owner", "PATCH /me", {"shareCookbook": True}, HOUSEHOLD | CONTACTS),
        ("friend", "DELETE /me", None, {"friend", "owner"}),
        ("member", "DELETE /me", None, HOUSEHOLD),
        ("stranger", "POST /friends/requests", {"handle": "owner"}, {"stranger", "owner"}),
        ("owner", "POST /friends/requests/{requester.id}/accept", None, {"owner", "requester"}),
        ("owner", "POST /friends/requests/{requester.id}/decline", None, {"owner"}),
        ("requester", "DELETE /friends/requests/{owner.id}", None, {"owner", "requester"}),
        ("owner", "DELETE /friends/{friend.id}", None, {"owner", "friend"}),
        ("stranger", "POST /household", {"name": "Flat"}, {"stranger"}),
        ("stranger", "POST /household/join", {"inviteCode": "ACDE3467"}, HOUSEHOLD | {"stranger"}),
        ("owner", "PATCH /household", {"name": "Flat"}, HOUSEHOLD),
        ("owner", "POST /household/invite-code", None, HOUSEHOLD),
        ("member", "POST /household/leave", None, HOUSEHOLD),
        ("owner", "DELETE /household/members/{member.id}", None, HOUSEHOLD),
        ("owner", "DELETE /household", None, HOUSEHOLD),
        pytest.param("owner", "DELETE /me", None, set(), id="rejected request"),
    ],
)
def test_operation_notifies_exactly_the_affected_users(
    app, users, sign_in, open_session, monkeypatch, caller, request_line, body, expected_handles
):
    client = sign_in(users[caller])
    with open_session() as session:
        rows = session.execute(select(AuthSession.id, User.handle).join(User))
        handles_by_room = {str(session_id): handle for session_id, handle in rows}
    socketio = Mock()
    monkeypatch.setitem(app.extensions, "socketio", socketio)
    method, path = request_line.format(**users).split()

    client.open(path, method=method, json=body)

    rooms = [room for call in socketio.method_calls for room in call.kwargs["to"]]
    assert {handles_by_room[room] for room in rooms} == expected_handles
