from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pelmet.records.curtain_layer import CurtainHardware, CurtainStyle
from pelmet.records.fields import (
    BandHeightMetres,
    CamelCaseModel,
    CurrencyCode,
    DecimalFraction,
    DecimalString,
    Fraction,
    Fullness,
    MediaKey,
    Name,
    ShortText,
    SizeMetres,
    require_decimal_range,
)
from pelmet.records.product import ProductSnapshot, Unit
from pelmet.records.settings import Allowances, Charge


class ProductRow(CamelCaseModel):
    id: UUID
    product_id: UUID | None = None
    product: ProductSnapshot | None = None
    unit_price: DecimalString | None = None
    quantity_override: DecimalString | None = None


class BaseLine(CamelCaseModel):
    id: UUID
    layer_id: UUID | None = None
    name: Name
    note: ShortText | None = None
    is_size_estimated: bool
    is_size_edited: bool = Field(
        default=False, description="The sizes were typed or confirmed in the order."
    )
    amount: DecimalString | None = Field(default=None, description="Absent on a blocked line.")


class CurtainPart(ProductRow):
    """A joined fabric is a `main` part with `bandWidthShare` or `bandHeightM`."""

    role: Literal["main", "sheer", "valance", "lining"]
    fullness: Fullness | None = None
    depth_m: SizeMetres | None = None
    band_width_share: DecimalFraction | None = None
    band_height_m: BandHeightMetres | None = None
    is_cut_in_widths: bool
    is_from_layer: bool = Field(default=False, description="False for a part added in the order.")


class LineCharge(Charge):
    quantity_override: DecimalString | None = None


class CurtainLine(BaseLine):
    style: CurtainStyle
    hardware: CurtainHardware
    width_m: SizeMetres | None = None
    drop_m: SizeMetres | None = None
    fullness: Fullness
    parts: list[CurtainPart] = Field(max_length=12)
    charges: list[LineCharge] = Field(max_length=60)
    computed_metres: DecimalString | None = None


class WallLine(BaseLine, ProductRow):
    wall_width_m: SizeMetres | None = None
    wall_height_m: SizeMetres | None = None
    width_share: DecimalFraction | None = Field(
        default=None, description="The fraction of its layer's width that a joined product covers."
    )
    height_share: DecimalFraction | None = Field(
        default=None, description="The fraction of its layer's height that a joined product covers."
    )
    computed_qty: DecimalString | None = None
    unit: Unit | None = None


class ItemLine(BaseLine, ProductRow):
    quantity: DecimalString | None = None
    unit: Unit


class Space(CamelCaseModel):
    id: UUID
    name: Name
    scheme_id: UUID | None = None
    image_key: MediaKey | None = None
    image_crop_top: Fraction | None = Field(
        default=None, description="Where the quote's crop starts, as a fraction of the height."
    )
    curtain_lines: list[CurtainLine]
    wall_lines: list[WallLine]
    item_lines: list[ItemLine]


class OrderData(CamelCaseModel):
    customer_id: UUID
    scheme_id: UUID | None = None
    created_on: date
    spaces: list[Space]
    discount: DecimalString
    currency: CurrencyCode
    tax_rate: DecimalFraction
    allowances: Allowances


class OrderStatusData(CamelCaseModel):
    status: Literal["draft", "confirmed", "inProduction", "installed", "closed", "cancelled"]


class PaymentData(CamelCaseModel):
    order_id: UUID
    amount: Annotated[DecimalString, require_decimal_range("0.001", "999999999999999")]
    at: date
    note: ShortText | None = None
