"""The types that describe a library item."""

from collections.abc import Callable
from dataclasses import dataclass

from pelmet_library.cutouts.framing import View
from pelmet_library.materials.noise import TileFactory
from pelmet_library.pictures.shading import PictureFactory


@dataclass(frozen=True)
class SaleTerms:
    category: str
    unit: str
    roll_width_m: float | None = None
    roll_length_m: float | None = None
    fixed_height: bool = False


@dataclass(frozen=True)
class Listing:
    slug: str  # The item's id derives from it, so it never changes.
    name: str
    model: str
    tags: str  # Separated by spaces.


@dataclass(frozen=True)
class MaterialRange:
    """What the colourways of one kind of material share."""

    terms: SaleTerms
    tile_size_m: float
    create_picture: PictureFactory
    pattern_repeat_m: float | None = None
    texture_size_px: int = 512


@dataclass(frozen=True)
class MaterialItem:
    listing: Listing
    material_range: MaterialRange
    create_tile: TileFactory


@dataclass(frozen=True)
class CutoutItem:
    listing: Listing
    terms: SaleTerms
    view: View
    add_model: Callable[[], None]
