import pytest

from tests.device import build_envelope, build_ingredient, build_step, generate_id
from tests.responses import get_error


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"title": "   "}, "title"),
        ({"title": "a" * 121}, "title"),
        ({"title": "a\x00b"}, "title"),
        ({"title": "a\ud83e"}, "title"),
        ({"servings": 0}, "servings"),
        ({"servings": 100}, "servings"),
        ({"servings": True}, "servings"),
        ({"prepMin": 2**63}, "prepMin"),
        ({"cookMin": -1}, "cookMin"),
        ({"tags": list("abcdefghijk")}, "tags"),
        ({"tags": ["a" * 25]}, "tags.0"),
        ({"transcript": "a" * 20_001}, "transcript"),
        ({"transcript": "\udc00"}, "transcript"),
        ({"language": "not a tag"}, "language"),
        ({"source": "scraped"}, "source"),
        ({"ingredients": [build_ingredient() for _ in range(201)]}, "ingredients"),
        ({"ingredients": [build_ingredient()] * 2}, "ingredients"),
        ({"ingredients": [build_ingredient(name="")]}, "ingredients.0.name"),
        ({"ingredients": [build_ingredient(quantity=-1)]}, "ingredients.0.quantity"),
        ({"ingredients": [build_ingredient(quantity=float("nan"))]}, "ingredients.0.quantity"),
        ({"ingredients": [build_ingredient(quantity=10**400)]}, "ingredients.0.quantity"),
        ({"steps": [build_step() for _ in range(201)]}, "steps"),
        ({"steps": [build_step(), build_step(text="a" * 1001)]}, "steps.1.text"),
        ({"steps": [build_step(timerSeconds=86_401)]}, "steps.0.timerSeconds"),
    ],
)
def test_invalid_content_is_rejected_by_field(device, fields, expected_path):
    response = device.create_recipe(**fields)

    assert get_error(response) == (422, "invalid_request")
    assert list(response.json["fields"]) == [f"recipe.{expected_path}"]


@pytest.mark.parametrize(
    "updated_at", ["2027-01-08T10:00:00", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59Z"]
)
def test_naive_or_out_of_range_time_is_rejected(device, updated_at):
    response = device.save_recipe(generate_id(), build_envelope() | {"updatedAt": updated_at})

    assert list(response.json["fields"]) == ["updatedAt"]


def test_widest_accepted_clock_difference_is_saved(device):
    times = {"updatedAt": "1000-01-01T00:00:00Z", "sentAt": "2999-12-31T23:59:59Z"}

    assert device.save_recipe(generate_id(), build_envelope() | times).status_code == 200


def test_recipe_at_every_limit_is_saved(device):
    response = device.create_recipe(
        title="🥞" * 120,
        servings=99,
        prepMin=10_080,
        tags=[str(digit) * 24 for digit in range(10)],
        transcript="a" * 20_000,
        ingredients=[
            build_ingredient(quantity=1_000_000, unit="u" * 24, name="n" * 120, note="o" * 200)
            for _ in range(200)
        ],
        steps=[build_step(text="s" * 1000, timerSeconds=86_400) for _ in range(200)],
    )

    assert response.status_code == 200
