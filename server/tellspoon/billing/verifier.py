"""The boundary to the app stores. A tier changes only through a receipt accepted here."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from tellspoon.users.models import Tier


@dataclass(frozen=True)
class VerifiedReceipt:
    """The store's current state of a subscription. `subscription_id` is stable across renewals."""

    subscription_id: str
    tier: Tier
    expires_at: datetime


class InvalidReceiptError(Exception):
    """The store does not recognize the receipt."""


class ReceiptVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        """Return the subscription that `receipt` proves, or raise InvalidReceiptError."""
