from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from tellspoon.clock import get_current_time
from tellspoon.database import Base


class Tier(StrEnum):
    FREE = auto()
    TRIAL = auto()
    PRO = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    apple_refresh_token: Mapped[str | None]
    handle: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    share_cookbook: Mapped[bool] = mapped_column(default=False)
    # The tier of the last receipt. `access.get_tier` applies its expiry.
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    tier_expires_at: Mapped[datetime | None]
    dictation_count: Mapped[int] = mapped_column(default=0)
    # The last time that the free tier's recipe limit admitted a recipe.
    quota_charged_at: Mapped[datetime | None]
    # The last revision allocated in the user's personal scope.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
