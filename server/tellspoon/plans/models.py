import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tellspoon.database import Base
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


class SuspendedPlanEntry(Base):
    """A `PlanEntry` of a deleted recipe, kept until the recipe is restored or purged."""

    __tablename__ = "suspended_plan_entries"

    scope_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    household_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("households.id", ondelete="CASCADE"), index=True
    )
    date: Mapped[datetime.date]
    position: Mapped[int]
    recipe_id: Mapped[UUID] = mapped_column(
        ForeignKey("recipes.id", ondelete="CASCADE"), index=True
    )
