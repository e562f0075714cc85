"""Client of the Sign in with Apple REST API."""

from dataclasses import dataclass
from datetime import timedelta

import jwt
import requests
from flask import current_app

from tellspoon.clock import get_current_time
from tellspoon.config import Settings
from tellspoon.errors import ApiError, Reason

APPLE_ISSUER = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
CLOCK_SKEW_LEEWAY = timedelta(seconds=30)
# A sign-in makes up to two requests, and the app waits 10 seconds for its response.
REQUEST_TIMEOUT_SECONDS = 4


@dataclass(frozen=True)
class AppleCredentials:
    client_id: str
    team_id: str
    key_id: str
    private_key: jwt.Key


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    nonce: str
    verified_email: str | None


class AppleClient:
    def __init__(self, credentials: AppleCredentials, base_url: str = APPLE_ISSUER) -> None:
        self._credentials = credentials
        self._base_url = base_url
        self._key_client = jwt.PyJWKClient(f"{base_url}/auth/keys", timeout=REQUEST_TIMEOUT_SECONDS)

    def verify_identity_token(self, identity_token: str) -> AppleIdentity:
        """Check signature, issuer, audience and expiry. The caller checks the nonce."""
        try:
            claims = jwt.decode(
                identity_token,
                self._key_client.get_signing_key_from_jwt(identity_token),
                algorithms=["RS256", "ES256"],
                issuer=APPLE_ISSUER,
                audience=self._credentials.client_id,
                leeway=CLOCK_SKEW_LEEWAY,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            message = "Apple's signing keys are unreachable."
            raise ApiError(503, Reason.SIGN_IN_UNAVAILABLE, message) from error
        except jwt.PyJWTError as error:
            message = f"identityToken is invalid: {type(error).__name__}."
            raise ApiError(400, Reason.INVALID_APPLE_TOKEN, message) from error

        # Apple encodes boolean claims as either booleans or strings.
        has_verified_email = "email" in claims and claims.get("email_verified") in (True, "true")
        return AppleIdentity(
            subject=claims["sub"],
            nonce=claims["nonce"],
            verified_email=claims["email"].lower() if has_verified_email else None,
        )

    def fetch_refresh_token(self, authorization_code: str) -> str:
        """Exchange `authorization_code`. Raises requests.RequestException on failure."""
        response = self._post_form(
            "/auth/token", {"grant_type": "authorization_code", "code": authorization_code}
        )
        return str(response.json()["refresh_token"])

    def revoke_refresh_token(self, refresh_token: str) -> None:
        """End the user's authorization. Raises requests.RequestException on failure."""
        self._post_form(
            "/auth/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"}
        )

    def _post_form(self, path: str, fields: dict[str, str]) -> requests.Response:
        client_fields = {
            "client_id": self._credentials.client_id,
            "client_secret": self._create_client_secret(),
        }
        response = requests.post(
            self._base_url + path, data=client_fields | fields, timeout=REQUEST_TIMEOUT_SECONDS
        )
        response.raise_for_status()
        return response

    def _create_client_secret(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self._credentials.team_id,
            "sub": self._credentials.client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        headers = {"kid": self._credentials.key_id}
        return jwt.encode(claims, self._credentials.private_key, headers=headers)


def create_apple_client(settings: Settings) -> AppleClient | None:
    """Return None if Sign in with Apple is not configured."""
    if not settings.apple_client_id:
        return None
    if not (settings.apple_team_id and settings.apple_key_id and settings.apple_private_key):
        raise ValueError("APPLE_CLIENT_ID needs APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY.")
    return AppleClient(
        AppleCredentials(
            client_id=settings.apple_client_id,
            team_id=settings.apple_team_id,
            key_id=settings.apple_key_id,
            private_key=jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256"),
        )
    )


def get_apple_client() -> AppleClient:
    client: AppleClient | None = current_app.extensions["apple_client"]
    if client is None:
        raise ApiError(503, Reason.SIGN_IN_UNAVAILABLE, "Sign in with Apple is not configured.")
    return client
