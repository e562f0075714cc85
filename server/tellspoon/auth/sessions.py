"""Revocable sessions. A token only names its session row, and the row holds the expiry."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select, update

from tellspoon.auth.models import AuthSession
from tellspoon.clock import get_current_time
from tellspoon.config import get_settings
from tellspoon.database import commit, session

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)

# Built once, because every authenticated request runs it.
_SELECT_SESSION = select(AuthSession.user_id, AuthSession.expires_at).where(
    AuthSession.id == bindparam("session_id")
)


@dataclass(frozen=True)
class Principal:
    user_id: UUID
    session_id: UUID


def create_session(user_id: UUID) -> str:
    """Start a session for `user_id` and return its bearer token."""
    session_id = uuid4()
    expires_at = get_current_time() + SESSION_LIFETIME
    session.add(AuthSession(id=session_id, user_id=user_id, expires_at=expires_at))
    return jwt.encode({"sid": str(session_id)}, _load_signing_key())


def authenticate_token(token: str) -> Principal | None:
    """Return the principal of `token`, or None if it is invalid, revoked or expired.

    Call this before any other database work, because a renewal commits.
    """
    try:
        claims = jwt.decode(token, _load_signing_key())
    except jwt.InvalidTokenError:
        return None

    session_id = UUID(claims["sid"])
    row = session.execute(_SELECT_SESSION, {"session_id": session_id}).one_or_none()
    now = get_current_time()
    if row is None or row.expires_at <= now:
        return None
    if row.expires_at <= now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        _renew_session(session_id)
    return Principal(row.user_id, session_id)


def revoke_session(session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def _renew_session(session_id: UUID) -> None:
    session.execute(
        update(AuthSession)
        .where(AuthSession.id == session_id)
        .values(expires_at=get_current_time() + SESSION_LIFETIME)
    )
    # Releases the row lock before the request takes scope locks.
    commit()


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), "HS256")
