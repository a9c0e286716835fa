"""Generates the seamless materials, their catalogue pictures and the app's three swatches."""

import argparse

import numpy as np
from PIL import Image

from pelmet_library.catalogue.items import MaterialItem
from pelmet_library.catalogue.materials import MATERIALS_BY_SLUG
from pelmet_library.images import Pixels, convert_to_image, save_jpeg
from pelmet_library.manifest import build_manifest_entry, save_manifest_entry
from pelmet_library.paths import CONTENT_DIRECTORY, SWATCH_DIRECTORY

IMAGE_SIZE_PX = 720
SWATCH_SIZE_PX = 400
SWATCH_NAMES_BY_SLUG = {
    "sage-check": "check",
    "oatmeal-linen": "linen",
    "midnight-garden-print": "botanical",
}


def resize_tile(tile: Pixels, size_px: int) -> Image.Image:
    """Resize with wrapped padding, so that the filter reads across the tile's edges."""
    padding_px = 16
    padded = np.pad(tile, ((padding_px, padding_px), (padding_px, padding_px), (0, 0)), "wrap")
    box = (padding_px, padding_px, padding_px + len(tile), padding_px + len(tile))
    return convert_to_image(padded).resize((size_px, size_px), Image.Resampling.LANCZOS, box)


def generate_material(item: MaterialItem) -> None:
    slug, material_range = item.listing.slug, item.material_range
    random = np.random.default_rng(list(slug.encode()))
    tile = item.create_tile(random).astype(np.float32)
    picture = convert_to_image(material_range.create_picture(random, tile))
    picture.thumbnail((IMAGE_SIZE_PX, IMAGE_SIZE_PX), Image.Resampling.LANCZOS)

    image_file, texture_file = f"images/{slug}.jpg", f"textures/{slug}.jpg"
    save_jpeg(picture, CONTENT_DIRECTORY / image_file)
    save_jpeg(
        resize_tile(tile, material_range.texture_size_px),
        CONTENT_DIRECTORY / texture_file,
        quality=86,
    )
    if slug in SWATCH_NAMES_BY_SLUG:
        swatch_path = SWATCH_DIRECTORY / f"{SWATCH_NAMES_BY_SLUG[slug]}.jpg"
        save_jpeg(resize_tile(tile, SWATCH_SIZE_PX), swatch_path)
    save_manifest_entry(
        build_manifest_entry(
            item.listing,
            material_range.terms,
            (material_range.tile_size_m, material_range.tile_size_m),
            image_file,
            texture_file,
            material_range.pattern_repeat_m,
        )
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--only", nargs="+", choices=MATERIALS_BY_SLUG, metavar="SLUG")
    for slug in parser.parse_args().only or MATERIALS_BY_SLUG:
        generate_material(MATERIALS_BY_SLUG[slug])
        print(f"Generated {slug}", flush=True)


if __name__ == "__main__":
    main()
