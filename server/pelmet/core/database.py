from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import datetime

from psycopg import Copy
from sqlalchemy import BigInteger, DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session, registry

from pelmet.core.settings import DatabaseSettings

# Both are below the app's 10 s request timeout, so that the app receives the 503.
CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 8

CONSTRAINT_NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True), int: BigInteger, str: Text},
    )


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        make_url(settings.database_url.get_secret_value()).set(drivername="postgresql+psycopg"),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


@contextmanager
def open_copy(session: Session, statement: str) -> Iterator[Copy]:
    """Starts a `COPY ... FROM STDIN` in the session's transaction."""
    with (
        closing(session.connection().connection.cursor()) as cursor,
        cursor.copy(statement) as copy,
    ):
        yield copy
