from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tellspoon.clock import get_current_time
from tellspoon.database import Base


class Photo(Base):
    """An uploaded JPEG. Its files are in `Settings.photo_directory`, named by `key`."""

    __tablename__ = "photos"

    key: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
