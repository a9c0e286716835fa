"""Flooring, tiles, ceilings and feature walls."""

from functools import partial

from pelmet_library.catalogue.items import Listing, MaterialItem, MaterialRange, SaleTerms
from pelmet_library.materials.joinery import (
    create_fluting,
    create_painted_brick,
    create_panelling,
    create_slats,
    create_tongue_and_groove,
)
from pelmet_library.materials.plaster import create_glaze, create_plaster
from pelmet_library.materials.stone import (
    create_honed_stone,
    create_marble,
    create_terrazzo,
    create_travertine,
)
from pelmet_library.materials.wood import create_wood
from pelmet_library.pictures.surfaces import create_flat_picture, create_laid_picture

TILE_TERMS = SaleTerms("tile", "m2")
CEILING_TERMS = SaleTerms("ceiling", "m2")
FEATURE_WALL_TERMS = SaleTerms("featureWall", "m2")

BOARDS = MaterialRange(
    SaleTerms("flooring", "m2"),
    1.2,
    partial(
        create_laid_picture,
        piece_size=(0.25, 1.5),
        joint_color="#4a3a2b",
        joint_width=0.002,
        stagger=0.38,
        tone_variation=0.15,
        span=0.62,
    ),
    texture_size_px=1024,
)
STONE_TILE = MaterialRange(
    TILE_TERMS,
    1.2,
    partial(create_laid_picture, piece_size=(0.5, 1), joint_color="#bdb6aa", stagger=0.5),
    texture_size_px=1024,
)
SQUARE_TILE = MaterialRange(
    TILE_TERMS,
    0.8,
    partial(create_laid_picture, piece_size=(0.5, 0.5), joint_color="#c9c0b1"),
    texture_size_px=768,
)
GLAZED_TILE = MaterialRange(
    TILE_TERMS,
    0.6,
    partial(
        create_laid_picture,
        piece_size=(0.25, 0.25),
        joint_color="#d5cebf",
        joint_width=0.006,
        tone_variation=0.16,
        unevenness=0.0012,
    ),
)
CEILING = MaterialRange(CEILING_TERMS, 1.2, create_flat_picture, texture_size_px=768)
COFFERED_CEILING = MaterialRange(
    CEILING_TERMS, 1.4, partial(create_flat_picture, span=1), texture_size_px=768
)
FEATURE_WALL = MaterialRange(FEATURE_WALL_TERMS, 1.2, create_flat_picture, texture_size_px=768)
PANELLED_WALL = MaterialRange(
    FEATURE_WALL_TERMS, 1.35, partial(create_flat_picture, span=1), texture_size_px=768
)
SEAMLESS_WALL = MaterialRange(FEATURE_WALL_TERMS, 2.4, create_flat_picture, texture_size_px=1024)

create_oak = partial(create_wood, light_color="#d3b388", dark_color="#98734a")
create_walnut = partial(create_wood, light_color="#8b6445", dark_color="#3f291c")
create_painted_pine = partial(create_wood, light_color="#efece5", dark_color="#e0dbd1")
create_chalk_plaster = partial(create_plaster, color="#e8e2d7", contrast=0.018)

