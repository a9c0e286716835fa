"""A tall garden room with an arched steel window."""

from pelmet_library.blender.scene import transform_group
from pelmet_library.blender.shaders import (
    create_finish,
    create_metal,
    create_pile_fabric,
)
from pelmet_library.models.cabinets import SIDEBOARD_HEIGHT_M, add_sideboard
from pelmet_library.models.lamps import add_table_lamp
from pelmet_library.models.ornaments import add_books
from pelmet_library.models.plants import add_kentia_palm, add_vase_of_branches
from pelmet_library.models.sofas import add_fluted_seat
from pelmet_library.models.wall_decor import add_round_mirror
from pelmet_library.rooms.floors import add_chequered_floor
from pelmet_library.rooms.layout import Camera, Room, Window


def _add_furnishings() -> None:
    add_chequered_floor("calacatta-marble", "grey-limestone")
    with transform_group((1.98, -0.24, 0), scale=0.92):
        add_sideboard(create_finish("american-walnut"))
        add_books((0.08, -0.03, SIDEBOARD_HEIGHT_M), ["#d8cdb9", "#8a4f38", "#e4ddcf"])
        with transform_group((-0.33, 0, SIDEBOARD_HEIGHT_M)):
            add_vase_of_branches(create_finish("chalk-plaster", 0.8))
        with transform_group((0.48, 0, SIDEBOARD_HEIGHT_M)):
            add_table_lamp(create_finish("bottle-green-glazed-tile", 0.15))
    with transform_group((2.08, 0, 1.68)):
        add_round_mirror(create_metal())
    with transform_group((-2.2, -0.5, 0), scale=1.2):
        add_kentia_palm("terracotta-tile")
    with transform_group((-1.66, -1.18, 0), yaw=34):
        add_fluted_seat(create_pile_fabric("forest-velvet"), 0.62, "ivory-linen")


ARCHED_WINDOW = Room(
    id="arched-window",
    left_x=-2.88,
    right_x=2.88,
    height=3.35,
    wall_color="#ede3d3",
    window=Window(
        width=1.7,
        sill_height=0.42,
        top_height=2.9,
        casement_count=4,
        pane_row_count=3,
        frame_color="#33352f",
        is_arched=True,
    ),
    camera=Camera(
        location=(0, -5.7, 1.45), yaw=0, lens_mm=34, vertical_shift=-0.016, exposure=1.22
    ),
    curtain_size=(2.45, 3.05),
    garden_seed=3,
    sun_direction=(-1, 0.36, -0.48),
    add_furnishings=_add_furnishings,
)
