from uuid import UUID

from sqlalchemy import and_, func
from sqlalchemy.dialects.postgresql import insert

from tellspoon import access
from tellspoon.database import session
from tellspoon.mutations import claim_mutation
from tellspoon.records import (
    build_new_rows,
    delete_records,
    load_readable_records,
    match_records,
    update_records,
)
from tellspoon.scopes import Caller, Scope, lock_caller
from tellspoon.shopping.models import ShoppingItem
from tellspoon.shopping.schemas import ShoppingItemInput, ShoppingMutation, ShoppingMutationResult
from tellspoon.tombstones import clear_tombstones


def apply_shopping_mutation(user_id: UUID, mutation: ShoppingMutation) -> ShoppingMutationResult:
    caller = lock_caller(user_id)
    scope = Scope.from_ids(user_id, mutation.household_id)
    if claim_mutation(user_id, mutation):
        access.require_scope_access(caller, scope.id)
        _upsert_items(caller, scope, mutation.upserted)
        update_records(ShoppingItem, scope, mutation.checked)
        delete_records(ShoppingItem, match_records(ShoppingItem, scope, mutation.removed_ids))
    ids = [item.id for item in (*mutation.upserted, *mutation.checked)] + mutation.removed_ids
    return ShoppingMutationResult(items=load_readable_records(caller, ShoppingItem, scope, ids))


def _upsert_items(caller: Caller, scope: Scope, items: list[ShoppingItemInput]) -> None:
    if not items:
        return
    clear_tombstones(ShoppingItem, scope, [item.id for item in items])
    statement = insert(ShoppingItem).execution_options(render_nulls=True)
    incoming = statement.excluded
    # Quantities in different units are not comparable, so a new unit counts as an increase.
    stays_checked = and_(
        ShoppingItem.is_checked,
        incoming.unit.is_not_distinct_from(ShoppingItem.unit),
        func.coalesce(incoming.quantity, 0) <= func.coalesce(ShoppingItem.quantity, 0),
    )
    session.execute(
        statement.on_conflict_do_update(
            constraint="pk_shopping_items",
            set_={
                "name": incoming.name,
                "quantity": incoming.quantity,
                "unit": incoming.unit,
                "note": incoming.note,
                "language": incoming.language,
                "recipe_id": incoming.recipe_id,
                "recipe_title": incoming.recipe_title,
                "week_start": incoming.week_start,
                "is_cleared": incoming.is_cleared,
                "is_edited": incoming.is_edited,
                "revision": incoming.revision,
                "is_checked": stays_checked,
            },
        ),
        build_new_rows(caller, scope, items),
    )
