"""What the writes that a device queues and replays have in common."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from tellspoon.database import session
from tellspoon.schemas import Schema
from tellspoon.sync.models import AppliedMutation


class Mutation(Schema):
    mutation_id: UUID


def claim_mutation(user_id: UUID, mutation: Mutation) -> bool:
    """Record `mutation` as applied, or return False for a replay. A rollback undoes the claim."""
    claimed_id = session.scalar(
        insert(AppliedMutation)
        .values(user_id=user_id, id=mutation.mutation_id)
        .on_conflict_do_nothing()
        .returning(AppliedMutation.id)
    )
    return claimed_id is not None
