import pytest
from pydantic import ValidationError


@pytest.mark.parametrize("signing_key", [None, "", "k" * 31])
def test_missing_or_short_signing_key_is_refused(build_settings, signing_key):
    with pytest.raises(ValidationError, match="signing_key"):
        build_settings(signing_key=signing_key)
