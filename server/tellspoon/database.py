"""The declarative base, the session of the current app context, and transaction boundaries."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from enum import StrEnum
from typing import cast

from flask import Flask, Response, current_app, g, request
from pydantic_core import from_json, to_json
from sqlalchemy import DateTime, Double, Enum, MetaData, Text, create_engine
from sqlalchemy.orm import DeclarativeBase, Session, registry
from werkzeug.local import LocalProxy

from tellspoon.config import Settings

# The timeout releases the scope locks of a host that became unreachable during a transaction.
CONNECTION_OPTIONS = "-c timezone=UTC -c idle_in_transaction_session_timeout=60s"


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            float: Double,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(
                StrEnum,
                native_enum=False,
                length=20,
                values_callable=lambda members: [member.value for member in members],
            ),
        },
    )


def _get_session() -> Session:
    if "database_session" not in g:
        g.database_session = Session(current_app.extensions["database"], expire_on_commit=False)
    return cast(Session, g.database_session)


session = cast(Session, LocalProxy(_get_session))


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits. A rollback discards it."""
    session.info.setdefault("after_commit", []).append(callback)


def commit() -> None:
    session.commit()
    for callback in session.info.pop("after_commit", []):
        callback()


@contextmanager
def transaction() -> Iterator[None]:
    """Run a block as one transaction outside a request. Requires an app context."""
    try:
        yield
        commit()
    except BaseException:
        session.info.pop("after_commit", None)
        session.rollback()
        raise


def init_database(app: Flask, settings: Settings) -> None:
    """Make each request one transaction, which commits unless the response is an error."""
    app.extensions["database"] = create_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        # Statement parameters hold transcripts and addresses, which must not reach the logs.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": CONNECTION_OPTIONS},
    )
    app.before_request(_receive_json_body)
    app.after_request(_commit_request)
    app.teardown_appcontext(_close_session)


def _receive_json_body() -> None:
    """Read the body before the first query, so that slow clients cannot exhaust the pool."""
    if request.is_json:
        request.get_data()


def _commit_request(response: Response) -> Response:
    if "database_session" in g and response.status_code < 400:
        commit()
    return response


def _close_session(_error: BaseException | None) -> None:
    if "database_session" in g:
        session.close()
