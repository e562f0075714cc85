from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tellspoon.database import Base
from tellspoon.users.models import Tier


class Subscription(Base):
    """Binds a store subscription, by its original transaction id, to one account."""

    __tablename__ = "subscriptions"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    tier: Mapped[Tier]
    expires_at: Mapped[datetime]
