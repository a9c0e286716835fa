from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pelmet.records.fields import (
    CamelCaseModel,
    DecimalString,
    LongText,
    MediaKey,
    Name,
    ShortText,
    require_decimal_range,
)

ProductCategory = Literal[
    "curtainFabric",
    "sheer",
    "wallpaper",
    "wallCloth",
    "panelFinish",
    "flooring",
    "tile",
    "ceiling",
    "featureWall",
    "furniture",
    "accessory",
]
Unit = Literal["m", "roll", "m2", "piece", "set"]
TextureSizeMetres = Annotated[DecimalString, require_decimal_range("0.01", "20")]


class Material(CamelCaseModel):
    """The fields that drawing and usage calculation need."""

    name: Name
    model: ShortText | None = None
    category: ProductCategory
    unit: Unit
    roll_width_m: Annotated[DecimalString, require_decimal_range("0.1", "4")] | None = None
    roll_length_m: Annotated[DecimalString, require_decimal_range("0.1", "200")] | None = None
    pattern_repeat_m: Annotated[DecimalString, require_decimal_range("0", "3")] | None = None
    fixed_height: bool
    texture_key: MediaKey | None = Field(
        default=None, description="A seamless tile, or a cut-out for furniture and accessories."
    )
    texture_width_m: TextureSizeMetres | None = None
    texture_height_m: TextureSizeMetres | None = None


class ProductData(Material):
    price: DecimalString
    image_keys: list[MediaKey] = Field(max_length=9)
    notes: LongText | None = None
    library_item_id: UUID | None = None


class ProductSnapshot(Material):
    """A product as it was when a layer or an order line took it."""

    product_id: UUID = Field(description="Equals `libraryItemId` for an uncopied library item.")
    library_item_id: UUID | None = None
    price: DecimalString | None = Field(default=None, description="Absent for a library item.")
    image_key: MediaKey | None = None
