import unicodedata

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from pelmet.library.models import LibraryItemRow
from pelmet.library.schemas import LibraryItem, LibraryPage, LibraryQuery


def normalize_search_text(text: str) -> str:
    """Removes case, accents and NUL, which PostgreSQL text cannot hold."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().replace("\0", " ")
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def search_library(session: Session, query: LibraryQuery) -> LibraryPage:
    conditions = [
        LibraryItemRow.search_text.contains(word, autoescape=True)
        for word in normalize_search_text(query.q).split()
    ]
    if query.category:
        conditions.append(LibraryItemRow.category == query.category)

    total = session.scalars(select(func.count(LibraryItemRow.id)).where(*conditions)).one()
    page_data = session.scalars(
        select(LibraryItemRow.data)
        .where(*conditions)
        .order_by(LibraryItemRow.manifest_index)
        .offset(query.offset)
        .limit(query.limit)
    )
    next_offset = query.offset + query.limit
    return LibraryPage(
        items=[LibraryItem.model_validate(data) for data in page_data],
        total=total,
        next_offset=next_offset if next_offset < total else None,
    )
