"""Accessory cut-outs."""

from pelmet_library.blender.shaders import create_finish, create_metal
from pelmet_library.catalogue.items import CutoutItem, Listing, SaleTerms
from pelmet_library.cutouts.framing import WALL_AXIS, View
from pelmet_library.materials.artworks import (
    create_fern_study,
    create_kilim_rug,
    create_landscape_painting,
    create_lattice_rug,
)
from pelmet_library.models.lamps import (
    add_lantern_pendant,
    add_pleated_floor_lamp,
    add_table_lamp,
    add_tripod_lamp,
)
from pelmet_library.models.plants import add_kentia_palm, add_olive_tree, add_vase_of_branches
from pelmet_library.models.rugs import add_rug
from pelmet_library.models.wall_decor import add_framed_picture, add_round_mirror

TERMS = SaleTerms("accessory", "piece")
FLOOR_VIEW = View(yaw=0, eye_height=1.4, distance=3.8, shadow_reach=0.14)
PLANT_VIEW = View(yaw=0, eye_height=1.4, distance=3.8, shadow_reach=0.3, footprint_height=0.45)
RUG_VIEW = View(yaw=0, eye_height=1.5, distance=3.3, shadow_reach=0.04)
TABLETOP_VIEW = View(yaw=0, eye_height=0.75, distance=3.4, shadow_reach=0.13, footprint_height=0.28)
WALL_VIEW = View(yaw=0, eye_height=0, distance=4, shadow_reach=0.07, support_axis=WALL_AXIS)
CEILING_VIEW = View(yaw=0, eye_height=-0.4, distance=3.8, shadow_reach=0)

ACCESSORIES = [
    CutoutItem(
        Listing("olive-tree", "Olive tree", "PL-01", "plant tree green"),
        TERMS,
        PLANT_VIEW,
        lambda: add_olive_tree("terracotta-tile"),
    ),
    CutoutItem(
        Listing(
            "green-glazed-table-lamp",
            "Green glazed table lamp",
            "LP-03",
            "lamp lighting ceramic green",
        ),
        TERMS,
        TABLETOP_VIEW,
        lambda: add_table_lamp(create_finish("bottle-green-glazed-tile", 0.15)),
    ),
    CutoutItem(
        Listing("moorland-painting", "Moorland painting", "AR-01", "art picture landscape"),
        TERMS,
        WALL_VIEW,
        lambda: add_framed_picture(
            1.1, 0.8, create_landscape_painting, create_finish("natural-oak")
        ),
    ),
    CutoutItem(
        Listing("pleated-floor-lamp", "Pleated floor lamp", "LP-01", "lamp lighting brass"),
        TERMS,
        FLOOR_VIEW,
        add_pleated_floor_lamp,
    ),
    CutoutItem(
        Listing("kentia-palm", "Kentia palm", "PL-02", "plant palm green"),
        TERMS,
        PLANT_VIEW,
        lambda: add_kentia_palm("ivory-travertine"),
    ),
    CutoutItem(
        Listing("round-brass-mirror", "Round brass mirror", "MR-01", "mirror brass round"),
        TERMS,
        WALL_VIEW,
        lambda: add_round_mirror(create_metal()),
    ),
    CutoutItem(
        Listing("wool-lattice-rug", "Wool lattice rug", "RG-01", "rug wool cream"),
        TERMS,
        RUG_VIEW,
        lambda: add_rug(2.4, 1.7, create_lattice_rug),
    ),
    CutoutItem(
        Listing("terracotta-kilim", "Terracotta kilim", "RG-02", "rug wool terracotta"),
        TERMS,
        RUG_VIEW,
        lambda: add_rug(2.4, 1.7, create_kilim_rug),
    ),
    CutoutItem(
        Listing("walnut-tripod-lamp", "Walnut tripod lamp", "LP-02", "lamp lighting walnut linen"),
        TERMS,
        FLOOR_VIEW,
        lambda: add_tripod_lamp(create_finish("american-walnut")),
    ),
    CutoutItem(
        Listing(
            "paper-lantern-pendant", "Paper lantern pendant", "LP-04", "lamp lighting pendant paper"
        ),
        TERMS,
        CEILING_VIEW,
        add_lantern_pendant,
    ),
    CutoutItem(
        Listing("vase-of-eucalyptus", "Vase of eucalyptus", "PL-03", "plant vase ceramic"),
        TERMS,
        TABLETOP_VIEW,
        lambda: add_vase_of_branches(create_finish("clay-plaster", 0.8)),
    ),
    CutoutItem(
        Listing("fern-study", "Fern study", "AR-02", "art picture botanical"),
        TERMS,
        WALL_VIEW,
        lambda: add_framed_picture(0.55, 0.68, create_fern_study, create_finish("american-walnut")),
    ),
]
