"""Neither table has a foreign key to `users`, because PostgreSQL checks one row by row.

A push and an account deletion both hold the user's row lock, which gives the same guarantee.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pelmet.core.database import Base
from pelmet.sync.schemas import RecordType


class RecordRow(Base):
    __tablename__ = "records"
    __table_args__ = (UniqueConstraint("owner_id", "version"),)

    owner_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[RecordType] = mapped_column(Text, primary_key=True)
    version: Mapped[int]
    # The whole `SyncRecord`, serialised once at write time, so that a pull only concatenates.
    record_json: Mapped[str]


class ReplacedChangeRow(Base):
    """An accepted change that a later one has replaced in `records`.

    Never pruned: it makes retries idempotent and reveals a restore.
    """

    __tablename__ = "replaced_changes"
    __table_args__ = (UniqueConstraint("owner_id", "version"),)

    owner_id: Mapped[UUID] = mapped_column(primary_key=True)
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[RecordType] = mapped_column(Text, primary_key=True)
    version: Mapped[int]
    updated_at: Mapped[datetime]
