"""Furniture cut-outs."""

from pelmet_library.blender.shaders import (
    create_fabric,
    create_finish,
    create_metal,
    create_pile_fabric,
)
from pelmet_library.catalogue.items import CutoutItem, Listing, SaleTerms
from pelmet_library.cutouts.framing import View
from pelmet_library.models.bed import add_bed
from pelmet_library.models.cabinets import add_bedside_table, add_sideboard
from pelmet_library.models.chairs import (
    add_barrel_chair,
    add_dining_chair,
    add_fluted_stool,
    add_lounge_chair,
)
from pelmet_library.models.sofas import add_bench_sofa, add_fluted_seat, add_loose_cushion_sofa
from pelmet_library.models.tables import add_coffee_table, add_dining_table, add_side_table

TERMS = SaleTerms("furniture", "piece")
FRONT_VIEW = View(yaw=16, eye_height=1.4, distance=4.4, shadow_reach=0.3)
ANGLED_VIEW = View(yaw=28, eye_height=1.4, distance=3.8, shadow_reach=0.22)
BED_VIEW = View(yaw=26, eye_height=1.5, distance=5, shadow_reach=0.28)

FURNITURE = [
    CutoutItem(
        Listing("ivory-linen-sofa", "Ivory linen sofa", "SF-01", "sofa linen neutral living"),
        TERMS,
        FRONT_VIEW,
        lambda: add_loose_cushion_sofa(
            create_fabric("ivory-linen"), "rust-velvet", "moss-herringbone"
        ),
    ),
    CutoutItem(
        Listing("forest-velvet-sofa", "Forest velvet sofa", "SF-02", "sofa velvet green living"),
        TERMS,
        FRONT_VIEW,
        lambda: add_bench_sofa(create_pile_fabric("forest-velvet"), "ochre-block-print"),
    ),
    CutoutItem(
        Listing(
            "boucle-barrel-chair", "Bouclé barrel chair", "AC-01", "armchair bouclé cream living"
        ),
        TERMS,
        ANGLED_VIEW,
        lambda: add_barrel_chair(create_fabric("ecru-boucle", 1.4), "ochre-velvet"),
    ),
    CutoutItem(
        Listing(
            "cognac-lounge-chair", "Cognac lounge chair", "AC-02", "armchair leather walnut living"
        ),
        TERMS,
        ANGLED_VIEW,
        lambda: add_lounge_chair(create_finish("cognac-leather"), create_finish("american-walnut")),
    ),
    CutoutItem(
        Listing("rust-fluted-sofa", "Rust fluted sofa", "SF-03", "sofa velvet terracotta living"),
        TERMS,
        FRONT_VIEW,
        lambda: add_fluted_seat(create_pile_fabric("rust-velvet"), 1.55, "ecru-boucle"),
    ),
    CutoutItem(
        Listing("ink-velvet-sofa", "Ink velvet sofa", "SF-04", "sofa velvet blue living"),
        TERMS,
        FRONT_VIEW,
        lambda: add_loose_cushion_sofa(
            create_pile_fabric("ink-velvet"), "ochre-velvet", "indigo-ikat"
        ),
    ),
    CutoutItem(
        Listing("rose-fluted-chair", "Rose fluted chair", "AC-03", "armchair velvet pink bedroom"),
        TERMS,
        ANGLED_VIEW,
        lambda: add_fluted_seat(create_pile_fabric("rose-velvet"), 0.62, "ivory-linen"),
    ),
    CutoutItem(
        Listing(
            "travertine-coffee-table",
            "Travertine coffee table",
            "TB-01",
            "table stone round living",
        ),
        TERMS,
        ANGLED_VIEW,
        lambda: add_coffee_table(create_finish("ivory-travertine"), "american-walnut"),
    ),
    CutoutItem(
        Listing("walnut-coffee-table", "Walnut coffee table", "TB-02", "table walnut round living"),
        TERMS,
        ANGLED_VIEW,
        lambda: add_coffee_table(create_finish("american-walnut"), "pearl-glazed-tile"),
    ),
    CutoutItem(
        Listing("marble-side-table", "Marble side table", "TB-03", "table marble brass round"),
        TERMS,
        ANGLED_VIEW,
        lambda: add_side_table(create_finish("calacatta-marble", 0.2), create_metal()),
    ),
    CutoutItem(
        Listing("oak-dining-table", "Oak dining table", "TB-04", "table oak round dining"),
        TERMS,
        FRONT_VIEW,
        lambda: add_dining_table(create_finish("natural-oak")),
    ),
    CutoutItem(
        Listing("oak-dining-chair", "Oak dining chair", "DC-01", "chair oak dining"),
        TERMS,
        ANGLED_VIEW,
        lambda: add_dining_chair(create_fabric("oatmeal-linen"), create_finish("natural-oak")),
    ),
    CutoutItem(
        Listing("walnut-sideboard", "Walnut sideboard", "CB-01", "sideboard storage walnut reeded"),
        TERMS,
        FRONT_VIEW,
        lambda: add_sideboard(create_finish("american-walnut")),
    ),
    CutoutItem(
        Listing("oak-bedside-table", "Oak bedside table", "CB-02", "table storage oak bedroom"),
        TERMS,
        ANGLED_VIEW,
        lambda: add_bedside_table(create_finish("natural-oak")),
    ),
    CutoutItem(
        Listing("oatmeal-linen-bed", "Oatmeal linen bed", "BD-01", "bed linen neutral bedroom"),
        TERMS,
        BED_VIEW,
        lambda: add_bed(create_fabric("oatmeal-linen"), "sage-linen", "willow-print"),
    ),
    CutoutItem(
        Listing("ochre-velvet-stool", "Ochre velvet stool", "ST-01", "stool velvet yellow"),
        TERMS,
        ANGLED_VIEW,
        lambda: add_fluted_stool(create_pile_fabric("ochre-velvet")),
    ),
]
