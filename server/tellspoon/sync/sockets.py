"""Socket.IO connections, which only receive the change event of `tellspoon.notifications`."""

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from tellspoon.auth.sessions import authenticate_token
from tellspoon.config import Settings
from tellspoon.database import transaction
from tellspoon.errors import TRANSIENT_DATABASE_ERRORS, Reason


def init_sockets(app: Flask, settings: Settings) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]  # The type stubs omit `transports`.
        app,
        async_mode=settings.socket_async_mode,
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}:socketio",
        # Long polling would need sticky sessions across workers.
        transports=["websocket"],
        # Connections authenticate by token, not by cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )
    socketio.on_event("connect", _authenticate_connection)


def _authenticate_connection(auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not (isinstance(token, str) and token.isascii()):
        raise SocketRefusedError(Reason.UNAUTHORIZED)
    try:
        with transaction():
            principal = authenticate_token(token)
    except TRANSIENT_DATABASE_ERRORS as error:
        # Any other exception sends no response, and the client would never reconnect.
        raise SocketRefusedError(Reason.SERVER_ERROR) from error
    if principal is None:
        raise SocketRefusedError(Reason.UNAUTHORIZED)
    join_room(str(principal.session_id))
