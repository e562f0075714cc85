import pytest

from tellspoon.friends.models import FriendshipStatus
from tests.concurrency import run_concurrently
from tests.responses import get_error


@pytest.fixture
def ada(factory):
    return factory.create_user(handle="ada", display_name="Ada")


@pytest.fixture
def ben(factory):
    return factory.create_user(handle="ben_cook", display_name="Ben")


@pytest.fixture
def rate_limited_user(ada, sign_in):
    client = sign_in(ada)
    for _ in range(20):
        client.get("/friends/search?handle=nobody")
    return ada


@pytest.fixture
def send_request(sign_in):
    return lambda user, handle: sign_in(user).post("/friends/requests", json={"handle": handle})


@pytest.fixture
def get_handles(sign_in):
    """Return the non-empty groups of a user's friend list, as handles."""

    def get_handles(user):
        groups = sign_in(user).get("/friends").json
        return {name: [row["handle"] for row in rows] for name, rows in groups.items() if rows}

    return get_handles


@pytest.mark.parametrize("handle", ["ben_cook", " @Ben_Cook "])
def test_search_returns_only_the_public_profile(ada, ben, sign_in, handle):
    response = sign_in(ada).get("/friends/search", query_string={"handle": handle})

    profile = {"id": str(ben.id), "handle": "ben_cook", "displayName": "Ben"}
    assert response.json == {"user": profile}


@pytest.mark.parametrize("handle", ["ben", "cook", "ben_coo_"])
def test_search_matches_whole_handles_only(ada, ben, sign_in, handle):
    assert sign_in(ada).get(f"/friends/search?handle={handle}").json["user"] is None


def test_21st_search_in_a_minute_is_rejected(rate_limited_user, sign_in):
    response = sign_in(rate_limited_user).get("/friends/search?handle=nobody")

    assert get_error(response) == (429, "rate_limited")


def test_requests_share_the_rate_limit_of_searches(rate_limited_user, ben, send_request):
    assert send_request(rate_limited_user, ben.handle).status_code == 429


def test_rate_limit_does_not_affect_other_users(rate_limited_user, ben, send_request):
    assert send_request(ben, rate_limited_user.handle).status_code == 200


def test_request_is_listed_for_both_users(ada, ben, send_request, get_handles):
    send_request(ada, ben.handle)

    assert get_handles(ada) == {"outgoing": ["ben_cook"]}
    assert get_handles(ben) == {"incoming": ["ada"]}


@pytest.mark.parametrize(
    ("handle", "expected_error"), [("nobody", (404, "not_found")), ("ada", (409, "self_request"))]
)
def test_request_needs_another_users_handle(ada, send_request, handle, expected_error):
    assert get_error(send_request(ada, handle)) == expected_error


def test_request_needs_the_senders_profile(ben, factory, send_request):
    response = send_request(factory.create_user(handle=None), ben.handle)

    assert get_error(response) == (409, "profile_incomplete")


@pytest.mark.parametrize(
    ("status", "expected_reason"),
    [
        (FriendshipStatus.PENDING, "duplicate_request"),
        (FriendshipStatus.DECLINED, "duplicate_request"),
        (FriendshipStatus.ACCEPTED, "already_friends"),
    ],
)
def test_second_request_is_rejected(ada, ben, factory, send_request, status, expected_reason):
    factory.create_friendship(ada, ben, status)

    assert get_error(send_request(ada, ben.handle)) == (409, expected_reason)


def test_accepting_makes_both_users_friends(ada, ben, sign_in, send_request, get_handles):
    send_request(ada, ben.handle)

    sign_in(ben).post(f"/friends/requests/{ada.id}/accept")

    assert get_handles(ada) == {"friends": ["ben_cook"]}
    assert get_handles(ben) == {"friends": ["ada"]}


def test_requester_cannot_accept_their_own_request(ada, ben, sign_in, send_request):
    send_request(ada, ben.handle)

    assert sign_in(ada).post(f"/friends/requests/{ben.id}/accept").status_code == 404


def test_mutual_requests_become_a_friendship(ada, ben, send_request, get_handles):
    run_concurrently(lambda pair: send_request(*pair), [(ada, ben.handle), (ben, ada.handle)])

    assert get_handles(ada) == {"friends": ["ben_cook"]}


def test_cancelling_removes_the_request_for_both(ada, ben, sign_in, send_request, get_handles):
    send_request(ada, ben.handle)

    sign_in(ada).delete(f"/friends/requests/{ben.id}")

    assert (get_handles(ada), get_handles(ben)) == ({}, {})


def test_declining_is_invisible_to_the_requester(ada, ben, sign_in, send_request, get_handles):
    send_request(ada, ben.handle)

    sign_in(ben).post(f"/friends/requests/{ada.id}/decline")

    assert get_handles(ada) == {"outgoing": ["ben_cook"]}
    assert get_handles(ben) == {}


def test_cancelling_and_resending_keeps_the_requester_blocked(
    ada, ben, factory, sign_in, send_request, get_handles
):
    factory.create_friendship(ada, ben, FriendshipStatus.DECLINED)

    cancelled = sign_in(ada).delete(f"/friends/requests/{ben.id}")
    resent = send_request(ada, ben.handle)

    assert (len(cancelled.json["outgoing"]), len(resent.json["outgoing"])) == (0, 1)
    assert get_handles(ben) == {}


def test_request_to_a_declined_requester_creates_a_friendship(
    ada, ben, factory, send_request, get_handles
):
    factory.create_friendship(ada, ben, FriendshipStatus.DECLINED)

    send_request(ben, ada.handle)

    assert get_handles(ada) == {"friends": ["ben_cook"]}


def test_request_to_a_declined_requester_is_pending_if_they_cancelled_theirs(
    ada, ben, factory, sign_in, send_request, get_handles
):
    factory.create_friendship(ada, ben, FriendshipStatus.DECLINED)
    sign_in(ada).delete(f"/friends/requests/{ben.id}")

    send_request(ben, ada.handle)

    assert get_handles(ada) == {"incoming": ["ben_cook"]}


def test_removing_a_friend_ends_the_friendship_for_both(ada, ben, factory, sign_in, get_handles):
    factory.create_friendship(ada, ben)

    sign_in(ben).delete(f"/friends/{ada.id}")

    assert (get_handles(ada), get_handles(ben)) == ({}, {})


def test_request_that_races_the_addressees_deletion_is_not_listed(ada, ben, sign_in, get_handles):
    ada_client, ben_client = sign_in(ada), sign_in(ben)
    requests = [
        lambda: ada_client.post("/friends/requests", json={"handle": ben.handle}),
        lambda: ben_client.delete("/me"),
    ]

    status_codes = run_concurrently(lambda send_request: send_request().status_code, requests)

    assert status_codes in ([200, 204], [404, 204])
    assert get_handles(ada) == {}
