from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select, update

from tellspoon.clock import get_current_time
from tellspoon.database import session, transaction
from tellspoon.plans.models import SuspendedPlanEntry
from tellspoon.recipes.models import Recipe, RecipeConflict
from tellspoon.recipes.rows import delete_rows

DELETED_RECIPE_RETENTION = timedelta(days=30)
PURGE_BATCH_SIZE = 500


@shared_task
def purge_deleted_recipes() -> None:
    """Erase the content of the recipes that were deleted before the retention period."""
    while _purge_batch() == PURGE_BATCH_SIZE:
        pass


def _purge_batch() -> int:
    """Purge at most `PURGE_BATCH_SIZE` recipes in one transaction, and return their count."""
    deleted_before = get_current_time() - DELETED_RECIPE_RETENTION
    with transaction():
        recipe_ids = session.scalars(
            select(Recipe.id)
            .where(Recipe.deleted_at < deleted_before, ~Recipe.is_purged)
            .limit(PURGE_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        ).all()
        delete_rows(recipe_ids)
        for model in (RecipeConflict, SuspendedPlanEntry):
            session.execute(delete(model).where(model.recipe_id.in_(recipe_ids)))
        session.execute(
            update(Recipe)
            .where(Recipe.id.in_(recipe_ids))
            .values(
                is_purged=True,
                title="",
                servings=None,
                prep_min=None,
                cook_min=None,
                tags=[],
                transcript=None,
                photo_key=None,
            )
        )
    return len(recipe_ids)
