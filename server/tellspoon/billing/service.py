from uuid import UUID

from flask import current_app
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tellspoon.billing.models import Subscription
from tellspoon.billing.verifier import InvalidReceiptError, ReceiptVerifier, VerifiedReceipt
from tellspoon.database import commit, session
from tellspoon.errors import ApiError, Reason
from tellspoon.notifications import notify_caller
from tellspoon.scopes import lock_caller
from tellspoon.users.models import User


def redeem_receipt(user_id: UUID, receipt: str) -> User:
    """Record the subscription of `receipt`, and grant the tier of the user's last to expire."""
    # Returns authentication's connection to the pool while the store responds.
    commit()
    verified_receipt = _verify_receipt(receipt)
    caller = lock_caller(user_id)
    _save_subscription(user_id, verified_receipt)
    caller.user.tier, caller.user.tier_expires_at = session.execute(
        select(Subscription.tier, Subscription.expires_at)
        .filter_by(user_id=user_id)
        .order_by(Subscription.expires_at.desc())
        .limit(1)
    ).one()
    notify_caller(caller)
    return caller.user


def _verify_receipt(receipt: str) -> VerifiedReceipt:
    verifier: ReceiptVerifier | None = current_app.extensions["receipt_verifier"]
    if verifier is None:
        raise ApiError(403, Reason.PURCHASES_UNAVAILABLE, "No receipt verifier is configured.")
    try:
        return verifier.verify_receipt(receipt)
    except InvalidReceiptError as error:
        raise ApiError(400, Reason.INVALID_RECEIPT, "The store rejected receipt.") from error


def _save_subscription(user_id: UUID, receipt: VerifiedReceipt) -> None:
    state = {"tier": receipt.tier, "expires_at": receipt.expires_at}
    saved_id = session.scalar(
        insert(Subscription)
        .values(id=receipt.subscription_id, user_id=user_id, **state)
        .on_conflict_do_update(
            index_elements=[Subscription.id], set_=state, where=Subscription.user_id == user_id
        )
        .returning(Subscription.id)
    )
    if saved_id is None:
        raise ApiError(409, Reason.RECEIPT_IN_USE, "receipt is bound to another account.")
