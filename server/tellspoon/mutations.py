"""Idempotency of the writes that a device queues and replays."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from tellspoon.database import session
from tellspoon.schemas import Schema
from tellspoon.sync.models import AppliedMutation

_INSERT_MUTATION = (
    insert(AppliedMutation)
    .on_conflict_do_nothing()
    .returning(AppliedMutation.id)
    .execution_options(dml_strategy="raw")
)


class Mutation(Schema):
    mutation_id: UUID


def claim_mutation(user_id: UUID, mutation: Mutation) -> bool:
    """Record `mutation` as applied, or return False for a replay. A rollback undoes the claim."""
    claimed_id = session.scalar(_INSERT_MUTATION, {"user_id": user_id, "id": mutation.mutation_id})
    return claimed_id is not None
