"""Converts a record's `data` to the JSON text that the server stores."""

from typing import Any

from pydantic_core import from_json, to_json


def require_json_object(value: object) -> dict[str, Any]:
    if isinstance(value, dict):
        return value
    raise ValueError(f"must be a JSON object, received {type(value).__name__}")


def contains_nul(data_json: bytes) -> bool:
    # Escaped backslashes are removed first, so that a literal backslash before "u0000" passes.
    return b"\\" in data_json and rb"\u0000" in data_json.replace(rb"\\", b"")


def encode_storable_json(value: object) -> str:
    """Raises `ValueError` unless every JSON parser can read the result."""
    data = require_json_object(value)
    try:
        data_json = to_json(data)
        from_json(data_json, allow_inf_nan=False)
    except ValueError:
        raise ValueError(
            "must not contain a lone surrogate, NaN, infinity or deep nesting"
        ) from None
    if contains_nul(data_json):
        raise ValueError("must not contain NUL")
    return data_json.decode()
