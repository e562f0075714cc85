from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tellspoon.sync.models import RecordType, SyncedRecord


class ShoppingItem(SyncedRecord):
    """One ingredient of one dish, or one typed item. The app merges equal foods for display."""

    __tablename__ = "shopping_items"
    __table_args__ = (PrimaryKeyConstraint("scope_id", "id"), Index(None, "scope_id", "revision"))

    record_type = RecordType.SHOPPING_ITEM

    name: Mapped[str]
    quantity: Mapped[float | None]
    unit: Mapped[str | None]
    note: Mapped[str | None]
    language: Mapped[str]
    # No foreign key: an item stays on the list when its recipe is deleted.
    recipe_id: Mapped[UUID | None]
    recipe_title: Mapped[str | None]
    # The Monday of the planned week that added the item.
    week_start: Mapped[date | None]
    is_checked: Mapped[bool] = mapped_column(default=False)
    # The app hides a cleared item, and skips it when its week is added again.
    is_cleared: Mapped[bool] = mapped_column(default=False)
    # The app does not overwrite an edited item when its week is added again.
    is_edited: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
