from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from pelmet.records.fields import CamelCaseModel, LongText, Name, ShortText


class CustomerData(CamelCaseModel):
    name: Name
    phone: ShortText | None = None
    address: ShortText | None = None
    type: Literal["prospective", "key", "purchased"]
    notes: LongText | None = None
    archived: bool


class FollowUpData(CamelCaseModel):
    customer_id: UUID
    stage: Literal["preSale", "afterSale"]
    text: LongText = Field(min_length=1)
    at: date
    next_at: date | None = None
