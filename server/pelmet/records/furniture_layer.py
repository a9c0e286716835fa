from typing import Literal
from uuid import UUID

from pydantic import Field

from pelmet.records.fields import CamelCaseModel, MediaKey
from pelmet.records.layer import BaseLayer, Brightness, MaskStroke


class FurnitureParams(CamelCaseModel):
    product_id: UUID
    is_flipped: bool
    brightness: Brightness
    cutout_key: MediaKey | None = Field(
        default=None, description="The product's photo with its background removed."
    )
    cutout_strokes: list[MaskStroke] = Field(max_length=500)
    is_cutout_automatic: bool


class FurnitureLayer(BaseLayer):
    """`corners` hold the position, scale and rotation."""

    kind: Literal["furniture"]
    params: FurnitureParams
