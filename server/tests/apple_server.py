"""A local stand-in for Apple's key, token and revocation endpoints."""

import time

import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from flask import Flask, abort, request
from jwt.algorithms import RSAAlgorithm

from tellspoon.auth.apple import AppleCredentials

ISSUER = "https://appleid.apple.com"
AUTHORIZATION_CODE = "apple-authorization-code"
REFRESH_TOKEN = "apple-refresh-token"

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
SIGNING_KEY_ID = "apple-key"
CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
CREDENTIALS = AppleCredentials(
    client_id="app.tellspoon",
    team_id="TEAM123456",
    key_id="KEY1234567",
    private_key=jwt.Key.load(CLIENT_KEY, "ES256"),
)


def create_identity_token(*, key=SIGNING_KEY, key_id=SIGNING_KEY_ID, algorithm="RS256", **claims):
    """Sign a token with valid default claims. A claim set to None is omitted."""
    defaults = {
        "iss": ISSUER,
        "aud": CREDENTIALS.client_id,
        "iat": int(time.time()),
        "exp": int(time.time()) + 600,
        "sub": "001234.apple-subject",
        "email": "cook@example.com",
        "email_verified": True,
    }
    payload = {name: value for name, value in (defaults | claims).items() if value is not None}
    return jwt.encode(payload, jwt.Key.load(key, algorithm), headers={"kid": key_id})


class AppleServer:
    def __init__(self):
        self.revoked_tokens = []
        # The number of upcoming requests to answer with 503.
        self.failure_count = 0
        self.app = Flask(__name__)
        self.app.before_request(self._simulate_outage)
        self.app.get("/auth/keys")(self._get_keys)
        self.app.post("/auth/token")(self._exchange_code)
        self.app.post("/auth/revoke")(self._revoke_token)

    def _simulate_outage(self):
        if self.failure_count > 0:
            self.failure_count -= 1
            abort(503)

    def _get_keys(self):
        key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        return {"keys": [key | {"kid": SIGNING_KEY_ID, "use": "sig", "alg": "RS256"}]}

    def _exchange_code(self):
        self._authenticate_client()
        assert request.form["grant_type"] == "authorization_code"
        if request.form["code"] != AUTHORIZATION_CODE:
            return {"error": "invalid_grant"}, 400
        return {"refresh_token": REFRESH_TOKEN}

    def _revoke_token(self):
        self._authenticate_client()
        assert request.form["token_type_hint"] == "refresh_token"
        self.revoked_tokens.append(request.form["token"])
        return ""

    def _authenticate_client(self):
        client_secret = jwt.decode_complete(
            request.form["client_secret"],
            jwt.Key.load(CLIENT_KEY.public_key(), "ES256"),
            audience=ISSUER,
            issuer=CREDENTIALS.team_id,
            subject=CREDENTIALS.client_id,
            options={"require": ["iat", "exp", "sub"]},
        )
        assert client_secret["header"]["kid"] == CREDENTIALS.key_id
        assert request.form["client_id"] == CREDENTIALS.client_id
