"""Single-use sign-in codes. An address has at most one, stored as a keyed hash."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from tellspoon import limits
from tellspoon.auth.models import SignInCode
from tellspoon.clock import get_current_time
from tellspoon.config import get_settings
from tellspoon.database import commit, session
from tellspoon.errors import ApiError, Reason

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def issue_code(email: str) -> str:
    """Store and return a new code for `email`, replacing any earlier one."""
    code = str(secrets.randbelow(10**limits.SIGN_IN_CODE_LENGTH)).zfill(limits.SIGN_IN_CODE_LENGTH)
    values = {
        "code_hash": _hash_code(email, code),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    return code


def redeem_code(email: str, code: str) -> None:
    """Consume the code of `email`, or count a failed attempt and raise ApiError."""
    # One statement checks and counts the attempt, so concurrent attempts cannot exceed the limit.
    stored = session.execute(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
            SignInCode.expires_at > get_current_time(),
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    ).one_or_none()
    if stored is None:
        raise ApiError(400, Reason.CODE_EXPIRED, "email has no unexpired code with attempts left.")

    if not hmac.compare_digest(stored.code_hash, _hash_code(email, code)):
        # An error response rolls the request back, but the attempt has to stay counted.
        commit()
        raise ApiError(400, Reason.INVALID_CODE, "code does not match the one sent to email.")

    session.execute(delete(SignInCode).where(SignInCode.email == email))


def _hash_code(email: str, code: str) -> str:
    # An unkeyed hash of six digits could be reversed from a database dump by enumeration.
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()
