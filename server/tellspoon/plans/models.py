import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tellspoon.sync.models import RecordType, SyncedRecord


class PlanEntry(SyncedRecord):
    __tablename__ = "plan_entries"
    __table_args__ = (
        PrimaryKeyConstraint("scope_id", "id"),
        Index(None, "scope_id", "revision"),
        Index(None, "scope_id", "date"),
    )

    record_type = RecordType.PLAN_ENTRY

    date: Mapped[datetime.date]
    position: Mapped[int]
    recipe_id: Mapped[UUID] = mapped_column(
        ForeignKey("recipes.id", ondelete="CASCADE"), index=True
    )