HARD_FINISHES = [
    MaterialItem(
        Listing("natural-oak", "Natural oak", "FL-101", "oak wood boards"),
        BOARDS,
        create_oak,
    ),
    MaterialItem(
        Listing("limed-oak", "Limed oak", "FL-104", "oak wood boards pale"),
        BOARDS,
        partial(create_wood, light_color="#e0d1b9", dark_color="#b09b7e"),
    ),
    MaterialItem(
        Listing("honey-oak", "Honey oak", "FL-107", "oak wood boards warm"),
        BOARDS,
        partial(create_wood, light_color="#c89a62", dark_color="#86582f"),
    ),
    MaterialItem(
        Listing("smoked-oak", "Smoked oak", "FL-110", "oak wood boards grey"),
        BOARDS,
        partial(create_wood, light_color="#96826b", dark_color="#52432f"),
    ),
    MaterialItem(
        Listing("american-walnut", "American walnut", "FL-120", "walnut wood boards dark"),
        BOARDS,
        create_walnut,
    ),
    MaterialItem(
        Listing("ebonised-ash", "Ebonised ash", "FL-130", "ash wood boards black"),
        BOARDS,
        partial(create_wood, light_color="#4f4842", dark_color="#1f1c1a"),
    ),
    MaterialItem(
        Listing("calacatta-marble", "Calacatta marble", "TL-201", "marble stone white"),
        STONE_TILE,
        partial(
            create_marble, ground_color="#f0eeea", vein_color="#85837f", accent_color="#b99f74"
        ),
    ),
    MaterialItem(
        Listing(
            "bottle-green-glazed-tile",
            "Bottle green glazed tile",
            "TL-230",
            "glazed zellige ceramic green",
        ),
        GLAZED_TILE,
        partial(create_glaze, thin_color="#587e68", thick_color="#21453a"),
    ),
    MaterialItem(
        Listing("warm-terrazzo", "Warm terrazzo", "TL-210", "terrazzo stone terracotta"),
        SQUARE_TILE,
        partial(
            create_terrazzo,
            ground_color="#e6dfd2",
            chip_colors=[
                "#b97c5c",
                "#d2b79a",
                "#f4f0e8",
                "#8e9483",
                "#c9bca9",
                "#6a625a",
                "#dcc5ae",
            ],
        ),
    ),
    MaterialItem(
        Listing("nero-marble", "Nero marble", "TL-204", "marble stone black"),
        STONE_TILE,
        partial(
            create_marble, ground_color="#1b1c1e", vein_color="#c4c1ba", accent_color="#9b8a6c"
        ),
    ),
    MaterialItem(
        Listing("ivory-travertine", "Ivory travertine", "TL-215", "travertine stone beige"),
        STONE_TILE,
        partial(create_travertine, light_color="#e9dfcb", dark_color="#c4b092"),
    ),
    MaterialItem(
        Listing("grey-limestone", "Grey limestone", "TL-218", "limestone stone grey"),
        STONE_TILE,
        partial(create_honed_stone, light_color="#c3bfb6", dark_color="#9c988f"),
    ),
    MaterialItem(
        Listing("terracotta-tile", "Terracotta tile", "TL-222", "terracotta clay orange"),
        SQUARE_TILE,
        partial(create_honed_stone, light_color="#c98d68", dark_color="#a05a3c"),
    ),
    MaterialItem(
        Listing("pearl-glazed-tile", "Pearl glazed tile", "TL-233", "glazed zellige ceramic white"),
        GLAZED_TILE,
        partial(create_glaze, thin_color="#ebe6db", thick_color="#d3cbbb"),
    ),
    MaterialItem(
        Listing(
            "sea-blue-glazed-tile", "Sea blue glazed tile", "TL-236", "glazed zellige ceramic blue"
        ),
        GLAZED_TILE,
        partial(create_glaze, thin_color="#93adb4", thick_color="#527482"),
    ),
    MaterialItem(
        Listing("chalk-plaster", "Chalk plaster", "CL-301", "plaster white plain"),
        CEILING,
        create_chalk_plaster,
    ),
    MaterialItem(
        Listing(
            "white-tongue-and-groove", "White tongue and groove", "CL-305", "boards painted white"
        ),
        CEILING,
        partial(create_tongue_and_groove, create_timber=create_painted_pine),
    ),
    MaterialItem(
        Listing("oak-ceiling-battens", "Oak ceiling battens", "CL-310", "oak wood slats"),
        CEILING,
        partial(create_slats, create_timber=create_oak, slat_count=12),
    ),
    MaterialItem(
        Listing(
            "ivory-coffered-ceiling", "Ivory coffered ceiling", "CL-315", "coffered painted white"
        ),
        COFFERED_CEILING,
        partial(create_panelling, color="#eae5db"),
    ),
    MaterialItem(
        Listing("sky-limewash", "Sky limewash", "CL-320", "plaster limewash blue"),
        CEILING,
        partial(create_plaster, color="#c3cfd1", contrast=0.026),
    ),
    MaterialItem(
        Listing("oak-slats", "Oak slats", "FW-401", "oak wood slats acoustic"),
        FEATURE_WALL,
        partial(create_slats, create_timber=create_oak, slat_count=24),
    ),
    MaterialItem(
        Listing("walnut-slats", "Walnut slats", "FW-404", "walnut wood slats acoustic"),
        FEATURE_WALL,
        partial(create_slats, create_timber=create_walnut, slat_count=24),
    ),
    MaterialItem(
        Listing("clay-plaster", "Clay plaster", "FW-410", "plaster limewash terracotta"),
        SEAMLESS_WALL,
        partial(create_plaster, color="#c59c83", contrast=0.038),
    ),
    MaterialItem(
        Listing("fluted-plaster", "Fluted plaster", "FW-414", "plaster fluted white"),
        FEATURE_WALL,
        partial(create_fluting, create_surface=create_chalk_plaster, flute_count=20),
    ),
    MaterialItem(
        Listing("olive-panelling", "Olive panelling", "FW-420", "panelling painted green"),
        PANELLED_WALL,
        partial(create_panelling, color="#6d765f"),
    ),
    MaterialItem(
        Listing("verde-marble-slab", "Verde marble slab", "FW-425", "marble stone green dark"),
        SEAMLESS_WALL,
        partial(
            create_marble, ground_color="#1f3a32", vein_color="#b5c7b8", accent_color="#a99a6e"
        ),
    ),
    MaterialItem(
        Listing("whitewashed-brick", "Whitewashed brick", "FW-430", "brick painted white"),
        FEATURE_WALL,
        partial(create_painted_brick, color="#e6e0d6"),
    ),
]
