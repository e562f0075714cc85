"""Accepts the receipts of the app's fake store."""

from pydantic import AwareDatetime, ValidationError

from tellspoon.billing.verifier import InvalidReceiptError, VerifiedReceipt
from tellspoon.schemas import Schema, Text
from tellspoon.users.models import Tier


class FakeReceipt(Schema):
    subscription_id: Text
    tier: Tier
    expires_at: AwareDatetime


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        try:
            claims = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError from error
        return VerifiedReceipt(claims.subscription_id, claims.tier, claims.expires_at)
