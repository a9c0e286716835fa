"""Round tables."""

from bpy.types import Material

from pelmet_library.blender.meshes import add_disc, add_lathe
from pelmet_library.blender.scene import transform_group
from pelmet_library.blender.shaders import create_finish
from pelmet_library.blender.vectors import interpolate_path
from pelmet_library.models.ornaments import add_books, add_vessel

SIDE_TABLE_HEIGHT_M = 0.52


def add_coffee_table(material: Material, bowl_slug: str) -> None:
    add_disc((0, 0, 0.305), 0.48, 0.05, material)
    for yaw in (50, 170, 290):
        with transform_group(yaw=yaw):
            add_disc((0, -0.28, 0.14), 0.085, 0.28, material)
    add_books((-0.14, -0.1, 0.33), ["#59614f", "#d8cdb9"], yaw=14)
    add_vessel("bowl", 0.065, create_finish(bowl_slug), (0.2, -0.02, 0.33))


def add_side_table(top: Material, base: Material) -> None:
    stem = [(0.15, 0), (0.145, 0.015), (0.05, 0.06), (0.02, 0.2), (0.022, 0.4), (0.07, 0.5)]
    add_lathe(interpolate_path(stem), base)
    add_disc((0, 0, SIDE_TABLE_HEIGHT_M - 0.012), 0.23, 0.024, top)


def add_dining_table(wood: Material) -> None:
    add_lathe([(0.29, 0), (0.21, 0.715)], wood, rib_count=40, rib_depth=0.05)
    add_disc((0, 0, 0.732), 0.65, 0.036, wood)
    add_vessel("bowl", 0.085, create_finish("pearl-glazed-tile", 0.25), (0.1, -0.05, 0.75))
    add_vessel("bottle", 0.27, create_finish("bottle-green-glazed-tile", 0.15), (-0.15, 0.1, 0.75))
