"""Voiles, woven wide enough to hang without seams."""

from functools import partial

from pelmet_library.catalogue.items import Listing, MaterialItem, MaterialRange, SaleTerms
from pelmet_library.materials.weaves import create_voile
from pelmet_library.pictures.cloth import create_sheer_picture

VOILE = MaterialRange(
    SaleTerms("sheer", "m", roll_width_m=3, fixed_height=True), 0.24, create_sheer_picture
)
WIDE_VOILE = MaterialRange(
    SaleTerms("sheer", "m", roll_width_m=3.2, fixed_height=True), 0.32, create_sheer_picture
)

SHEERS = [
    MaterialItem(
        Listing("white-voile", "White voile", "VO-101", "voile plain white"),
        WIDE_VOILE,
        partial(create_voile, warp_sett=[("#f3f2ee", 1)], slub=0.05),
    ),
    MaterialItem(
        Listing("ivory-linen-voile", "Ivory linen voile", "VO-104", "voile linen cream"),
        WIDE_VOILE,
        partial(create_voile, warp_sett=[("#f0e9da", 1)], slub=0.3),
    ),
    MaterialItem(
        Listing("flax-linen-voile", "Flax linen voile", "VO-107", "voile linen neutral beige"),
        WIDE_VOILE,
        partial(create_voile, warp_sett=[("#dccdb3", 1)], slub=0.34),
    ),
    MaterialItem(
        Listing("chalk-stripe-voile", "Chalk stripe voile", "VO-112", "voile stripe white"),
        VOILE,
        partial(
            create_voile,
            warp_sett=[("#f1eee6", 44), ("#c9bfad", 3), ("#f1eee6", 4), ("#c9bfad", 13)],
            slub=0.18,
        ),
    ),
    MaterialItem(
        Listing("blush-voile", "Blush voile", "VO-115", "voile plain pink"),
        VOILE,
        partial(create_voile, warp_sett=[("#ecd5cb", 1)], slub=0.14),
    ),
    MaterialItem(
        Listing("dove-voile", "Dove voile", "VO-118", "voile plain grey"),
        VOILE,
        partial(create_voile, warp_sett=[("#d0d4d5", 1)], slub=0.2),
    ),
]
