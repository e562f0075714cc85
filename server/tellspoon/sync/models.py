from enum import StrEnum, auto
from typing import ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tellspoon.database import Base


class RecordType(StrEnum):
    RECIPE = auto()
    PLAN_ENTRY = auto()
    SHOPPING_ITEM = auto()


class SyncedRecord(Base):
    """A record in the change feed of its household or, without one, of its owner."""

    __abstract__ = True

    record_type: ClassVar[RecordType]

    id: Mapped[UUID] = mapped_column(sort_order=-1)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    household_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("households.id", ondelete="CASCADE"), index=True
    )
    scope_id: Mapped[UUID] = mapped_column(
        Computed("COALESCE(household_id, owner_id)", persisted=True)
    )
    revision: Mapped[int] = mapped_column(BigInteger)


class Tombstone(Base):
    """Marks a record as removed from the scope of either `user_id` or `household_id`."""

    __tablename__ = "tombstones"
    __table_args__ = (
        PrimaryKeyConstraint("scope_id", "record_type", "id"),
        Index(None, "scope_id", "revision"),
    )

    id: Mapped[UUID]
    record_type: Mapped[RecordType]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    household_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("households.id", ondelete="CASCADE"), index=True
    )
    scope_id: Mapped[UUID] = mapped_column(
        Computed("COALESCE(household_id, user_id)", persisted=True)
    )
    revision: Mapped[int] = mapped_column(BigInteger)


class AppliedMutation(Base):
    """The id of a processed mutation, kept so that a replay changes nothing."""

    __tablename__ = "applied_mutations"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
