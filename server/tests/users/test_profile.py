import pytest

from tests.concurrency import run_concurrently
from tests.responses import get_error


@pytest.fixture
def user_client(factory, sign_in):
    return sign_in(factory.create_user(handle="ada", display_name="Ada"))


def test_profile_is_saved_trimmed_and_with_a_lower_case_handle(user_client):
    user_client.patch("/me", json={"handle": " @Ada_99 ", "displayName": " Ada Núñez "})

    user = user_client.get("/me").json
    assert (user["handle"], user["displayName"]) == ("ada_99", "Ada Núñez")


def test_omitted_and_null_fields_keep_their_values(user_client):
    user = user_client.patch("/me", json={"shareCookbook": True, "handle": None}).json

    assert (user["handle"], user["displayName"], user["shareCookbook"]) == ("ada", "Ada", True)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("handle", "ab"),
        ("handle", "a" * 21),
        ("handle", "ada cook"),
        ("handle", "josé"),
        ("handle", 123),
        ("displayName", " "),
        ("displayName", "a" * 61),
        ("displayName", "a\x00"),
    ],
)
def test_invalid_value_is_rejected_by_field(user_client, field, value):
    response = user_client.patch("/me", json={field: value})

    assert get_error(response) == (422, "invalid_request")
    assert list(response.json["fields"]) == [field]


def test_handle_of_another_user_is_rejected_in_any_case(factory, user_client):
    factory.create_user(handle="ben")

    assert get_error(user_client.patch("/me", json={"handle": "BEN"})) == (409, "handle_taken")


def test_concurrent_claims_give_a_handle_to_one_user(factory, sign_in):
    clients = [sign_in(factory.create_user()) for _ in range(3)]

    responses = run_concurrently(
        lambda client: client.patch("/me", json={"handle": "chef"}), clients
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_client_cannot_change_its_tier_or_quota(factory, sign_in):
    client = sign_in(factory.create_user(dictation_count=20))
    changes = {"tier": "pro", "tierExpiresAt": "2999-01-01T00:00:00Z", "dictationCount": 0}

    user = client.patch("/me", json=changes).json

    assert (user["tier"], user["dictationCount"]) == ("free", 20)
