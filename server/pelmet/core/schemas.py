from pydantic import ConfigDict

from pelmet.records.fields import CamelCaseModel


class ResponseModel(CamelCaseModel):
    """A model that the server constructs with snake_case arguments and sends in camelCase."""

    model_config = ConfigDict(validate_by_name=True)
