"""Locations of the generated files."""

from pathlib import Path

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
CONTENT_DIRECTORY = REPOSITORY_DIRECTORY / "server" / "library-content"
SWATCH_DIRECTORY = REPOSITORY_DIRECTORY / "src" / "assets" / "swatches"
SAMPLE_ROOM_DIRECTORY = REPOSITORY_DIRECTORY / "src" / "assets" / "sample-rooms"
DRAFT_DIRECTORY = REPOSITORY_DIRECTORY / "build" / "library"
