"""A bedroom whose window wall is seen at an angle."""

from pelmet_library.blender.scene import transform_group
from pelmet_library.blender.shaders import create_fabric, create_finish
from pelmet_library.materials.artworks import (
    create_fern_study,
    create_jute_rug,
    create_landscape_painting,
)
from pelmet_library.models.bed import add_bed
from pelmet_library.models.cabinets import BEDSIDE_TABLE_HEIGHT_M, add_bedside_table
from pelmet_library.models.chairs import add_fluted_stool
from pelmet_library.models.lamps import add_lantern_pendant, add_table_lamp
from pelmet_library.models.ornaments import add_books
from pelmet_library.models.rugs import add_rug
from pelmet_library.models.wall_decor import add_framed_picture
from pelmet_library.rooms.floors import add_board_floor
from pelmet_library.rooms.layout import Camera, Room, Window

LEFT_X = -3.05
HEIGHT_M = 2.8


def _add_furnishings() -> None:
    oak = create_finish("natural-oak")
    add_board_floor("limed-oak")
    with transform_group((-1.35, -1.85, 0), yaw=90):
        add_rug(2.7, 2.3, create_jute_rug)
    with transform_group((LEFT_X + 1.12, -1.8, 0), yaw=90):
        add_bed(create_fabric("oatmeal-linen"), "clay-linen", "willow-print")
    with transform_group((LEFT_X + 0.26, -0.52, 0), yaw=90):
        add_bedside_table(create_finish("american-walnut"))
        with transform_group((0, 0, BEDSIDE_TABLE_HEIGHT_M), scale=1.15):
            add_table_lamp(create_finish("pearl-glazed-tile", 0.25))
    with transform_group((LEFT_X, -1.7, 1.85), yaw=90):
        add_framed_picture(1.1, 0.7, create_landscape_painting, oak)
    with transform_group((-2.1, 0, 1.5)):
        add_framed_picture(0.55, 0.68, create_fern_study, oak)
    with transform_group((-1.45, -1.6, HEIGHT_M - 0.72), scale=0.8):
        add_lantern_pendant()
    with transform_group((-0.42, -2.12, 0.015), scale=0.92):
        add_fluted_stool(create_fabric("moss-herringbone"))
        add_books((0, 0, 0.44), ["#d8cdb9"], yaw=50)


BEDROOM = Room(
    id="bedroom",
    left_x=LEFT_X,
    right_x=1.75,
    height=HEIGHT_M,
    wall_color="#d8dacd",
    window=Window(
        width=1.8,
        sill_height=0.7,
        top_height=2.3,
        casement_count=3,
        pane_row_count=3,
        frame_color="#e6e3dc",
    ),
    camera=Camera(
        location=(1.1, -4.9, 1.35), yaw=23, lens_mm=30, vertical_shift=-0.055, exposure=0.9
    ),
    curtain_size=(2.5, 2.52),
    garden_seed=2,
    sun_direction=(-1, 0.36, -0.5),
    add_furnishings=_add_furnishings,
)
