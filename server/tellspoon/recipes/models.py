from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Index, PrimaryKeyConstraint, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tellspoon.database import Base
from tellspoon.sync.models import RecordType, SyncedRecord


class RecipeSource(StrEnum):
    DICTATED = auto()
    MANUAL = auto()
    COPIED = auto()


class Recipe(SyncedRecord):
    __tablename__ = "recipes"
    __table_args__ = (
        PrimaryKeyConstraint("id"),
        Index(None, "scope_id", "revision"),
        Index(None, "scope_id", "created_at", "id", postgresql_where="deleted_at IS NULL"),
        Index(None, "deleted_at", postgresql_where="deleted_at IS NOT NULL AND NOT is_purged"),
    )

    record_type = RecordType.RECIPE

    title: Mapped[str]
    servings: Mapped[int | None]
    prep_min: Mapped[int | None]
    cook_min: Mapped[int | None]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    transcript: Mapped[str | None]
    language: Mapped[str]
    source: Mapped[RecipeSource]
    # No foreign key: the original may be purged, or may exist only on a device.
    copied_from_id: Mapped[UUID | None]
    photo_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.key", ondelete="SET NULL"), index=True
    )
    last_mutation_id: Mapped[UUID]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # A purged row has no content. It remains so that a late edit is compared with the deletion.
    is_purged: Mapped[bool] = mapped_column(default=False)


class RecipeRow(Base):
    """An element of one of a recipe's ordered lists. `id` is unique within that list only."""

    __abstract__ = True

    recipe_id: Mapped[UUID] = mapped_column(
        ForeignKey("recipes.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    position: Mapped[int] = mapped_column(primary_key=True, sort_order=-1)
    id: Mapped[UUID] = mapped_column(sort_order=-1)


class Ingredient(RecipeRow):
    __tablename__ = "ingredients"

    quantity: Mapped[float | None]
    unit: Mapped[str | None]
    name: Mapped[str]
    note: Mapped[str | None]


class Step(RecipeRow):
    __tablename__ = "steps"

    text: Mapped[str]
    timer_seconds: Mapped[int | None]


class RecipeConflict(Base):
    """The outcome of a mutation that conflicted with a concurrent change, kept for replays."""

    __tablename__ = "recipe_conflicts"

    recipe_id: Mapped[UUID] = mapped_column(
        ForeignKey("recipes.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    mutation_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The losing `RecipeVersion`, or NULL if the losing mutation had no content.
    superseded: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB(none_as_null=True))
