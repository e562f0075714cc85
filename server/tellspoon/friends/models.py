from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from tellspoon.clock import get_current_time
from tellspoon.database import Base


class FriendshipStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()


class Friendship(Base):
    """The one relation between two users, in either direction."""

    __tablename__ = "friendships"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    requester_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    addressee_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[FriendshipStatus] = mapped_column(default=FriendshipStatus.PENDING)
    # A declined request that its requester cancelled is hidden, and still blocks new requests.
    is_withdrawn: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    __table_args__ = (
        Index(
            "uq_friendships_user_pair",
            func.least(requester_id, addressee_id),
            func.greatest(requester_id, addressee_id),
            unique=True,
        ),
    )
