"""A living room with French doors, seen square on."""

from pelmet_library.blender.scene import transform_group
from pelmet_library.blender.shaders import create_fabric, create_finish
from pelmet_library.materials.artworks import (
    create_landscape_painting,
    create_lattice_rug,
)
from pelmet_library.models.chairs import add_lounge_chair
from pelmet_library.models.lamps import add_pleated_floor_lamp
from pelmet_library.models.plants import add_olive_tree
from pelmet_library.models.rugs import add_rug
from pelmet_library.models.sofas import add_loose_cushion_sofa
from pelmet_library.models.tables import add_coffee_table
from pelmet_library.models.wall_decor import add_framed_picture
from pelmet_library.rooms.floors import add_herringbone_floor
from pelmet_library.rooms.layout import Camera, Room, Window


def _add_furnishings() -> None:
    add_herringbone_floor("natural-oak")
    with transform_group((-0.42, -2.2, 0)):
        add_rug(3.2, 2.2, create_lattice_rug)
    with transform_group((-1.99, -1.6, 0), yaw=80):
        add_loose_cushion_sofa(create_fabric("ivory-linen"), "rust-velvet", "moss-herringbone")
    with transform_group((-0.3, -2.02, 0.015)):
        add_coffee_table(create_finish("american-walnut"), "pearl-glazed-tile")
    with transform_group((1.68, -1.16, 0.01), yaw=-52):
        add_lounge_chair(create_finish("cognac-leather"), create_finish("american-walnut"))
    with transform_group((2.15, -0.45, 0)):
        add_olive_tree("ivory-travertine")
    with transform_group((-2.4, -0.28, 0)):
        add_pleated_floor_lamp()
    with transform_group((-2.03, 0, 1.78)):
        add_framed_picture(0.64, 0.84, create_landscape_painting, create_finish("natural-oak"))


LIVING_ROOM = Room(
    id="living-room",
    left_x=-2.76,
    right_x=2.76,
    height=2.95,
    wall_color="#e7e1d5",
    window=Window(
        width=2.2,
        sill_height=0,
        top_height=2.42,
        casement_count=4,
        pane_row_count=4,
        frame_color="#e6e3dc",
    ),
    camera=Camera(location=(0, -5.6, 1.4), yaw=0, lens_mm=35, vertical_shift=-0.056),
    curtain_size=(2.85, 2.65),
    garden_seed=1,
    sun_direction=(-1, 0.33, -0.52),
    add_furnishings=_add_furnishings,
)
