from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from pelmet.records.curtain_layer import CurtainLayer
from pelmet.records.fields import CamelCaseModel, MediaKey
from pelmet.records.furniture_layer import FurnitureLayer
from pelmet.records.surface_layers import HardFinishLayer, PanelLayer, WallLayer

Layer = Annotated[
    CurtainLayer | WallLayer | PanelLayer | HardFinishLayer | FurnitureLayer,
    Field(discriminator="kind"),
]


class SchemeData(CamelCaseModel):
    # The form accepts 60 characters; a conflict appends " (copy)".
    name: str = Field(min_length=1, max_length=80)
    customer_id: UUID | None = None
    parent_scheme_id: UUID | None = None
    created_at: AwareDatetime = Field(description="Both sides of a conflict keep the same value.")
    photo_key: MediaKey
    photo_width_px: int = Field(gt=0)
    photo_height_px: int = Field(gt=0)
    thumb_key: MediaKey | None = None
    layers: list[Layer] = Field(max_length=40)
