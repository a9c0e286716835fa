from typing import Literal
from uuid import UUID

from pydantic import Field

from pelmet.records.fields import (
    BandHeightMetres,
    CamelCaseModel,
    DecimalFraction,
    Fraction,
    Fullness,
    SizeMetres,
)
from pelmet.records.layer import BaseLayer, Brightness

CurtainStyle = Literal["pinchPleat", "pencilPleat", "eyelet", "wave", "roman"]
CurtainHardware = Literal["pole", "track"]


class CurtainFabric(CamelCaseModel):
    product_id: UUID | None = None
    finish: Literal["matte", "satin", "velvet"]


class CurtainValance(CurtainFabric):
    style: Literal["gathered", "swag"]
    depth_m: SizeMetres


class VerticalBand(CamelCaseModel):
    product_id: UUID | None = Field(default=None, description="Absent for the main fabric.")
    width_share: DecimalFraction


class HorizontalBand(CamelCaseModel):
    product_id: UUID | None = Field(default=None, description="Absent for the main fabric.")
    edge: Literal["top", "bottom"]
    height_m: BandHeightMetres


class CurtainParams(CamelCaseModel):
    arrangement: Literal["pair", "left", "right"]
    is_tied_back: bool
    hardware: CurtainHardware
    pole_finish: Literal["iron", "brass", "steel"]
    opening: Fraction = Field(description="0 is closed; 1 is fully open or raised.")
    fullness: Fullness
    brightness: Brightness
    main: CurtainFabric
    sheer: CurtainFabric | None = None
    lining: CurtainFabric | None = None
    valance: CurtainValance | None = None
    vertical_bands: list[VerticalBand] = Field(
        max_length=5, description="From each panel's leading edge. Empty, or the shares sum to 1."
    )
    horizontal_band: HorizontalBand | None = None
    is_irregular: bool
    arch_rise_share: Fraction = Field(description="The arch's rise as a fraction of the height.")


class CurtainLayer(BaseLayer):
    kind: Literal["curtain"]
    template_id: CurtainStyle
    params: CurtainParams
