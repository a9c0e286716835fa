from datetime import datetime

from sqlalchemy import Index, false, func, text
from sqlalchemy.orm import Mapped, mapped_column

from pelmet.auth.models import UserIdPrimaryKey
from pelmet.core.database import Base

# Literal SQL, because a bound parameter would not match the partial index in a prepared plan.
IS_MISSING = text("uploaded_at IS NULL AND reference_count > 0")


class MediaRow(Base):
    __tablename__ = "media"
    __table_args__ = (Index("ix_media_missing", "owner_id", postgresql_where=IS_MISSING),)

    owner_id: Mapped[UserIdPrimaryKey]
    key: Mapped[str] = mapped_column(primary_key=True)
    uploaded_at: Mapped[datetime | None]
    # A product has named the key, so a snapshot on an offline device may still need it.
    retained: Mapped[bool] = mapped_column(server_default=false())
    # The number of live records that name the key.
    reference_count: Mapped[int] = mapped_column(server_default="0")
    # The last upload or change of `reference_count`.
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())
