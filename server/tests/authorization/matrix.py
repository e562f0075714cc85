"""Who may call each route on the owner's data. A new route needs a row here."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.authorization.scenario import Role
from tests.device import build_envelope, build_recipe

OWNER = {Role.OWNER}
HOUSEHOLD = {Role.OWNER, Role.MEMBER}
FRIENDS = {Role.FRIEND_SHARING_ON, Role.FRIEND_SHARING_OFF}
PERSONAL_READERS = {Role.OWNER, Role.FRIEND_SHARING_ON}
SIGNED_IN = set(Role) - {Role.ANONYMOUS}
EVERYONE = set(Role)


@dataclass(frozen=True)
class Row:
    # The method and path, as a format string over the `Scenario`.
    request_line: str
    allowed_roles: set
    build_body: Callable = lambda _: {}
    # 422 marks a row that sends an empty body, because its route names nobody's data: reaching
    # validation shows that authentication let the caller through.
    allowed_status: int = 200


def build_recipe_mutation(_scenario):
    """Build a body that is valid for saving, deleting, undoing and removing the photo."""
    return build_envelope() | {"recipe": build_recipe(), "photoKey": None}


ROWS = [
    Row("GET /health", EVERYONE, allowed_status=204),
    Row("POST /auth/code", EVERYONE, allowed_status=422),
    Row("POST /auth/verify", EVERYONE, allowed_status=422),
    Row("POST /auth/apple/nonce", EVERYONE),
    Row("POST /auth/apple", EVERYONE, allowed_status=422),
    Row("DELETE /auth/session", SIGNED_IN, allowed_status=204),
    # Account
    Row("GET /me", SIGNED_IN),
    Row("PATCH /me", SIGNED_IN),
    Row("DELETE /me", SIGNED_IN - OWNER, allowed_status=204),
    Row("POST /billing/receipts", SIGNED_IN, allowed_status=422),
    # Friends
    Row("GET /friends", SIGNED_IN),
    Row("GET /friends/search?handle={.owner.handle}", SIGNED_IN),
    Row(
        "POST /friends/requests",
        {Role.MEMBER, Role.FORMER_MEMBER, Role.STRANGER},
        lambda scenario: {"handle": scenario.owner.handle},
    ),
    Row("POST /friends/requests/{.pending_friend.id}/accept", OWNER),
    Row("POST /friends/requests/{.pending_friend.id}/decline", OWNER),
    Row("DELETE /friends/requests/{.owner.id}", {Role.PENDING_FRIEND}),
    Row("DELETE /friends/{.owner.id}", FRIENDS),
    Row("GET /friends/{.personal_recipe.owner_id}/recipes", {Role.FRIEND_SHARING_ON}),
    # Household
    Row("GET /household", SIGNED_IN),
    Row("POST /household", SIGNED_IN - HOUSEHOLD, lambda _: {"name": "Flat"}, allowed_status=201),
    Row("PATCH /household", OWNER, lambda _: {"name": "Flat"}),
    Row("DELETE /household", OWNER, allowed_status=204),
    Row(
        "POST /household/join",
        SIGNED_IN - HOUSEHOLD,
        lambda scenario: {"inviteCode": scenario.household.invite_code},
    ),
    Row("POST /household/leave", {Role.MEMBER}, allowed_status=204),
    Row("POST /household/invite-code", OWNER),
    Row("PUT /household/owner", OWNER, lambda scenario: {"userId": scenario.member.id}),
    Row("DELETE /household/members/{.member.id}", OWNER),
    # Personal records
    Row("GET /changes?scopeId={.personal_recipe.owner_id}", OWNER),
    Row("GET /recipes/{.personal_recipe.id}", PERSONAL_READERS),
    Row("PUT /recipes/{.personal_recipe.id}", OWNER, build_recipe_mutation),
    Row("POST /recipes/{.personal_recipe.id}/delete", OWNER, build_recipe_mutation),
    Row("POST /recipes/{.personal_recipe.id}/undo-delete", OWNER, build_recipe_mutation),
    Row("PUT /recipes/{.personal_recipe.id}/photo", OWNER, build_recipe_mutation),
    Row("POST /photos", SIGNED_IN, allowed_status=422),
    Row("GET /photos/{.personal_recipe.photo_key}", PERSONAL_READERS),
    Row("GET /photos/{.personal_recipe.photo_key}/thumbnail", PERSONAL_READERS),
    # Household records
    Row("GET /changes?scopeId={.household_recipe.household_id}", HOUSEHOLD),
    Row("GET /recipes/{.household_recipe.id}", HOUSEHOLD),
    Row("PUT /recipes/{.household_recipe.id}", HOUSEHOLD, build_recipe_mutation),
    Row("POST /recipes/{.household_recipe.id}/delete", HOUSEHOLD, build_recipe_mutation),
    Row("POST /recipes/{.household_recipe.id}/undo-delete", HOUSEHOLD, build_recipe_mutation),
    Row("PUT /recipes/{.household_recipe.id}/photo", HOUSEHOLD, build_recipe_mutation),
    Row("GET /photos/{.household_recipe.photo_key}", HOUSEHOLD),
    Row("GET /photos/{.household_recipe.photo_key}/thumbnail", HOUSEHOLD),
    Row(
        "POST /plan-entries/batch",
        HOUSEHOLD,
        lambda scenario: scenario.build_plan_removal(scenario.household),
    ),
    Row(
        "POST /shopping-items/batch",
        HOUSEHOLD,
        lambda scenario: scenario.build_shopping_removal(scenario.household),
    ),
]
