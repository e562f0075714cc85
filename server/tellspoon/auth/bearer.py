"""Bearer authentication for views: `@blueprint.auth_required(bearer_auth)`."""

from typing import cast
from uuid import UUID

from apiflask import HTTPTokenAuth

from tellspoon.auth.sessions import Principal, authenticate_token

bearer_auth = HTTPTokenAuth()
bearer_auth.verify_token(authenticate_token)


def get_current_principal() -> Principal:
    return cast(Principal, bearer_auth.current_user)


def get_current_user_id() -> UUID:
    return get_current_principal().user_id
