"""The base model and the field types that record models share."""

from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MEDIA_KEY_PATTERN = r"^[0-9a-f]{64}\.(jpg|png|webp)$"


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, allow_inf_nan=False)


def require_decimal_range(minimum: str, maximum: str) -> AfterValidator:
    lower_bound, upper_bound = Decimal(minimum), Decimal(maximum)

    def validate_range(value: str) -> str:
        if not lower_bound <= Decimal(value) <= upper_bound:
            raise ValueError(f"must be between {minimum} and {maximum}, received {value}")
        return value

    return AfterValidator(validate_range)


# A string, because `Decimal` generates `number | string` and can serialise as "1E+2".
DecimalString = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,18}(\.[0-9]{1,8})?$")]
SizeMetres = Annotated[DecimalString, require_decimal_range("0.1", "20")]
BandHeightMetres = Annotated[DecimalString, require_decimal_range("0.01", "20")]
Fullness = Annotated[DecimalString, require_decimal_range("1", "3")]
DecimalFraction = Annotated[DecimalString, require_decimal_range("0", "1")]
Fraction = Annotated[float, Field(ge=0, le=1)]

MediaKey = Annotated[str, StringConstraints(pattern=MEDIA_KEY_PATTERN)]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
Name = Annotated[str, StringConstraints(min_length=1, max_length=60)]
ShortText = Annotated[str, StringConstraints(max_length=200)]
LongText = Annotated[str, StringConstraints(max_length=4000)]
