"""Combines images into build/library/contact-sheet.jpg, on the app's card colour."""

import argparse
from math import ceil
from pathlib import Path

from PIL import Image, ImageDraw, ImageOps

from pelmet_library.images import save_jpeg
from pelmet_library.paths import DRAFT_DIRECTORY

SHEET_WIDTH_PX = 1560
GAP_PX = 16
CARD_COLOR = "#f1eee8"


def create_contact_sheet(image_paths: list[Path]) -> Image.Image:
    column_count = ceil((1.3 * len(image_paths)) ** 0.5)
    row_count = ceil(len(image_paths) / column_count)
    cell_size_px = SHEET_WIDTH_PX // column_count
    image_size_px = cell_size_px - GAP_PX
    sheet = Image.new("RGB", (SHEET_WIDTH_PX, row_count * cell_size_px), CARD_COLOR)
    for index, path in enumerate(image_paths):
        left, top = index % column_count * cell_size_px, index // column_count * cell_size_px
        thumbnail = ImageOps.pad(Image.open(path).convert("RGBA"), (image_size_px, image_size_px))
        sheet.paste(thumbnail, (left, top), thumbnail)
        ImageDraw.Draw(sheet).text((left, top + image_size_px), path.stem, "black")
    return sheet


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("image_paths", nargs="+", type=Path)
    sheet = create_contact_sheet(parser.parse_args().image_paths)
    save_jpeg(sheet, DRAFT_DIRECTORY / "contact-sheet.jpg", quality=90)


if __name__ == "__main__":
    main()
