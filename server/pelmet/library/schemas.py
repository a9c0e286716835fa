from typing import Literal
from uuid import UUID

from pydantic import Field

from pelmet.core.schemas import ResponseModel
from pelmet.records.fields import CamelCaseModel, MediaKey, Name, ShortText
from pelmet.records.product import Material, ProductCategory


class LibraryMaterial(Material):
    id: UUID
    slug: str = Field(min_length=1)
    tags: list[Name]


class LibraryItem(LibraryMaterial):
    image_key: MediaKey


class LibraryQuery(CamelCaseModel):
    category: Literal[ProductCategory, ""] = Field(default="", description="Empty for all.")
    q: ShortText = Field(default="", description="Words that the name, model or tags all contain.")
    offset: int = Field(default=0, ge=0, le=1_000_000)
    limit: int = Field(default=100, ge=1, le=500)


class LibraryPage(ResponseModel):
    items: list[LibraryItem]
    total: int = Field(description="The number of matching items on all pages.")
    next_offset: int | None = Field(default=None, description="Absent on the last page.")
