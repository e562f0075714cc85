"""Sign-in by e-mail code and with Apple. The first sign-in creates the account."""

import secrets
from datetime import timedelta

import requests
from celery.exceptions import OperationalError as BrokerError
from flask import current_app
from redis import RedisError
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from tellspoon.auth import tasks
from tellspoon.auth.apple import AppleIdentity, get_apple_client
from tellspoon.auth.codes import redeem_code
from tellspoon.auth.delivery import wait_for_delivery
from tellspoon.auth.models import AppleNonce
from tellspoon.clock import get_current_time
from tellspoon.database import commit, session
from tellspoon.errors import ApiError, Reason
from tellspoon.users.models import User

NONCE_LIFETIME = timedelta(minutes=10)


def request_code(email: str) -> None:
    """Return once the SMTP server has accepted the mail, or raise ApiError if delivery fails."""
    try:
        is_delivered = wait_for_delivery(tasks.send_sign_in_code.delay(email).id)
    except (BrokerError, RedisError) as error:
        raise ApiError(503, Reason.SIGN_IN_UNAVAILABLE, "The mail queue is unreachable.") from error
    if not is_delivered:
        raise ApiError(503, Reason.SIGN_IN_UNAVAILABLE, "The sign-in mail could not be sent.")


def sign_in_with_code(email: str, code: str) -> User:
    redeem_code(email, code)
    return get_or_create_user(email=email)


def issue_apple_nonce() -> str:
    value = secrets.token_urlsafe()
    session.add(AppleNonce(value=value, expires_at=get_current_time() + NONCE_LIFETIME))
    return value


def sign_in_with_apple(
    *, identity_token: str, authorization_code: str, display_name: str | None
) -> User:
    identity = get_apple_client().verify_identity_token(identity_token)
    _redeem_apple_nonce(identity.nonce)
    # Returns the connection to the pool while Apple responds.
    commit()
    refresh_token = _fetch_apple_refresh_token(authorization_code)

    user = _get_or_create_apple_user(identity)
    user.apple_subject = identity.subject
    user.apple_refresh_token = refresh_token or user.apple_refresh_token
    user.display_name = user.display_name or display_name
    return user


def revoke_apple_authorization(refresh_token: str) -> None:
    """Queue the revocation, or attempt it once directly if the broker is down. Never raises."""
    try:
        tasks.revoke_apple_token.delay(refresh_token)
    except BrokerError:
        try:
            get_apple_client().revoke_refresh_token(refresh_token)
        except (ApiError, requests.RequestException) as error:
            current_app.logger.error("Revoking an Apple refresh token failed: %s", error)


def get_or_create_user(**unique_column: str) -> User:
    """Find a user by `email` or by `apple_subject`. Concurrent calls create one row."""
    session.execute(insert(User).values(unique_column).on_conflict_do_nothing())
    return session.scalars(select(User).filter_by(**unique_column)).one()


def _redeem_apple_nonce(value: str) -> None:
    redeemed_value = session.scalar(
        delete(AppleNonce)
        .where(AppleNonce.value == value, AppleNonce.expires_at > get_current_time())
        .returning(AppleNonce.value)
    )
    if redeemed_value is None:
        message = "The nonce of identityToken is unknown, used or expired."
        raise ApiError(400, Reason.INVALID_APPLE_TOKEN, message)


def _fetch_apple_refresh_token(authorization_code: str) -> str | None:
    """Return None on failure: only account deletion needs the token, so sign-in proceeds."""
    try:
        return get_apple_client().fetch_refresh_token(authorization_code)
    except requests.RequestException as error:
        current_app.logger.error("Exchanging an Apple authorization code failed: %s", error)
        return None


def _get_or_create_apple_user(identity: AppleIdentity) -> User:
    if user := session.scalar(select(User).filter_by(apple_subject=identity.subject)):
        return user
    if identity.verified_email:
        return get_or_create_user(email=identity.verified_email)
    return get_or_create_user(apple_subject=identity.subject)
