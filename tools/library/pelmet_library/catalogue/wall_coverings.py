"""Wallpapers, wall cloths and finishes for padded panels."""

from functools import partial

from pelmet_library.catalogue.items import Listing, MaterialItem, MaterialRange, SaleTerms
from pelmet_library.materials.botanicals import (
    create_cow_parsley,
    create_ferns,
    create_flower_garden,
    create_ginkgo,
    create_willow,
)
from pelmet_library.materials.geometrics import (
    create_brushed_stripe,
    create_fans,
    create_ogee_trellis,
)
from pelmet_library.materials.leather import create_leather
from pelmet_library.materials.pile import create_boucle, create_velvet
from pelmet_library.materials.printing import print_on_paper
from pelmet_library.materials.weaves import (
    create_grasscloth,
    create_herringbone,
    create_linen,
    create_slub_silk,
)
from pelmet_library.pictures.cloth import create_padded_picture
from pelmet_library.pictures.surfaces import create_roll_picture

ROLL_TERMS = SaleTerms("wallpaper", "roll", roll_width_m=0.53, roll_length_m=10.05)

BOTANICAL_PAPER = MaterialRange(
    ROLL_TERMS, 0.53, create_roll_picture, pattern_repeat_m=0.53, texture_size_px=768
)
FAN_PAPER = MaterialRange(
    ROLL_TERMS, 0.53, create_roll_picture, pattern_repeat_m=0.133, texture_size_px=768
)
TRELLIS_PAPER = MaterialRange(ROLL_TERMS, 0.53, create_roll_picture, pattern_repeat_m=0.177)
STRIPED_PAPER = MaterialRange(ROLL_TERMS, 0.53, create_roll_picture)
GRASSCLOTH = MaterialRange(
    SaleTerms("wallCloth", "m2", roll_width_m=2.9), 0.5, create_roll_picture, texture_size_px=768
)
WOVEN_CLOTH = MaterialRange(
    SaleTerms("wallCloth", "m", roll_width_m=3), 0.4, partial(create_roll_picture, span=0.55)
)
LEATHER_PANEL = MaterialRange(
    SaleTerms("panelFinish", "m2"), 0.35, partial(create_padded_picture, gloss=0.11)
)
FABRIC_PANEL = MaterialRange(SaleTerms("panelFinish", "m2"), 0.35, create_padded_picture)

