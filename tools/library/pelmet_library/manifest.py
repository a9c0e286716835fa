"""Writes the manifest that the server loads."""

import json
from uuid import NAMESPACE_URL, uuid5

from pelmet_library.catalogue.items import Listing, SaleTerms
from pelmet_library.paths import CONTENT_DIRECTORY

MANIFEST_PATH = CONTENT_DIRECTORY / "manifest.json"
ID_NAMESPACE = uuid5(NAMESPACE_URL, "pelmet:library")

ManifestEntry = dict[str, str | bool | list[str]]


def _format_metres(length_m: float | None) -> str | None:
    return None if length_m is None else f"{round(length_m, 3):g}"


def build_manifest_entry(
    listing: Listing,
    terms: SaleTerms,
    texture_size_m: tuple[float, float],
    image_file: str,
    texture_file: str,
    pattern_repeat_m: float | None = None,
) -> ManifestEntry:
    entry = {
        "id": str(uuid5(ID_NAMESPACE, listing.slug)),
        "slug": listing.slug,
        "name": listing.name,
        "model": listing.model,
        "category": terms.category,
        "unit": terms.unit,
        "tags": listing.tags.split(),
        "rollWidthM": _format_metres(terms.roll_width_m),
        "rollLengthM": _format_metres(terms.roll_length_m),
        "patternRepeatM": _format_metres(pattern_repeat_m),
        "fixedHeight": terms.fixed_height,
        "textureWidthM": _format_metres(texture_size_m[0]),
        "textureHeightM": _format_metres(texture_size_m[1]),
        "imageFile": image_file,
        "textureFile": texture_file,
    }
    return {key: value for key, value in entry.items() if value is not None}


def save_manifest_entry(entry: ManifestEntry) -> None:
    """Replace the entry that has the same slug, or append `entry`."""
    entries_by_slug = {
        item["slug"]: item for item in json.loads(MANIFEST_PATH.read_bytes())["items"]
    }
    entries_by_slug[entry["slug"]] = entry
    manifest = {"items": list(entries_by_slug.values())}
    MANIFEST_PATH.write_text(json.dumps(manifest, indent=2, ensure_ascii=False) + "\n", "utf-8")
