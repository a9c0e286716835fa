"""Writes `openapi.json`, from which the app's types are generated."""

import argparse
import json
import sys
from pathlib import Path

from pelmet.main import create_unconfigured_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail if the file is out of date")
    arguments = parser.parse_args()

    document = json.dumps(create_unconfigured_app().openapi(), indent=2) + "\n"
    if not arguments.check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        sys.exit(f"{OPENAPI_PATH.name} is out of date. Run `npm run generate:api`.")


if __name__ == "__main__":
    main()