WALL_COVERINGS = [
    MaterialItem(
        Listing(
            "sage-willow-wallpaper", "Sage willow wallpaper", "WP-701", "botanical leaves green"
        ),
        BOTANICAL_PAPER,
        partial(
            print_on_paper,
            create_artwork=partial(
                create_willow,
                ground_color="#e9e5d6",
                leaf_colors=["#a9b39a", "#bec4aa", "#94a592", "#b0bcae"],
                line_color="#6f7f6b",
            ),
        ),
    ),
    MaterialItem(
        Listing(
            "cow-parsley-wallpaper", "Cow parsley wallpaper", "WP-704", "botanical floral blue"
        ),
        BOTANICAL_PAPER,
        partial(
            print_on_paper,
            create_artwork=partial(create_cow_parsley, ground_color="#8799a1", ink_color="#f0ebdf"),
        ),
    ),
    MaterialItem(
        Listing(
            "forest-fern-wallpaper",
            "Forest fern wallpaper",
            "WP-707",
            "botanical leaves green dark",
        ),
        BOTANICAL_PAPER,
        partial(
            print_on_paper,
            create_artwork=partial(
                create_ferns, ground_color="#22352f", layer_colors=["#354d41", "#587259", "#98a57f"]
            ),
        ),
    ),
    MaterialItem(
        Listing(
            "ochre-ginkgo-wallpaper",
            "Ochre ginkgo wallpaper",
            "WP-710",
            "botanical leaves yellow neutral",
        ),
        BOTANICAL_PAPER,
        partial(
            print_on_paper,
            create_artwork=partial(
                create_ginkgo,
                ground_color="#ece4d3",
                leaf_colors=["#c7a563", "#d3bf97", "#b9ad8e", "#bd9a63"],
            ),
        ),
    ),
    MaterialItem(
        Listing(
            "night-garden-wallpaper", "Night garden wallpaper", "WP-713", "botanical floral dark"
        ),
        BOTANICAL_PAPER,
        partial(
            print_on_paper,
            create_artwork=partial(
                create_flower_garden,
                ground_color="#292a29",
                leaf_colors=["#5c6650", "#46574b", "#6f7355", "#858562"],
                flower_colors=[
                    ("#dcb9a8", "#91594e"),
                    ("#e5dac4", "#96805e"),
                    ("#bd7f62", "#6f3b2b"),
                ],
            ),
        ),
    ),
    MaterialItem(
        Listing("ink-fan-wallpaper", "Ink fan wallpaper", "WP-720", "geometric deco blue gold"),
        FAN_PAPER,
        partial(
            print_on_paper,
            create_artwork=partial(create_fans, ground_color="#253243", ink_color="#c2a670"),
        ),
    ),
    MaterialItem(
        Listing("chalk-fan-wallpaper", "Chalk fan wallpaper", "WP-722", "geometric deco neutral"),
        FAN_PAPER,
        partial(
            print_on_paper,
            create_artwork=partial(create_fans, ground_color="#e9e3d7", ink_color="#b5a283"),
        ),
    ),
    MaterialItem(
        Listing(
            "blush-trellis-wallpaper", "Blush trellis wallpaper", "WP-725", "geometric trellis pink"
        ),
        TRELLIS_PAPER,
        partial(
            print_on_paper,
            create_artwork=partial(
                create_ogee_trellis, ground_color="#d3b0a0", ink_color="#efe4d6"
            ),
        ),
    ),
    MaterialItem(
        Listing("olive-stripe-wallpaper", "Olive stripe wallpaper", "WP-730", "stripe green"),
        STRIPED_PAPER,
        partial(
            print_on_paper,
            create_artwork=partial(
                create_brushed_stripe, ground_color="#ebe5d6", ink_color="#9d9f7e"
            ),
        ),
    ),
    MaterialItem(
        Listing(
            "natural-grasscloth", "Natural grasscloth", "WC-801", "grasscloth textured neutral"
        ),
        GRASSCLOTH,
        partial(create_grasscloth, fibre_color="#c2ab84", thread_color="#d3c5a8"),
    ),
    MaterialItem(
        Listing(
            "indigo-grasscloth", "Indigo grasscloth", "WC-804", "grasscloth textured blue dark"
        ),
        GRASSCLOTH,
        partial(create_grasscloth, fibre_color="#3d5167", thread_color="#5e6f80"),
    ),
    MaterialItem(
        Listing("celadon-grasscloth", "Celadon grasscloth", "WC-807", "grasscloth textured green"),
        GRASSCLOTH,
        partial(create_grasscloth, fibre_color="#9fab98", thread_color="#bcc3b1"),
    ),
    MaterialItem(
        Listing(
            "chalk-linen-wall-cloth", "Chalk linen wall cloth", "WC-812", "linen plain neutral"
        ),
        WOVEN_CLOTH,
        partial(create_linen, warp_color="#e2dbcd", weft_color="#d1c8b7"),
    ),
    MaterialItem(
        Listing(
            "copper-silk-wall-cloth", "Copper silk wall cloth", "WC-816", "silk plain terracotta"
        ),
        WOVEN_CLOTH,
        partial(create_slub_silk, warp_color="#bd8a69", weft_color="#a66d4f"),
    ),
    MaterialItem(
        Listing(
            "taupe-herringbone-wall-cloth",
            "Taupe herringbone wall cloth",
            "WC-820",
            "herringbone wool neutral",
        ),
        WOVEN_CLOTH,
        partial(create_herringbone, warp_color="#cbbfae", weft_color="#988a78"),
    ),
    MaterialItem(
        Listing("cognac-leather", "Cognac leather", "PF-901", "leather brown tan"),
        LEATHER_PANEL,
        partial(create_leather, color="#985c34"),
    ),
    MaterialItem(
        Listing("espresso-leather", "Espresso leather", "PF-903", "leather brown dark"),
        LEATHER_PANEL,
        partial(create_leather, color="#48332a"),
    ),
    MaterialItem(
        Listing("parchment-leather", "Parchment leather", "PF-905", "leather cream neutral"),
        LEATHER_PANEL,
        partial(create_leather, color="#cdbfa8"),
    ),
    MaterialItem(
        Listing("mushroom-suede", "Mushroom suede", "PF-910", "suede neutral taupe"),
        FABRIC_PANEL,
        partial(create_velvet, color="#a29180", crush=0.035),
    ),
    MaterialItem(
        Listing("teal-panel-velvet", "Teal panel velvet", "PF-914", "velvet blue green dark"),
        FABRIC_PANEL,
        partial(create_velvet, color="#2b565b", crush=0.06),
    ),
    MaterialItem(
        Listing("chalk-panel-boucle", "Chalk panel bouclé", "PF-918", "bouclé textured white"),
        FABRIC_PANEL,
        partial(create_boucle, color="#e4dfd4"),
    ),
]
