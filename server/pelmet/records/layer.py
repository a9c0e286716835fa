"""The fields that every layer kind has."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pelmet.records.fields import CamelCaseModel, Fraction, MediaKey, Name, SizeMetres
from pelmet.records.product import ProductSnapshot

Brightness = Annotated[float, Field(ge=0.25, le=2.5, description="1 matches the room.")]


class PhotoPoint(CamelCaseModel):
    """A position as fractions of the photo's width and height. It may lie outside the photo."""

    x: float
    y: float


Polygon = Annotated[list[PhotoPoint], Field(min_length=3, max_length=32)]


class MaskStroke(CamelCaseModel):
    tool: Literal["selectObject", "selectSurface", "brush", "eraser", "polygon"]
    points: list[PhotoPoint] = Field(min_length=1, max_length=200)
    radius: Fraction = Field(description="A fraction of the image's long edge.")


class BaseLayer(CamelCaseModel):
    id: UUID
    name: Name
    z: int
    corners: tuple[PhotoPoint, PhotoPoint, PhotoPoint, PhotoPoint] = Field(
        description="The plane: top left, top right, bottom right, bottom left."
    )
    points: Polygon = Field(description="The outline, clockwise.")
    width_m: SizeMetres
    height_m: SizeMetres
    is_width_measured: bool
    is_height_measured: bool
    product_ids: list[UUID] = Field(max_length=16)
    product_snapshots: list[ProductSnapshot] = Field(max_length=16)
    mask_key: MediaKey | None = Field(
        default=None, description="A PNG over the whole photo, opaque where the photo is in front."
    )
    mask_strokes: list[MaskStroke] = Field(max_length=500)
    is_mask_automatic: bool
    is_hidden: bool
    is_locked: bool
    is_excluded_from_quote: bool
