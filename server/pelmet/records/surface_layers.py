"""Layers that project a flat pattern onto a plane: walls, panels and hard finishes."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from pelmet.records.fields import CamelCaseModel, DecimalFraction
from pelmet.records.layer import BaseLayer, Brightness, Polygon

PatternSizeMetres = Annotated[float, Field(ge=0.01, le=5)]


class SurfaceParams(CamelCaseModel):
    blend_percent: int = Field(ge=0, le=100)
    brightness: Brightness
    old_surface: Literal["automatic", "pale", "patterned"]
    cutouts: list[Polygon] = Field(max_length=16)
    offset_x_m: float
    offset_y_m: float
    rotation_degrees: float


class WallBand(CamelCaseModel):
    product_id: UUID | None = None
    share: DecimalFraction


class WallParams(SurfaceParams):
    pattern_match: Literal["straight", "halfDrop"]
    band_direction: Literal["vertical", "horizontal"]
    bands: list[WallBand] = Field(
        min_length=1, max_length=5, description="From the left or the top. The shares sum to 1."
    )


class WallLayer(BaseLayer):
    kind: Literal["wall"]
    params: WallParams


class PanelRegion(CamelCaseModel):
    product_id: UUID | None = None
    shape: Literal["diamond", "square", "round", "herringbone", "fluted", "hexagon"]
    grid_size_m: PatternSizeMetres


class PanelSurround(PanelRegion):
    layout: Literal["border", "sides"]
    width_m: PatternSizeMetres


class PanelParams(SurfaceParams):
    construction: Literal["upholstered", "hard"]
    trim: Literal["none", "buttons", "metal"]
    center: PanelRegion
    surround: PanelSurround | None = Field(default=None, description="Set on a combined panel.")


class PanelLayer(BaseLayer):
    kind: Literal["panel"]
    params: PanelParams


class HardFinishParams(SurfaceParams):
    product_id: UUID | None = None
    layout: Literal["continuous", "straight", "staggered", "herringbone", "diagonal"]
    piece_width_m: PatternSizeMetres
    piece_length_m: PatternSizeMetres
    grout_width_m: float = Field(ge=0, le=0.05)
    grout_color: Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$")]


class HardFinishLayer(BaseLayer):
    kind: Literal["floor", "tile", "ceiling", "featureWall"]
    params: HardFinishParams
