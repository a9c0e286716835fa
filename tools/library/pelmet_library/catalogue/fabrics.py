"""Curtain fabrics and linings."""

from functools import partial

from pelmet_library.catalogue.items import Listing, MaterialItem, MaterialRange, SaleTerms
from pelmet_library.materials.botanicals import create_ferns, create_flower_garden, create_willow
from pelmet_library.materials.geometrics import create_ikat, create_ogee_trellis
from pelmet_library.materials.pile import create_boucle, create_velvet
from pelmet_library.materials.printing import print_on_linen
from pelmet_library.materials.weaves import (
    create_check,
    create_herringbone,
    create_linen,
    create_sateen,
    create_slub_silk,
    create_ticking,
)
from pelmet_library.pictures.cloth import create_drape_picture

FABRIC_TERMS = SaleTerms("curtainFabric", "m", roll_width_m=1.4)
NARROW_FABRIC_TERMS = SaleTerms("curtainFabric", "m", roll_width_m=1.37)
create_wide_picture = partial(create_drape_picture, span=0.85)

PLAIN = MaterialRange(FABRIC_TERMS, 0.32, create_drape_picture)
VELVET = MaterialRange(FABRIC_TERMS, 0.5, partial(create_drape_picture, sheen=1))
SILK = MaterialRange(NARROW_FABRIC_TERMS, 0.3, partial(create_drape_picture, sheen=0.2))
LINING = MaterialRange(NARROW_FABRIC_TERMS, 0.2, create_drape_picture)
CHECK = MaterialRange(FABRIC_TERMS, 0.32, create_wide_picture, pattern_repeat_m=0.16)
SMALL_PRINT = MaterialRange(NARROW_FABRIC_TERMS, 0.45, create_wide_picture, pattern_repeat_m=0.15)
IKAT = MaterialRange(NARROW_FABRIC_TERMS, 0.46, create_wide_picture, pattern_repeat_m=0.23)
LARGE_PRINT = MaterialRange(
    NARROW_FABRIC_TERMS, 0.64, create_drape_picture, pattern_repeat_m=0.64, texture_size_px=768
)

SAGE_SETT = [
    ("#a3a88c", 52),
    ("#d9d5c0", 4),
    ("#a3a88c", 52),
    ("#84917f", 7),
    ("#3f5a66", 6),
    ("#84917f", 7),
]
FLAX_SETT = [("#e9e2d3", 64), ("#ad9b7f", 64)]
HEATH_SETT = [
    ("#70705a", 40),
    ("#b9a98a", 3),
    ("#70705a", 13),
    ("#3e4748", 26),
    ("#9c5a3c", 4),
    ("#3e4748", 26),
    ("#8f8468", 16),
]

