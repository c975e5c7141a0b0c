"""The declarative base, the engine and query helpers."""

from collections.abc import Collection
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar, TypeVar

from pydantic_core import from_json
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Engine,
    Enum,
    MetaData,
    Row,
    SQLColumnExpression,
    Text,
    any_,
    create_engine,
    literal,
    make_url,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Session

from naklen.core.errors import InvalidInputError, NotFoundError

JsonObject = dict[str, Any]
AnyRow = Row[*tuple[Any, ...]]

# Each has its own share of the pool, so that a surge of writes does not delay the scores.
REQUEST_CONNECTION_COUNT = 10
CACHE_CONNECTION_COUNT = 5
# A host that vanishes closes no socket. Keepalives let the client abandon its query, and the
# server release the client's locks, within 30 s.
CONNECTION_OPTIONS = {
    "connect_timeout": 3,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
    "options": "-c timezone=UTC"
    " -c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3",
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB(none_as_null=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=REQUEST_CONNECTION_COUNT + CACHE_CONNECTION_COUNT,
        max_overflow=0,
        pool_pre_ping=True,
        pool_timeout=5,
        hide_parameters=True,
        # The standard library's parser took a sixth of the time of loading an event list.
        json_deserializer=from_json,
        connect_args=CONNECTION_OPTIONS,
    )


def match_any(column: SQLColumnExpression[Any], values: Collection[str]) -> ColumnElement[bool]:
    """`column IN values` with one array parameter, so the number of values is not limited."""
    return column == any_(literal(list(values), ARRAY(Text)))


Model = TypeVar("Model", bound=Base)


def lock_row(session: Session, model: type[Model], row_id: str) -> Model:
    """Return the row locked for update, or raise `NotFoundError`."""
    # FOR NO KEY UPDATE does not block the insertion of rows that refer to this one.
    row = session.get(model, row_id, with_for_update={"key_share": True})
    if row is None:
        raise NotFoundError(f"{model.__name__} {row_id!r} does not exist")
    return row


def check_reference(session: Session, model: type[Base], field: str, row_id: str) -> None:
    """Raise `InvalidInputError` for `field` unless a row of `model` has the id `row_id`."""
    if session.get(model, row_id) is None:
        raise InvalidInputError.from_field(field, row_id, "is not in the catalog")
