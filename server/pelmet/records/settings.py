from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pelmet.records.fields import (
    CamelCaseModel,
    CurrencyCode,
    DecimalFraction,
    DecimalString,
    Fullness,
    LongText,
    MediaKey,
    Name,
    ShortText,
    require_decimal_range,
)

AllowanceMetres = Annotated[DecimalString, require_decimal_range("0", "2")]


class Allowances(CamelCaseModel):
    side_hem_m: AllowanceMetres
    top_bottom_allowance_m: AllowanceMetres


class Charge(CamelCaseModel):
    id: UUID
    name: Name
    price: DecimalString
    basis: Literal["perPanel", "perWidthMetre", "perWindow"]
    applies_to: Literal["everyWindow", "curtains", "sheers", "blinds", "poles", "tracks"]


class SettingsData(CamelCaseModel):
    business_name: str = Field(max_length=60)
    logo_key: MediaKey | None = None
    contact: ShortText | None = None
    terms: LongText | None = None
    currency: CurrencyCode
    tax_rate: DecimalFraction = Field(description="0.21 is 21%.")
    default_fullness: Fullness
    allowances: Allowances
    charges: list[Charge] = Field(max_length=30)