FABRICS = [
    MaterialItem(
        Listing("oatmeal-linen", "Oatmeal linen", "LN-204", "linen plain neutral beige"),
        PLAIN,
        partial(create_linen, warp_color="#d3c8b6", weft_color="#c3b6a1"),
    ),
    MaterialItem(
        Listing(
            "midnight-garden-print", "Midnight garden print", "GP-118", "botanical floral blue dark"
        ),
        LARGE_PRINT,
        partial(
            print_on_linen,
            create_artwork=partial(
                create_flower_garden,
                ground_color="#1f2a3a",
                leaf_colors=["#5d7560", "#47625a", "#55708a", "#8a9670"],
                flower_colors=[
                    ("#e6d9bf", "#97794f"),
                    ("#d6a08c", "#8a4536"),
                    ("#d2ac62", "#86592a"),
                ],
            ),
        ),
    ),
    MaterialItem(
        Listing("sage-check", "Sage check", "CK-031", "check wool green"),
        CHECK,
        partial(create_check, sett=SAGE_SETT),
    ),
    MaterialItem(
        Listing("rust-velvet", "Rust velvet", "VL-412", "velvet plain orange terracotta"),
        VELVET,
        partial(create_velvet, color="#93482a"),
    ),
    MaterialItem(
        Listing("ivory-linen", "Ivory linen", "LN-201", "linen plain neutral white"),
        PLAIN,
        partial(create_linen, warp_color="#ebe5d8", weft_color="#e1d9c9"),
    ),
    MaterialItem(
        Listing("forest-velvet", "Forest velvet", "VL-405", "velvet plain green dark"),
        VELVET,
        partial(create_velvet, color="#24483b"),
    ),
    MaterialItem(
        Listing("indigo-ticking", "Indigo ticking", "TK-052", "ticking stripe cotton blue"),
        PLAIN,
        partial(create_ticking, ground_color="#e5dece", stripe_color="#34465f"),
    ),
    MaterialItem(
        Listing("willow-print", "Willow print", "GP-124", "botanical leaves linen green"),
        LARGE_PRINT,
        partial(
            print_on_linen,
            create_artwork=partial(
                create_willow,
                ground_color="#e6dfcc",
                leaf_colors=["#8b9873", "#a9b08b", "#6f8570", "#93a596"],
                line_color="#4b5a47",
            ),
        ),
    ),
    MaterialItem(
        Listing("clay-linen", "Clay linen", "LN-216", "linen plain pink terracotta"),
        PLAIN,
        partial(create_linen, warp_color="#c4957e", weft_color="#b5836c"),
    ),
    MaterialItem(
        Listing("sage-linen", "Sage linen", "LN-209", "linen plain green"),
        PLAIN,
        partial(create_linen, warp_color="#a4ac95", weft_color="#909b84"),
    ),
    MaterialItem(
        Listing("ochre-velvet", "Ochre velvet", "VL-409", "velvet plain yellow gold"),
        VELVET,
        partial(create_velvet, color="#a87a2e"),
    ),
    MaterialItem(
        Listing(
            "pebble-herringbone", "Pebble herringbone", "HB-310", "herringbone wool grey neutral"
        ),
        PLAIN,
        partial(create_herringbone, warp_color="#d3ccbf", weft_color="#8f887d"),
    ),
    MaterialItem(
        Listing("mist-linen", "Mist linen", "LN-212", "linen plain blue"),
        PLAIN,
        partial(create_linen, warp_color="#aebbc0", weft_color="#97a7af"),
    ),
    MaterialItem(
        Listing("claret-velvet", "Claret velvet", "VL-418", "velvet plain red dark"),
        VELVET,
        partial(create_velvet, color="#64202c"),
    ),
    MaterialItem(
        Listing("indigo-ikat", "Indigo ikat", "GM-140", "geometric ikat blue"),
        IKAT,
        partial(
            print_on_linen,
            create_artwork=partial(
                create_ikat, ground_color="#e4dccb", ink_color="#34485f", accent_color="#93a3a8"
            ),
        ),
    ),
    MaterialItem(
        Listing("ecru-boucle", "Ecru bouclé", "BC-501", "bouclé textured neutral cream"),
        PLAIN,
        partial(create_boucle, color="#e2dacb"),
    ),
    MaterialItem(
        Listing("faded-peony-print", "Faded peony print", "GP-121", "botanical floral linen pink"),
        LARGE_PRINT,
        partial(
            print_on_linen,
            create_artwork=partial(
                create_flower_garden,
                ground_color="#e5dcca",
                leaf_colors=["#a3a98c", "#8d9c88", "#b5b394", "#8e9474"],
                flower_colors=[
                    ("#e3bdae", "#a2635a"),
                    ("#f0e5d3", "#ad8d6c"),
                    ("#cf9a8b", "#8c4c45"),
                ],
            ),
        ),
    ),
    MaterialItem(
        Listing("ink-velvet", "Ink velvet", "VL-402", "velvet plain blue navy dark"),
        VELVET,
        partial(create_velvet, color="#22324d"),
    ),
    MaterialItem(
        Listing("flax-gingham", "Flax gingham", "CK-034", "check linen neutral beige"),
        CHECK,
        partial(create_check, sett=FLAX_SETT),
    ),
    MaterialItem(
        Listing("fern-print", "Fern print", "GP-127", "botanical leaves linen green"),
        LARGE_PRINT,
        partial(
            print_on_linen,
            create_artwork=partial(
                create_ferns, ground_color="#e8e2d2", layer_colors=["#c3c5a9", "#8c9b76", "#4f6a50"]
            ),
        ),
    ),
    MaterialItem(
        Listing("ochre-block-print", "Ochre block print", "GM-143", "geometric trellis yellow"),
        SMALL_PRINT,
        partial(
            print_on_linen,
            create_artwork=partial(
                create_ogee_trellis, ground_color="#be9650", ink_color="#ece2cb"
            ),
        ),
    ),
    MaterialItem(
        Listing("charcoal-linen", "Charcoal linen", "LN-220", "linen plain grey dark"),
        PLAIN,
        partial(create_linen, warp_color="#57585a", weft_color="#434446"),
    ),
    MaterialItem(
        Listing("champagne-silk", "Champagne silk", "SK-601", "silk plain neutral gold"),
        SILK,
        partial(create_slub_silk, warp_color="#d9c7a6", weft_color="#cab48f"),
    ),
    MaterialItem(
        Listing("heath-plaid", "Heath plaid", "CK-038", "check wool green dark"),
        CHECK,
        partial(create_check, sett=HEATH_SETT),
    ),
    MaterialItem(
        Listing("rose-velvet", "Rose velvet", "VL-415", "velvet plain pink"),
        VELVET,
        partial(create_velvet, color="#a97f77", crush=0.02),
    ),
    MaterialItem(
        Listing("moss-herringbone", "Moss herringbone", "HB-314", "herringbone wool green"),
        PLAIN,
        partial(create_herringbone, warp_color="#9a9873", weft_color="#565b3f"),
    ),
    MaterialItem(
        Listing("brick-ticking", "Brick ticking", "TK-055", "ticking stripe cotton red"),
        PLAIN,
        partial(create_ticking, ground_color="#e5dccb", stripe_color="#9d4d38"),
    ),
    MaterialItem(
        Listing(
            "ivory-sateen-lining", "Ivory sateen lining", "LG-010", "lining cotton plain cream"
        ),
        LINING,
        partial(create_sateen, color="#ebe4d4"),
    ),
    MaterialItem(
        Listing(
            "pearl-blackout-lining", "Pearl blackout lining", "LG-020", "lining blackout plain grey"
        ),
        LINING,
        partial(create_sateen, color="#d9d8d4"),
    ),
]
