"""Path-traces the furniture and accessory cut-outs."""

import argparse

from pelmet_library.catalogue.accessories import ACCESSORIES
from pelmet_library.catalogue.furniture import FURNITURE
from pelmet_library.catalogue.items import CutoutItem
from pelmet_library.cutouts.studio import render_cutout
from pelmet_library.manifest import build_manifest_entry, save_manifest_entry
from pelmet_library.paths import CONTENT_DIRECTORY, DRAFT_DIRECTORY

CUTOUTS_BY_SLUG = {item.listing.slug: item for item in [*FURNITURE, *ACCESSORIES]}
PIXEL_COUNT_BY_CATEGORY = {"furniture": 560_000, "accessory": 360_000}
SAMPLE_COUNT = 16
DRAFT_PIXEL_COUNT = 60_000
DRAFT_SAMPLE_COUNT = 6


def render_draft(item: CutoutItem) -> None:
    image, _ = render_cutout(item, DRAFT_PIXEL_COUNT, DRAFT_SAMPLE_COUNT)
    image.save(DRAFT_DIRECTORY / f"{item.listing.slug}.png")


def render_library_item(item: CutoutItem) -> None:
    image, frame = render_cutout(item, PIXEL_COUNT_BY_CATEGORY[item.terms.category], SAMPLE_COUNT)
    image_file = f"images/{item.listing.slug}.webp"
    image.save(CONTENT_DIRECTORY / image_file, quality=92)
    size_m = (frame.width, frame.height)
    save_manifest_entry(
        build_manifest_entry(item.listing, item.terms, size_m, image_file, image_file)
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--only", nargs="+", choices=CUTOUTS_BY_SLUG, metavar="SLUG")
    parser.add_argument("--draft", action="store_true", help="write small images to build/library")
    arguments = parser.parse_args()
    render_item = render_draft if arguments.draft else render_library_item
    for slug in arguments.only or CUTOUTS_BY_SLUG:
        render_item(CUTOUTS_BY_SLUG[slug])
        print(f"Rendered {slug}", flush=True)


if __name__ == "__main__":
    main()
