from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pelmet.core.database import Base


class LibraryItemRow(Base):
    __tablename__ = "library_items"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    manifest_index: Mapped[int] = mapped_column(unique=True)
    category: Mapped[str]
    search_text: Mapped[str]
    data: Mapped[dict[str, Any]] = mapped_column(JSONB)
