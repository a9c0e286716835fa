"""Replaces the public library with a manifest's items. Running it again changes nothing."""

import argparse
import hashlib
import sys
from collections import Counter
from pathlib import Path
from typing import Annotated

from pydantic import StringConstraints, field_validator
from sqlalchemy import delete, text
from sqlalchemy.orm import Session

from pelmet.core.database import create_database_engine
from pelmet.core.settings import StorageSettings
from pelmet.library.models import LibraryItemRow
from pelmet.library.schemas import LibraryMaterial
from pelmet.library.search import normalize_search_text
from pelmet.media.files import create_temporary_path, get_image_type, get_library_directory
from pelmet.records.fields import CamelCaseModel

ImageFileName = Annotated[str, StringConstraints(pattern=r"\.(jpg|png|webp)$")]


class ManifestItem(LibraryMaterial):
    """File names are relative to the manifest."""

    image_file: ImageFileName
    texture_file: ImageFileName | None = None


class Manifest(CamelCaseModel):
    items: list[ManifestItem]

    @field_validator("items")
    @classmethod
    def require_unique_ids(cls, items: list[ManifestItem]) -> list[ManifestItem]:
        for item_id, count in Counter(item.id for item in items).items():
            if count > 1:
                raise ValueError(f"id {item_id} occurs {count} times")
        return items


def import_image(source_path: Path, media_directory: Path) -> str:
    """Copies the image into the library directory and returns its media key.

    Images of earlier manifests stay, because a device may have cached an older item list.
    """
    content = source_path.read_bytes()
    image_type = get_image_type(source_path.name)
    if not image_type.signature.match(content):
        raise ValueError(f"{source_path} is not {image_type.content_type}")

    key = hashlib.sha256(content).hexdigest() + source_path.suffix
    target_path = get_library_directory(media_directory) / key
    if not target_path.exists():
        target_path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = create_temporary_path(media_directory)
        temporary_path.write_bytes(content)
        temporary_path.replace(target_path)
    return key


def load_library(session: Session, manifest_path: Path, media_directory: Path) -> int:
    """Returns the number of items loaded."""
    manifest = Manifest.model_validate_json(manifest_path.read_bytes())
    source_directory = manifest_path.parent
    # The lock serialises concurrent loads and does not block readers.
    session.execute(text("LOCK TABLE library_items IN EXCLUSIVE MODE"))
    session.execute(delete(LibraryItemRow))
    for index, item in enumerate(manifest.items):
        data = item.model_dump(mode="json", by_alias=True, exclude={"image_file", "texture_file"})
        data["imageKey"] = import_image(source_directory / item.image_file, media_directory)
        if item.texture_file is not None:
            data["textureKey"] = import_image(source_directory / item.texture_file, media_directory)
        search_text = normalize_search_text(" ".join([item.name, item.model or "", *item.tags]))
        session.add(
            LibraryItemRow(
                id=item.id,
                manifest_index=index,
                category=item.category,
                search_text=search_text,
                data=data,
            )
        )
    return len(manifest.items)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("manifest_path", type=Path)
    manifest_path: Path = parser.parse_args().manifest_path
    settings = StorageSettings()
    try:
        with Session(create_database_engine(settings)) as session, session.begin():
            item_count = load_library(session, manifest_path, settings.media_directory)
    except (OSError, ValueError) as error:
        sys.exit(f"Cannot load {manifest_path}; the library is unchanged. {error}")
    sys.stdout.write(f"Loaded {item_count} library items\n")


if __name__ == "__main__":
    main()
